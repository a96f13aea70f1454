import { getExercise } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { logSet } from '@/application/setLogging';
import { finishWorkout, startWorkout } from '@/application/workoutLifecycle';
import { MINUTE_MS } from '@/domain/calendar';
import { planExercise } from '@/domain/workoutPlan';

/** Logs one set and finishes at `endedAt`. Both times carry their UTC offset. */
function logWorkout(startedAt: string, endedAt: string) {
  let now = Date.parse(startedAt);
  const application = openTestApplication({ clock: { getTime: () => now } });
  const exercises = [planExercise(getExercise('pull-up'))];
  const workout = startWorkout(application, { name: 'Late', source: 'free', exercises });
  now = Date.parse(endedAt);
  logSet(application, workout.exercises[0].sets[0].id);
  const finished = finishWorkout(application);
  return [finished.localDate, (finished.endedAt - finished.startedAt) / MINUTE_MS];
}

it('keeps the day and duration of a workout that crosses midnight', () => {
  expect(logWorkout('2027-01-13T23:30-05:00', '2027-01-14T00:20-05:00')).toEqual([
    '2027-01-13',
    50,
  ]);
});

it('keeps the day and duration of a workout when the clocks go forward', () => {
  expect(logWorkout('2027-03-14T01:30-05:00', '2027-03-14T03:20-04:00')).toEqual([
    '2027-03-14',
    50,
  ]);
});

it('keeps the day and duration of a workout when the clocks go back', () => {
  expect(logWorkout('2027-11-07T01:30-04:00', '2027-11-07T01:20-05:00')).toEqual([
    '2027-11-07',
    50,
  ]);
});
