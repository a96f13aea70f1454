import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/layout/Screen';
import { NumberField } from '../NumberField';

const RANGE_MESSAGE = 'Enter a weight from 0 to 1000 kg';

function WeightForm() {
  const { control, formState } = useForm({ mode: 'onChange', defaultValues: { weight: '' } });
  return (
    <Screen footer={<Button label="Save" disabled={!formState.isValid} onPress={jest.fn()} />}>
      <NumberField
        control={control}
        name="weight"
        label="Weight"
        keypad="decimal"
        validate={text => (Number(text) <= 1000 ? undefined : RANGE_MESSAGE)}
      />
    </Screen>
  );
}

async function enterInvalidWeight() {
  render(<WeightForm />);
  await userEvent.type(screen.getByLabelText('Weight'), '9000');
}

test('an invalid value stays in the field with its message', async () => {
  await enterInvalidWeight();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('9000');
  expect(screen.getByRole('alert')).toHaveTextContent(RANGE_MESSAGE);
});

test('an invalid value invalidates the form', async () => {
  await enterInvalidWeight();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('correcting the value clears the message', async () => {
  await enterInvalidWeight();
  await userEvent.type(screen.getByLabelText('Weight'), '{Backspace}');
  expect(screen.queryByRole('alert')).toBeNull();
});
