import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toggleItem } from '@/domain/collections';
import { EQUIPMENT, type Equipment } from '@/domain/exercise';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/layout/Row';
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
      <Row wrap style={styles.chips}>
        {EQUIPMENT.map(item => {
          const isSelected = equipment.includes(item);
          return (
            <Chip
              key={item}
              role="checkbox"
              label={t(`terms.equipment.${item}`)}
              icon={isSelected ? Check : undefined}
              selected={isSelected}
              onPress={() => onChange(toggleItem(equipment, item))}
            />
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
