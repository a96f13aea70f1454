import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@/domain/calendar';
import type { HealthMetric, HealthSample } from '@/domain/healthSample';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatRelativeDate } from '@/i18n/formatDates';
import { formatSample } from '@/i18n/formatHealth';
import { Banner } from '@/ui/Banner';
import { useSampleTrend } from './useSampleTrend';

type SampleNoticesProps = { metric: HealthMetric; date: LocalDate; editedSample?: HealthSample };

/** Says what saving an entry for `date` does to other entries, or else recalls the latest one. */
export function SampleNotices({ metric, date, editedSample }: SampleNoticesProps): ReactElement {
  const { t } = useTranslation();
  const unit = useWeightUnit();
  const today = useToday();
  const sampleOnDate = useStoreValue('healthSamples').findDailySample(metric, date);
  const latest = useSampleTrend(metric)?.latest;

  const messages: string[] = [];
  if (sampleOnDate && sampleOnDate.id !== editedSample?.id) {
    messages.push(t('samples.replaceNotice', { value: formatSample(sampleOnDate, unit) }));
  } else if (latest && !editedSample) {
    const value = formatSample(latest, unit);
    messages.push(
      t('samples.latestNotice', { value, date: formatRelativeDate(latest.date, today) }),
    );
  }
  if (editedSample?.source === 'health') {
    messages.push(t('samples.importedNotice'));
  }

  return (
    <>
      {messages.map(message => (
        <Banner key={message} variant="info" message={message} />
      ))}
    </>
  );
}
