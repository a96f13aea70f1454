import { getExercise } from '@test/fixtures/workouts';
import { planExercise } from '@/domain/workoutPlan';
import { openTab, pressButton, readStores, renderApp } from './renderApp';

export const ROUTINE = {
  id: 'routine',
  name: 'Monday',
  exercises: ['barbell-back-squat', 'barbell-row'].map(id => planExercise(getExercise(id))),
};

export function readRoutines(services) {
  return readStores(services).routines.getValue();
}

/** Launches the app with `ROUTINE`, and opens the Train tab. */
export async function renderWithRoutine(setUp?) {
  const services = await renderApp(application => {
    application.stores.routines.updateValue(() => [ROUTINE]);
    setUp?.(application);
  });
  await openTab('Train');
  return services;
}

export async function openRoutine(setUp?) {
  const services = await renderWithRoutine(setUp);
  await pressButton(/^Monday/);
  return services;
}
