import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TREND_RANGES, type TrendRange } from '@/domain/timeSeries';
import { Chip } from '@/ui/Chip';
import { ActionSheet } from '@/ui/overlays/ActionSheet';

type RangeChipProps = { range: TrendRange; onChange: (range: TrendRange) => void };

export function RangeChip({ range, onChange }: RangeChipProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`progress.range.${range}`);
  return (
    <>
      <Chip
        label={label}
        aria-label={t('progress.range.label', { range: label })}
        variant="subtle"
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('progress.range.title')}
        cancelLabel={t('common.cancel')}
        onClose={() => setIsOpen(false)}
        actions={TREND_RANGES.map(option => ({
          label: t(`progress.range.${option}`),
          selected: option === range,
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}
