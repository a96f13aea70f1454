import { fireEvent, screen } from '@testing-library/react-native';
import { BUNDLED_EXERCISES } from '@/content/catalog';
import { enterText, openTab, pressButton, selectOption, user } from './renderApp';

export async function openBuilder() {
  await openTab('Train');
  await pressButton('Session builder');
}

export async function chooseMinutes(minutes: number) {
  await pressButton(/^Time, /);
  fireEvent(screen.getByTestId('picker'), 'valueChange', minutes, (minutes - 15) / 5);
  await pressButton('Done');
}

export async function chooseFocus(name: string) {
  await selectOption(new RegExp(`^${name}`));
}

export async function chooseMuscle(name: string) {
  await pressButton('A specific muscle');
  await chooseFocus(name);
}

/** Unticks every kind of equipment that is not in `names`. */
export async function keepOnlyEquipment(...names: string[]) {
  for (const chip of screen.getAllByRole('checkbox', { checked: true })) {
    if (!names.includes(chip.props.accessibilityLabel)) await user.press(chip);
  }
}

/** Returns the exercise names of the plan on screen, in order. */
export function listPlanNames(): string[] {
  return screen
    .queryAllByLabelText(/^Remove /)
    .map(button => button.props.accessibilityLabel.replace('Remove ', ''));
}

export function listPlanExercises() {
  return listPlanNames().map(name => BUNDLED_EXERCISES.find(exercise => exercise.name === name));
}

export async function addPlanExercise(name: string) {
  await pressButton('Add exercise');
  await enterText('Search exercises', name);
  await user.press((await screen.findAllByRole('checkbox', { name: new RegExp(`^${name}`) }))[0]);
  await pressButton('Add 1 exercise');
}
