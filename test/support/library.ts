import { screen, within } from '@testing-library/react-native';
import { ExerciseList } from '@/components/exercise/ExerciseList';
import { pressButton, user } from './renderApp';

/** Starts on the Map tab. */
export async function openLibrary() {
  await pressButton('Search exercises');
}

export async function searchExercises(query: string) {
  await user.paste(await screen.findByRole('searchbox'), query);
}

function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

/** Returns the rows of the topmost list in display order, which recycling hides from the tree. */
export function listExerciseRows() {
  return within(screen.UNSAFE_getAllByType(ExerciseList).at(-1))
    .getAllByRole(/button|checkbox/)
    .sort((first, second) => getListIndex(first) - getListIndex(second));
}

/** Opens the detail of the best match for `name`, starting on the Map tab. */
export async function openExercise(name: string) {
  await openLibrary();
  await searchExercises(name);
  await user.press(listExerciseRows()[0]);
}
