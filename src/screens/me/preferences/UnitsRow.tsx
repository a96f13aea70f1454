import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { WEIGHT_UNITS, type WeightUnit } from '@/domain/units';
import { useApplication } from '@/hooks/useApplication';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { PickerSheet } from '@/ui/inputs/PickerSheet';
import { ListRow } from '@/ui/ListRow';
import { SegmentedControl } from '@/ui/SegmentedControl';

/** The row opens the picker, and the segments at its end switch in one tap. */
export function UnitsRow(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useApplication();
  const save = useSave();
  const currentUnit = useWeightUnit();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveUnit = (unit: WeightUnit) =>
    save(() => stores.settings.updateValue(settings => ({ ...settings, unit })));
  return (
    <>
      <ListRow
        icon={Weight}
        title={t('me.units')}
        onPress={() => setIsPickerOpen(true)}
        action={
          <SegmentedControl
            label={t('me.units')}
            variant="inverse"
            options={WEIGHT_UNITS.map(unit => ({ value: unit, label: unit }))}
            value={currentUnit}
            onChange={saveUnit}
          />
        }
      />
      <PickerSheet
        visible={isPickerOpen}
        title={t('me.units')}
        message={t('me.unitsMessage')}
        options={WEIGHT_UNITS.map(unit => ({ value: unit, label: t(`me.unitNames.${unit}`) }))}
        value={currentUnit}
        onChange={saveUnit}
        onClose={() => setIsPickerOpen(false)}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
      />
    </>
  );
}
