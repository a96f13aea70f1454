import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  countProgramDays,
  estimateDayMinutes,
  getProgramDay,
  type ProgramTemplate,
} from '@/domain/program';
import { computeRunProgress, getRunPosition, type ProgramRun } from '@/domain/programRun';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/formatDates';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { ProgressBar } from '@/ui/ProgressBar';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { ProgramFigure } from './ProgramFigure';

type ProgramOverviewProps = { template: ProgramTemplate; activeRun: ProgramRun | undefined };

/** The gutters, the card's padding and one row of stats. The figure takes the rest. */
const RESERVED_WIDTH = 264;
const MAX_FIGURE_HEIGHT = 120;

export function ProgramOverview({ template, activeRun }: ProgramOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useStoreValue('catalog');
  const { width } = useWindowDimensions();
  const today = useToday();
  const weekCount = template.weeks.length;
  const stats = [
    { value: weekCount, caption: t('programs.weeksStat') },
    { value: countProgramDays(template), caption: t('programs.workoutsStat') },
    { value: estimateDayMinutes(template, getExercise), caption: t('programs.minutesStat') },
  ];
  return (
    <Card variant="inverse" gap="md">
      <Row gap="xs">
        <Stack gap="md" flex={1}>
          <Stack gap="none">
            <Text role="heading" variant="titleLarge" color="textInverse">
              {template.name}
            </Text>
            <Text variant="caption" color="textInverseSecondary">
              {t('programs.daysPerWeek', { days: template.daysPerWeek })}
            </Text>
          </Stack>
          <Row gap="md" wrap>
            {stats.map(({ value, caption }) => (
              <Stat key={caption} value={String(value)} caption={caption} onInverse />
            ))}
          </Row>
        </Stack>
        <ProgramFigure
          template={template}
          height={Math.min(width - RESERVED_WIDTH, MAX_FIGURE_HEIGHT)}
        />
      </Row>
      {activeRun && (
        <Stack gap="sm">
          <ProgressBar
            label={t('programs.progress')}
            progress={computeRunProgress(activeRun, template)}
            color="accentOnInverse"
            trackColor="surfaceInverseInset"
          />
          <Row justify="space-between" wrap>
            <Text variant="captionStrong" color="accentOnInverse">
              {activeRun.startDate > today
                ? t('programs.startsOn', { date: formatDate(activeRun.startDate, today) })
                : t('programs.weekOfTotal', { week: activeRun.currentWeek, total: weekCount })}
            </Text>
            <Text variant="caption" color="textInverseSecondary">
              {t('programs.nextDay', {
                name: getProgramDay(template, getRunPosition(activeRun)).name,
              })}
            </Text>
          </Row>
        </Stack>
      )}
    </Card>
  );
}
