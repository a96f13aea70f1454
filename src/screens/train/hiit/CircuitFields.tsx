import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { validateNumberInput } from '@/i18n/validateNumberInput';
import { NumberField } from '@/ui/inputs/NumberField';
import { TextField } from '@/ui/inputs/TextField';
import { Row } from '@/ui/layout/Row';
import { TIMING_RULES, type CircuitFormValues, type TimingField } from './circuitForm';

type CircuitFieldsProps = { control: Control<CircuitFormValues> };

export function CircuitFields({ control }: CircuitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const renderTimingField = (name: TimingField) => (
    <NumberField
      control={control}
      name={name}
      label={t(`hiit.fields.${name}`)}
      unit={name === 'rounds' ? undefined : t('common.secondUnit')}
      keypad="integer"
      validate={text => validateNumberInput(text, TIMING_RULES[name])}
      style={styles.field}
    />
  );
  return (
    <>
      <Controller
        control={control}
        name="name"
        rules={{ validate: name => name.trim() !== '' || t('hiit.nameRequired') }}
        render={({ field, fieldState }) => (
          <TextField
            label={t('hiit.name')}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
          />
        )}
      />
      <Row gap="md" align="flex-start">
        {renderTimingField('workSec')}
        {renderTimingField('restSec')}
      </Row>
      <Row gap="md" align="flex-start">
        {renderTimingField('rounds')}
        {renderTimingField('leadInSec')}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
