import { screen } from '@testing-library/react-native';
import { createWorkoutFixture, repeatSet } from '@test/fixtures/workouts';
import { openTab, pressButton, readActiveWorkout, renderApp } from '@test/support/renderApp';
import { listPlanExercises } from '@test/support/sessionBuilder';
import { listPrimaryMuscleIds } from '@/domain/exercise';
import { MUSCLE_IDS } from '@/domain/muscle';

/** The chest has 8 sets from an hour ago. Muscles that `minimums` omits have a minimum of 0. */
async function openGapSession(minimums, equipment?) {
  const services = await renderApp(({ stores }) => {
    const workout = createWorkoutFixture({ 'barbell-bench-press': repeatSet(8) });
    stores.history.getValue().saveWorkouts([workout]);
    stores.volumeTargets.updateValue(() =>
      MUSCLE_IDS.map(muscleId => ({ muscleId, minSets: minimums[muscleId] ?? 0, maxSets: 20 })),
    );
    if (equipment) stores.builderInputs.updateValue(inputs => ({ ...inputs, equipment }));
  });
  await openTab('Train');
  await pressButton('Close my week');
  return services;
}

it('trains the recovered muscles under target and no others', async () => {
  await openGapSession({ chest: 16, lats: 10, calves: 4 });

  const topMuscleIds = listPlanExercises().map(exercise => listPrimaryMuscleIds(exercise)[0]);
  expect(topMuscleIds).toEqual(['lats', 'lats', 'calves']);
});

it('starts a workout with the sets that close the gap', async () => {
  const services = await openGapSession({ calves: 4 });

  await pressButton('Start');

  const { exercises } = readActiveWorkout(services);
  expect(exercises.map(({ sets }) => sets.length)).toEqual([4]);
});

it('says when every target is met', async () => {
  await openGapSession({ chest: 8 });

  expect(screen.getByText('Your week is closed')).toBeOnTheScreen();
});

it('says when the muscles under target are not recovered', async () => {
  await openGapSession({ chest: 16 });

  expect(screen.getByText(/still recovering: chest\./)).toBeOnTheScreen();
});

it('says when no exercise fits the equipment', async () => {
  await openGapSession({ neck: 4 }, ['kettlebell']);

  expect(screen.getByText(/^No exercise for neck fits/)).toBeOnTheScreen();
});
