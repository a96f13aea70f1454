import { fireEvent, render, screen } from '@testing-library/react-native';
import { PickerSheet } from '../PickerSheet';

function selectSecondOption() {
  const onChange = jest.fn();
  render(
    <PickerSheet
      visible
      title="Time"
      options={[
        { value: 30, label: '30 min' },
        { value: 45, label: '45 min' },
      ]}
      value={30}
      confirmLabel="Done"
      cancelLabel="Cancel"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  fireEvent(screen.getByTestId('picker'), 'valueChange', 45, 1);
  return onChange;
}

test('Done reports the selected value', () => {
  const onChange = selectSecondOption();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith(45);
});

test('Cancel discards the selection', () => {
  const onChange = selectSecondOption();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(onChange).not.toHaveBeenCalled();
});
