import { screen } from '@testing-library/react-native';
import { enterText, openTab, pressButton, renderApp, selectOption } from '@test/support/renderApp';
import { chooseFocus, listPlanExercises, openBuilder } from '@test/support/sessionBuilder';

async function addKneeInjury() {
  await openTab('Me');
  await pressButton('Add injury');
  await selectOption('Knee');
  await pressButton('Save');
}

async function generateLegSessionPatterns() {
  await openBuilder();
  await chooseFocus('Legs');
  await pressButton('Generate');
  return listPlanExercises().map(exercise => exercise.movementPattern);
}

it('shows the caution banner on the squat', async () => {
  await renderApp();
  await addKneeInjury();

  await openTab('Train');
  await pressButton('Search exercises');
  await enterText('Search exercises', 'back squat');
  await pressButton(/^Back squat/);

  expect(await screen.findByText(/^Caution: .*knee/i)).toBeOnTheScreen();
});

it('includes a squat in a leg session without an injury', async () => {
  await renderApp();

  expect(await generateLegSessionPatterns()).toContain('squat');
});

it('leaves squats out of a leg session', async () => {
  await renderApp();
  await addKneeInjury();

  const patterns = await generateLegSessionPatterns();

  expect(patterns).toContain('hinge');
  expect(patterns).not.toContain('squat');
});
