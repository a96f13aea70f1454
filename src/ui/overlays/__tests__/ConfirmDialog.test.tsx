import { render, screen, userEvent } from '@testing-library/react-native';
import { ConfirmDialog } from '../ConfirmDialog';

function renderDialog() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(
    <ConfirmDialog
      visible
      title="Delete workout?"
      confirmLabel="Delete"
      cancelLabel="Cancel"
      {...handlers}
    />,
  );
  return handlers;
}

test('confirming closes the dialog and calls onConfirm once', async () => {
  const { onConfirm, onClose } = renderDialog();
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test.each([
  ['Cancel', () => screen.getByRole('button', { name: 'Cancel' })],
  ['the scrim', () => screen.getByTestId('scrim', { includeHiddenElements: true })],
])('pressing %s closes the dialog without confirming', async (_name, getTarget) => {
  const { onConfirm, onClose } = renderDialog();
  await userEvent.press(getTarget());
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
