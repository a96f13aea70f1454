import { formatQuantity } from '@/i18n/formatNumbers';
import { listWorkoutFigures } from '@/screens/log/components/workoutFigures';

function formatFigures(durationMs: number) {
  const totals = {
    durationMs,
    isIntervalWorkout: false,
    setCount: 3,
    volumeKg: 1500,
    repCount: 15,
    timedSec: 0,
  };
  return listWorkoutFigures(totals, 'kg').map(formatQuantity);
}

it('leaves out a duration of zero', () => {
  expect(formatFigures(0)).toEqual(['3 sets', '1,500 kg']);
});

it('gives a duration of under a minute in seconds', () => {
  expect(formatFigures(20_000)).toEqual(['20 s', '3 sets', '1,500 kg']);
});
