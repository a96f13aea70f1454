import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthSample } from '@/domain/healthSample';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatRelativeDate } from '@/i18n/formatDates';
import { formatSample, toSampleQuantity } from '@/i18n/formatHealth';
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
  const date = formatRelativeDate(sample.date, useToday());

  function describeSource(): string | undefined {
    if (sample.source === 'health') return t('samples.imported');
    return (
      importedSample && t('samples.replacesImported', { value: formatSample(importedSample, unit) })
    );
  }

  const source = describeSource();
  return (
    <ListRow
      title={date}
      subtitle={source}
      aria-label={[date, formatSample(sample, unit), source].filter(Boolean).join(', ')}
      trailing={<Stat size="small" {...toSampleQuantity(metric, sample.value, unit)} />}
      showChevron
      onPress={() => navigation.navigate('SampleEditor', { metric, sample })}
    />
  );
}
