import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '@/domain/limits';
import { parseNumberInput, readNumberInput } from '@/domain/numberInput';
import type { VolumeBand } from '@/domain/volume';
import { validateNumberInput } from '@/i18n/validateNumberInput';
import { NumberField } from '@/ui/inputs/NumberField';
import { Row } from '@/ui/layout/Row';
import { Dialog } from '@/ui/overlays/Dialog';

type VolumeBandDialogProps = {
  title: string;
  band: VolumeBand;
  onSave: (band: VolumeBand) => void;
  onClose: () => void;
};

const rule = LIMITS.weeklySets;

export function VolumeBandDialog({
  title,
  band,
  onSave,
  onClose,
}: VolumeBandDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, getValues, trigger } = useForm({
    mode: 'onChange',
    defaultValues: { minSets: String(band.minSets), maxSets: String(band.maxSets) },
  });
  const minText = useWatch({ control, name: 'minSets' });

  useEffect(() => {
    void trigger('maxSets');
  }, [minText, trigger]);

  function validateMaximum(text: string) {
    const min = parseNumberInput(getValues('minSets'), rule);
    return validateNumberInput(text, min.isValid ? { ...rule, min: min.value } : rule);
  }

  function handleSave() {
    const { minSets, maxSets } = getValues();
    onSave({ minSets: readNumberInput(minSets, rule), maxSets: readNumberInput(maxSets, rule) });
  }

  return (
    <Dialog
      visible
      title={title}
      message={t('volumeTargets.caption')}
      onClose={onClose}
      buttons={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: t('common.save'),
          disabled: !formState.isValid,
          onPress: handleSave,
        },
      ]}
    >
      <Row gap="md" align="flex-start">
        <NumberField
          control={control}
          name="minSets"
          label={t('volumeTargets.minimum')}
          keypad="integer"
          validate={text => validateNumberInput(text, rule)}
          style={styles.field}
        />
        <NumberField
          control={control}
          name="maxSets"
          label={t('volumeTargets.maximum')}
          keypad="integer"
          validate={validateMaximum}
          style={styles.field}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
