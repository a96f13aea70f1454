import { screen } from '@testing-library/react-native';
import type { FakeServices } from '@dev/fakes/fakeServices';
import type { Scenario } from '@dev/scenarios/scenario';
import { getExercise } from '@test/fixtures/workouts';
import { startWorkout } from '@/application/workoutLifecycle';
import { listSets, type FinishedWorkout } from '@/domain/workout';
import { planExercise, type PlannedExercise } from '@/domain/workoutPlan';
import { enterText, pressButton, readActiveWorkout, renderApp, user } from './renderApp';

type RunnerOptions = { history?: FinishedWorkout[]; setUp?: Scenario };

/** Launches the app into the Runner. An exercise id stands for its default targets: 3 sets. */
export async function openRunner(
  exercises: (string | PlannedExercise)[],
  { history = [], setUp }: RunnerOptions = {},
) {
  const services = await renderApp((application, fakeServices) => {
    application.stores.history.getValue().saveWorkouts(history);
    setUp?.(application, fakeServices);
    startWorkout(application, {
      name: 'Upper B',
      source: 'free',
      exercises: exercises.map(item =>
        typeof item === 'string' ? planExercise(getExercise(item)) : item,
      ),
    });
  });
  await pressButton('Resume');
  return services;
}

/** Returns the stored value of `field` for every set of the workout in progress. */
export function readSetValues(services: FakeServices, field: string) {
  return listSets(readActiveWorkout(services)).map(set => set[field]);
}

export function getTick(setName: string) {
  return screen.getByRole('checkbox', { name: `${setName} done` });
}

export async function tickSet(setName: string) {
  await user.press(getTick(setName));
}

export async function enterWeight(setName: string, text: string) {
  await enterText(`${setName} weight`, text);
}

export async function chooseMenuAction(menuName: string, action: string | RegExp) {
  await pressButton(`${menuName} options`);
  await pressButton(action);
}

/** Searches the open exercise list, and presses the row of `exerciseName`. */
export async function pickExercise(role: 'button' | 'checkbox', exerciseName: string) {
  await user.paste(await screen.findByPlaceholderText(/^Search/), exerciseName);
  const rows = await screen.findAllByRole(role, { name: new RegExp(`^${exerciseName}`) });
  await user.press(rows[0]);
}
