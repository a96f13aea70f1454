import { getExercise } from '@test/fixtures/workouts';
import { getProgramTemplate } from '@/content/programs/programTemplates';
import { applyExerciseSwaps, listSwapExclusions, setExerciseSwap } from '@/domain/programSwaps';

const template = getProgramTemplate('five-by-five');

function swapSquat(replacementId) {
  const swaps = { 'barbell-back-squat': replacementId };
  const { weeks } = applyExerciseSwaps(template, swaps, getExercise);
  return weeks.flatMap(week => week.days).map(day => day.exercises[0]);
}

it('replaces the exercise on every day of every week', () => {
  const exerciseIds = swapSquat('barbell-hip-thrust').map(planned => planned.exerciseId);

  expect(new Set(exerciseIds)).toEqual(new Set(['barbell-hip-thrust']));
});

it('keeps the sets and reps of the replaced exercise', () => {
  expect(swapSquat('barbell-hip-thrust')[0]).toMatchObject({
    setCount: 5,
    repRange: { min: 5, max: 5 },
  });
});

it('drops the rep range for a timed replacement', () => {
  expect(swapSquat('wall-sit')[0].repRange).toBeNull();
});

it('removes a swap when the original exercise is chosen again', () => {
  expect(setExerciseSwap({ 'pull-up': 'chin-up' }, 'pull-up', 'pull-up')).toEqual({});
});

it('excludes the exercises of every day that has the swapped one', () => {
  expect(
    listSwapExclusions(template, { 'barbell-row': 'dumbbell-row' }, 'barbell-back-squat'),
  ).toEqual(['barbell-bench-press', 'dumbbell-row', 'barbell-overhead-press', 'barbell-deadlift']);
});
