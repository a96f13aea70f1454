import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '@/domain/calendar';
import type { HiitCircuit } from '@/domain/hiitCircuit';
import { countRemainingSeconds, getEndOffset } from '@/domain/hiitClock';
import { clamp } from '@/domain/numberRange';
import { formatIntervals } from '@/i18n/formatCircuit';
import { formatClock } from '@/i18n/formatDates';
import { joinDetails } from '@/i18n/formatTraining';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { SegmentedProgressBar } from '@/ui/SegmentedProgressBar';
import { Text } from '@/ui/Text';

type ClockHeaderProps = { circuit: HiitCircuit; round: number; offsetMs: number };

export function ClockHeader({ circuit, round, offsetMs }: ClockHeaderProps): ReactElement {
  const { t } = useTranslation();
  const elapsedRounds =
    (offsetMs / SECOND_MS - circuit.leadInSec) / (circuit.workSec + circuit.restSec);
  const segments = Array.from({ length: circuit.rounds }, (_, index) => ({
    progress: clamp(elapsedRounds - index, { min: 0, max: 1 }),
  }));
  return (
    <Stack gap="md">
      <Stack gap="none">
        <Row justify="space-between" wrap>
          <Text role="heading" variant="title" color="textInverse" tabular>
            {t('hiit.clock.round', { round, total: circuit.rounds })}
          </Text>
          <Row accessible gap="xs" align="baseline">
            <Text variant="title" color="textInverse" tabular>
              {formatClock(countRemainingSeconds(offsetMs, getEndOffset(circuit)))}
            </Text>
            <Text variant="caption" color="textInverseSecondary">
              {t('hiit.clock.timeLeft')}
            </Text>
          </Row>
        </Row>
        <Text variant="caption" color="textInverseSecondary" numberOfLines={1}>
          {joinDetails([circuit.name, formatIntervals(circuit)])}
        </Text>
      </Stack>
      <SegmentedProgressBar
        label={t('hiit.clock.progress')}
        segments={segments}
        color="accentOnInverse"
        trackColor="surfaceInverseInset"
      />
    </Stack>
  );
}
