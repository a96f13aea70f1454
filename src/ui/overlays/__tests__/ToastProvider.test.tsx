import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/ui/Button';
import { ToastProvider } from '../ToastProvider';
import { useToast } from '../useToast';

function RemoveButton({ onUndo }) {
  const { showToast } = useToast();
  return (
    <Button
      label="Remove"
      onPress={() => showToast({ message: 'Set removed', actionLabel: 'Undo', onAction: onUndo })}
    />
  );
}

function renderToast() {
  const onUndo = jest.fn();
  render(<RemoveButton onUndo={onUndo} />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  return onUndo;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Undo runs the action and hides the toast', () => {
  const onUndo = renderToast();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Set removed')).toBeNull();
});

test('a toast stays for 5 seconds', () => {
  renderToast();
  act(() => jest.advanceTimersByTime(4999));
  expect(screen.getByText('Set removed')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Set removed')).toBeNull();
});

test('a toast is announced to screen readers', () => {
  renderToast();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Set removed');
});
