import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readExerciseTrend } from '@/application/progress';
import { ChartEmptyState } from '@/components/charts/ChartEmptyState';
import type { LocalDate } from '@/domain/calendar';
import type { Exercise } from '@/domain/exercise';
import { listExerciseMetrics, type ExerciseMetric } from '@/domain/exerciseTrend';
import { useFocusedStoreValue } from '@/hooks/useStoreValue';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { toVolumeQuantity } from '@/i18n/formatNumbers';
import { toRecordQuantity } from '@/i18n/formatTraining';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { TrendCard } from './TrendCard';

const WEIGHT_METRICS: readonly ExerciseMetric[] = ['e1rm', 'volume', 'maxWeight'];

type ExerciseTrendCardProps = { exercise: Exercise; heading: ReactNode };

export function ExerciseTrendCard({ exercise, heading }: ExerciseTrendCardProps): ReactElement {
  const { t } = useTranslation();
  const history = useFocusedStoreValue('history');
  const unit = useWeightUnit(exercise.id);
  const [chosenMetric, setChosenMetric] = useState<ExerciseMetric>();
  const { metrics, metric } = useMemo(() => {
    const recordKinds = history.findExerciseSummary(exercise.id)?.records.map(({ kind }) => kind);
    const options = listExerciseMetrics(exercise.measurement, recordKinds ?? []);
    return {
      metrics: options,
      metric: options.find(option => option === chosenMetric) ?? options[0] ?? 'e1rm',
    };
  }, [history, exercise, chosenMetric]);
  const readPoints = useCallback(
    (firstDate?: LocalDate) => readExerciseTrend(history, exercise.id, metric, firstDate),
    [history, exercise.id, metric],
  );
  const label =
    metric === 'volume' ? t('progress.strength.metric.volume') : t(`terms.recordKind.${metric}`);
  return (
    <TrendCard
      heading={heading}
      label={label}
      readPoints={readPoints}
      toQuantity={value =>
        metric === 'volume' ? toVolumeQuantity(value, unit) : toRecordQuantity(metric, value, unit)
      }
      weightUnit={WEIGHT_METRICS.includes(metric) ? unit : undefined}
      emptyState={<ChartEmptyState message={t('progress.strength.noHardSets')} />}
      footer={
        metrics.length > 1 ? (
          <SegmentedControl
            label={t('progress.strength.metricLabel')}
            options={metrics.map(value => ({
              value,
              label: t(`progress.strength.metric.${value}`),
            }))}
            value={metric}
            onChange={setChosenMetric}
          />
        ) : (
          <Text variant="caption" color="textSecondary" align="center">
            {t('progress.strength.bestSet', { metric: label })}
          </Text>
        )
      }
    />
  );
}
