import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthSample } from '@/domain/healthSample';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatRelativeDate } from '@/i18n/formatDates';
import { toSampleQuantity } from '@/i18n/formatHealth';
import { formatQuantity } from '@/i18n/formatNumbers';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { Stat } from '@/ui/Stat';

type SampleRowProps = {
  sample: HealthSample;
  /** The imported sample of the same date, if there is one. */
  importedSample?: HealthSample;
};

export function SampleRow({ sample, importedSample }: SampleRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unit = useWeightUnit();
  const { metric } = sample;
  const isImported = sample.source === 'health';
  const hiddenValue =
    !isImported &&
    importedSample &&
    formatQuantity(toSampleQuantity(metric, importedSample.value, unit));
  return (
    <ListRow
      title={formatRelativeDate(sample.date, useToday())}
      subtitle={hiddenValue ? t('samples.replacesImported', { value: hiddenValue }) : undefined}
      badge={isImported && <Badge label={t('samples.imported')} />}
      trailing={<Stat size="small" {...toSampleQuantity(metric, sample.value, unit)} />}
      showChevron
      onPress={() => navigation.navigate('SampleEditor', { metric, sample })}
    />
  );
}
