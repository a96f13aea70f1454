import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import { estimateDayMinutes, type ProgramTemplate } from '@/domain/program';
import { useStoreSelector, useStoreValue } from '@/hooks/useStoreValue';
import { joinDetails } from '@/i18n/formatTraining';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';

type ProgramListCardProps = { template: ProgramTemplate; onPress: () => void };

export function ProgramListCard({ template, onPress }: ProgramListCardProps): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useStoreValue('catalog');
  const status = useStoreSelector(
    'programRuns',
    runs =>
      runs.filter(run => run.templateId === template.id && run.status !== 'abandoned').at(-1)
        ?.status,
  );
  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md">
        <ExerciseThumbnail exercise={getExercise(template.coverExerciseId)} size={84} />
        <Stack gap="xs" flex={1}>
          <Text variant="headline">{template.name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              t('programs.daysPerWeek', { days: template.daysPerWeek }),
              t('programs.weekCount', { weeks: template.weeks.length }),
            ])}
            {'\n'}
            {t('programs.minutesPerWorkout', {
              minutes: estimateDayMinutes(template, getExercise),
            })}
          </Text>
          <Row gap="xs" wrap>
            {status === 'active' && <Badge variant="accent" label={t('programs.active')} />}
            {status === 'completed' && (
              <Badge variant="accentSubtle" label={t('programs.completed')} />
            )}
            <Badge label={t(`programs.goal.${template.goal}`)} />
            <Badge label={t(`programs.level.${template.level}`)} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
