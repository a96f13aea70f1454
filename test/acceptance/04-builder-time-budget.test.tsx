import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@test/support/renderApp';
import {
  chooseFocus,
  chooseMinutes,
  keepOnlyEquipment,
  listPlanExercises,
  openBuilder,
} from '@test/support/sessionBuilder';

async function generateUpperSession() {
  await renderApp();
  await openBuilder();
  await chooseMinutes(30);
  await keepOnlyEquipment('Dumbbell');
  await chooseFocus('Upper');
  await pressButton('Generate');
}

it('lists only dumbbell exercises', async () => {
  await generateUpperSession();

  const equipment = listPlanExercises().flatMap(exercise => exercise.equipment);
  expect([...new Set(equipment)]).toEqual(['dumbbell']);
});

it('puts the compound exercises first', async () => {
  await generateUpperSession();

  const types = listPlanExercises().map(exercise => exercise.type);
  expect(types.join(' ')).toMatch(/^compound( compound)*( accessory)*( isolation)*$/);
});

it('estimates at most 30 minutes', async () => {
  await generateUpperSession();

  expect(screen.getByText('29')).toBeOnTheScreen();
  expect(screen.getByText('of 30 min')).toBeOnTheScreen();
});
