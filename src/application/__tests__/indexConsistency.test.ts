import fc from 'fast-check';
import { CUSTOM_EXERCISE_ID, workoutArbitrary } from '@test/fixtures/arbitraries';
import { createExerciseFixture } from '@test/fixtures/workouts';
import { importCsv, readSample } from '@test/support/importCsv';
import { openTestApplication } from '@test/support/openTestApplication';
import { readStoredValues } from '@test/support/storage';
import { saveCustomExercise } from '@/application/customExercises';
import { mergeExercise } from '@/application/exerciseMerge';
import { undoImport } from '@/application/import/undoImport';

const customExercise = createExerciseFixture({ id: CUSTOM_EXERCISE_ID });

const operationArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: workoutArbitrary.map(
      workout =>
        ({ stores }) =>
          stores.history.getValue().saveWorkouts([workout]),
    ),
  },
  {
    weight: 3,
    arbitrary: workoutArbitrary.map(
      workout =>
        ({ stores }) =>
          stores.history.getValue().removeWorkouts([workout.id]),
    ),
  },
  fc
    .constantFrom('hevy-kg.csv', 'fitnotes-lbs.csv')
    .map(name => application => importCsv(application, readSample(name))),
  fc.constant(application => {
    const batches = application.stores.importBatches.getValue();
    batches.slice(0, 1).forEach(batch => undoImport(application, batch));
  }),
  fc.constant(application => {
    const { measurement } = application.stores.catalog.getValue().getExercise(CUSTOM_EXERCISE_ID);
    const targetId = measurement === 'assisted-reps' ? 'assisted-pull-up' : 'barbell-bench-press';
    mergeExercise(application, CUSTOM_EXERCISE_ID, targetId);
    saveCustomExercise(application, customExercise);
  }),
  fc
    .constantFrom('weight-reps', 'assisted-reps')
    .map(
      measurement => application =>
        saveCustomExercise(application, { ...customExercise, measurement }),
    ),
);

it('keeps indexes and records equal to a rebuild after any sequence of changes', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 25, size: 'max' });
  const property = fc.asyncProperty(operationsArbitrary, async operations => {
    const application = openTestApplication();
    saveCustomExercise(application, customExercise);
    for (const runOperation of operations) {
      await runOperation(application);
    }
    const indexes = readStoredValues(application.services, 'index/');

    application.stores.history.getValue().rebuildIndexes();

    expect(indexes).toEqual(readStoredValues(application.services, 'index/'));
  });
  await fc.assert(property, { seed: 11, numRuns: 80 });
});
