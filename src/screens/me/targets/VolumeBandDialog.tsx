import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RangeFields } from '@/components/RangeFields';
import { LIMITS } from '@/domain/limits';
import { readNumberInput } from '@/domain/numberInput';
import type { VolumeBand } from '@/domain/volume';
import { Dialog } from '@/ui/overlays/Dialog';

type VolumeBandDialogProps = {
  title: string;
  band: VolumeBand;
  onSave: (band: VolumeBand) => void;
  onClose: () => void;
};

export function VolumeBandDialog({
  title,
  band,
  onSave,
  onClose,
}: VolumeBandDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    mode: 'onChange',
    defaultValues: { minSets: String(band.minSets), maxSets: String(band.maxSets) },
  });
  const { formState, getValues } = form;

  function saveBand() {
    const { minSets, maxSets } = getValues();
    onSave({
      minSets: readNumberInput(minSets, LIMITS.weeklySets),
      maxSets: readNumberInput(maxSets, LIMITS.weeklySets),
    });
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
          onPress: saveBand,
        },
      ]}
    >
      <RangeFields
        form={form}
        min={{ name: 'minSets', label: t('volumeTargets.minimum') }}
        max={{ name: 'maxSets', label: t('volumeTargets.maximum') }}
        rule={LIMITS.weeklySets}
      />
    </Dialog>
  );
}
