import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BAR_WEIGHTS, PAIR_COUNT_RANGE, setPairCount, type PlateInventory } from '@/domain/plates';
import type { WeightUnit } from '@/domain/units';
import { formatQuantity } from '@/i18n/formatNumbers';
import { Stepper } from '@/ui/inputs/Stepper';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';

type PlateInventoryEditorProps = {
  inventory: PlateInventory;
  unit: WeightUnit;
  onChange: (inventory: PlateInventory) => void;
};

export function PlateInventoryEditor({
  inventory,
  unit,
  onChange,
}: PlateInventoryEditorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader variant="label" title={t('runner.plates.bar', { unit })} />
      <SegmentedControl
        label={t('runner.plates.bar', { unit })}
        variant="inverse"
        options={BAR_WEIGHTS[unit].map(weight => ({ value: weight, label: String(weight) }))}
        value={inventory.barWeight}
        onChange={barWeight => onChange({ ...inventory, barWeight })}
      />
      <SectionHeader variant="label" title={t('runner.plates.inventory')} />
      <ListGroup>
        {inventory.plates.map(({ weight, pairCount }) => {
          const plate = formatQuantity({ value: String(weight), unit });
          return (
            <ListRow
              key={weight}
              title={plate}
              action={
                <Stepper
                  value={String(pairCount)}
                  unit={t('runner.plates.pairUnit', { count: pairCount })}
                  decrementLabel={t('runner.plates.removePair', { plate })}
                  incrementLabel={t('runner.plates.addPair', { plate })}
                  canDecrement={pairCount > PAIR_COUNT_RANGE.min}
                  canIncrement={pairCount < PAIR_COUNT_RANGE.max}
                  onDecrement={() => onChange(setPairCount(inventory, weight, pairCount - 1))}
                  onIncrement={() => onChange(setPairCount(inventory, weight, pairCount + 1))}
                  style={styles.stepper}
                />
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ stepper: { width: 140, minHeight: 44 } });
