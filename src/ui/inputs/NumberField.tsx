import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { getNumberKeypadProps, type NumberKeypad } from './numberKeypad';
import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps<Values extends FieldValues> = Pick<
  TextFieldProps,
  'label' | 'unit' | 'autoFocus' | 'style' | 'textVariant'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  keypad: NumberKeypad;
  /** Returns the error message for `text`, or undefined when it is valid. */
  validate: (text: string) => string | undefined;
};

/** The form holds the raw text. Create it with `mode: 'onChange'`, so that errors show on input. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  keypad,
  validate,
  ...props
}: NumberFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: (text: string) => validate(text) } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      textVariant="headline"
      {...getNumberKeypadProps(keypad)}
      {...props}
    />
  );
}
