import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BarLoad, PlateInventory } from '@/domain/plates';
import type { WeightUnit } from '@/domain/units';
import { formatNumber } from '@/i18n/formatNumbers';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { BarDiagram } from './BarDiagram';

type BarLoadCardProps = {
  load: BarLoad;
  inventory: PlateInventory;
  unit: WeightUnit;
  isExact: boolean;
};

export function BarLoadCard({ load, inventory, unit, isExact }: BarLoadCardProps): ReactElement {
  const { t } = useTranslation();
  const { platesPerSide, totalWeight } = load;
  const weights = { total: formatNumber(totalWeight), bar: inventory.barWeight, unit };
  return (
    <Card variant="inverse" gap="md" accessible aria-live="polite">
      <BarDiagram
        platesPerSide={platesPerSide}
        heaviestPlate={Math.max(...inventory.plates.map(plate => plate.weight))}
      />
      <Stack gap="xxs" align="center">
        <Text variant="label" color="accentOnInverse" uppercase>
          {t('runner.plates.perSide', { unit })}
        </Text>
        <Text variant="title" color="textInverse" align="center" tabular>
          {platesPerSide.length > 0 ? platesPerSide.join(' + ') : t('runner.plates.emptyBar')}
        </Text>
        <Text variant="caption" color="textInverseSecondary" align="center">
          {t(isExact ? 'runner.plates.total' : 'runner.plates.nearest', weights)}
        </Text>
      </Stack>
    </Card>
  );
}
