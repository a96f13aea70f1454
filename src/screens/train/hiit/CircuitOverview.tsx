import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeCircuitSec, type HiitTiming } from '@/domain/hiitCircuit';
import { listPhases } from '@/domain/hiitClock';
import { formatIntervals } from '@/i18n/formatCircuit';
import { formatClock } from '@/i18n/formatDates';
import { PHASE_COLORS } from '@/features/hiit-clock/phaseColors';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { SegmentedProgressBar } from '@/ui/SegmentedProgressBar';
import { Text } from '@/ui/Text';

type CircuitOverviewProps = {
  /** Undefined while a number is invalid. */
  timing: HiitTiming | undefined;
};

export function CircuitOverview({ timing }: CircuitOverviewProps): ReactElement {
  const { t } = useTranslation();
  const segments = timing
    ? listPhases(timing).map(phase => ({
        progress: 1,
        weight: phase.endOffsetMs - phase.startOffsetMs,
        color: PHASE_COLORS[phase.kind],
      }))
    : [{ progress: 0 }];
  return (
    <Card accessible variant="inverse" gap="md">
      <Row gap="md">
        <Text variant="display" color="textInverse" tabular>
          {timing ? formatClock(computeCircuitSec(timing)) : '–'}
        </Text>
        <Stack gap="none" flex={1}>
          <Text variant="bodyStrong" color="textInverse" align="right">
            {timing ? t('hiit.roundCount', { count: timing.rounds }) : t('hiit.totalTime')}
          </Text>
          <Text variant="caption" color="textInverseSecondary" align="right">
            {timing ? formatIntervals(timing) : t('hiit.invalidTiming')}
          </Text>
        </Stack>
      </Row>
      <SegmentedProgressBar segments={segments} trackColor="surfaceInverseInset" height={8} />
    </Card>
  );
}
