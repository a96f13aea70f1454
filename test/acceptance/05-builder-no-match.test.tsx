import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@test/support/renderApp';
import { chooseMuscle, keepOnlyEquipment, openBuilder } from '@test/support/sessionBuilder';

it('shows the no-match message for the neck with only a kettlebell', async () => {
  await renderApp();
  await openBuilder();
  await chooseMuscle('Neck');
  await keepOnlyEquipment('Kettlebell');

  await pressButton('Generate');

  expect(
    screen.getByText('No exercises fit this equipment — add equipment or change focus'),
  ).toBeOnTheScreen();
});
