import { useMemo } from 'react';
import {
  computeTrend,
  TREND_DAY_COUNT,
  type HealthMetric,
  type SampleTrend,
} from '@/domain/healthSample';
import { useStoreValue } from '@/hooks/useStoreValue';

/** A date has at most two samples: a manual and an imported one. */
const TREND_SAMPLE_COUNT = 2 * (TREND_DAY_COUNT + 1);

export function useSampleTrend(metric: HealthMetric): SampleTrend | undefined {
  const repository = useStoreValue('healthSamples');
  return useMemo(
    () => computeTrend(repository.listRecentSamples(metric, TREND_SAMPLE_COUNT)),
    [repository, metric],
  );
}
