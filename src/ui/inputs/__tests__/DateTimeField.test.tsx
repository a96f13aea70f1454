import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '../DateTimeField';

function pickTime(date) {
  const onChange = jest.fn();
  render(
    <DateTimeField
      label="Start"
      mode="time"
      value={new Date(2027, 0, 23, 9, 45)}
      formattedValue="9:45"
      maximumDate={new Date(2027, 0, 23, 11, 0)}
      confirmLabel="Done"
      cancelLabel="Cancel"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start, 9:45' }));
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return onChange;
}

test('reports the picked time', () => {
  expect(pickTime(new Date(2027, 0, 23, 8, 30))).toHaveBeenCalledWith(new Date(2027, 0, 23, 8, 30));
});

test('limits the picked time to maximumDate', () => {
  expect(pickTime(new Date(2027, 0, 23, 18, 0))).toHaveBeenCalledWith(new Date(2027, 0, 23, 11, 0));
});
