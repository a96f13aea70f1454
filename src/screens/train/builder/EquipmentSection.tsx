import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '@/domain/collections';
import { EQUIPMENT, type Equipment } from '@/domain/exercise';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Stack } from '@/ui/layout/Stack';
import { SectionHeader } from '@/ui/SectionHeader';

type EquipmentSectionProps = {
  equipment: readonly Equipment[];
  onChange: (equipment: readonly Equipment[]) => void;
};

export function EquipmentSection({ equipment, onChange }: EquipmentSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <SectionHeader
        title={t('train.builder.equipment')}
        caption={t('train.builder.selectedCount', { count: equipment.length })}
      />
      <ChipRow>
        {EQUIPMENT.map(item => {
          const isSelected = equipment.includes(item);
          return (
            <Chip
              key={item}
              role="checkbox"
              label={t(`terms.equipment.${item}`)}
              // An icon in both states keeps the chips from moving under the thumb.
              icon={isSelected ? Check : Plus}
              selected={isSelected}
              onPress={() => onChange(toggleItem(equipment, item))}
            />
          );
        })}
      </ChipRow>
    </Stack>
  );
}
