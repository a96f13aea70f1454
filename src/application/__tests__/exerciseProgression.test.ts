import { createEarlierWorkout } from '@test/fixtures/history';
import { openTestApplication } from '@test/support/openTestApplication';
import { startProgram } from '@/application/programRuns';
import { startWorkout } from '@/application/workoutLifecycle';
import { listSets } from '@/domain/workout';

const BENCH = 'barbell-bench-press';

/** Logs one set of 100 kg × `reps` that had `repRange` as its target. */
function openWithBenchSet(reps, repRange) {
  const application = openTestApplication();
  const workout = createEarlierWorkout(3, { [BENCH]: [{ reps }] });
  const exercises = workout.exercises.map(exercise => ({ ...exercise, repRange }));
  application.stores.history.getValue().saveWorkouts([{ ...workout, exercises }]);
  return application;
}

/** Returns the prefilled set of a workout with a target of 8 to 10 reps. */
function startBenchSet(application, program = undefined) {
  const planned = {
    exerciseId: BENCH,
    setCount: 1,
    repRange: { min: 8, max: 10 },
    supersetId: null,
  };
  const plan = { name: 'Push', source: 'program', exercises: [planned], program };
  return listSets(startWorkout(application, plan))[0];
}

it('does not ask for 8 reps at a weight that was chosen for 4 to 6', () => {
  const application = openWithBenchSet(5, { min: 4, max: 6 });

  expect(startBenchSet(application)).toMatchObject({ weightKg: 100, reps: 5 });
});

it('adds load when a program moves to a lower rep range', () => {
  const application = openWithBenchSet(12, { min: 10, max: 12 });

  expect(startBenchSet(application)).toMatchObject({ weightKg: 102.5, reps: 8 });
});

it.each([
  ['adds load in the peak week', 7, { weightKg: 102.5, reps: 8 }],
  ['adds no load in the deload week', 8, { weightKg: 100, reps: 10 }],
])('%s of a program', (_behaviour, week, expectedSet) => {
  const application = openWithBenchSet(10, { min: 8, max: 10 });
  const options = { templateId: 'upper-lower', startDate: '2026-11-23', exerciseSwaps: {} };
  const program = { runId: startProgram(application, options).id, position: { week, day: 1 } };

  expect(startBenchSet(application, program)).toMatchObject(expectedSet);
});
