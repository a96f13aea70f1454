import { useEffect, type ReactElement } from 'react';
import {
  useWatch,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { parseNumberInput, type NumberRule } from '@/domain/numberInput';
import { validateNumberInput } from '@/i18n/validateNumberInput';
import { NumberField } from '@/ui/inputs/NumberField';
import { Row } from '@/ui/layout/Row';

type RangeBound<Values extends FieldValues> = {
  name: FieldPathByValue<Values, string>;
  label: string;
};

type RangeFieldsProps<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  min: RangeBound<Values>;
  max: RangeBound<Values>;
  rule: NumberRule;
};

/** Two whole numbers that follow `rule`. The maximum is invalid while it is below the minimum. */
export function RangeFields<Values extends FieldValues>({
  form: { control, getValues, trigger },
  min,
  max,
  rule,
}: RangeFieldsProps<Values>): ReactElement {
  const minText = useWatch({ control, name: min.name });
  useEffect(() => void trigger(max.name), [minText, max.name, trigger]);

  function validateMaximum(text: string): string | undefined {
    const minInput = parseNumberInput(getValues(min.name), rule);
    return validateNumberInput(text, minInput.isValid ? { ...rule, min: minInput.value } : rule);
  }

  const sharedProps = { control, keypad: 'integer', style: styles.field } as const;
  return (
    <Row gap="md" align="flex-start">
      <NumberField {...sharedProps} {...min} validate={text => validateNumberInput(text, rule)} />
      <NumberField {...sharedProps} {...max} validate={validateMaximum} />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
