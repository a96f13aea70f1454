import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import { listCautionedExercises } from '@/domain/cautions';
import { getProgramWeek } from '@/domain/program';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import type { TodayProgramDay } from '@/hooks/useTodayProgramDay';
import { formatDate } from '@/i18n/formatDates';
import { joinDetails } from '@/i18n/formatTraining';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { size } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { ProgramOptionsButton } from './ProgramOptionsButton';
import { useProgramActions } from './useProgramActions';
import { WeekProgress } from './WeekProgress';

type ActiveProgramCardProps = { programDay: TodayProgramDay };

const THUMBNAIL_WIDTH_RATIO = 0.26;

export function ActiveProgramCard({ programDay }: ActiveProgramCardProps): ReactElement {
  const { run, template, day, minutes, hasStarted } = programDay;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { width } = useWindowDimensions();
  const injuries = useStoreValue('injuries');
  const { getExercise } = useStoreValue('catalog');
  const { startAction } = useProgramActions(programDay);
  const openDetail = () => navigation.navigate('ProgramDetail', { templateId: template.id });

  const week = getProgramWeek(template, run.currentWeek);
  const exercises = day.exercises.map(planned => getExercise(planned.exerciseId));
  const cautionCount = listCautionedExercises(exercises, injuries).length;

  return (
    <Card variant="inverse" gap="md">
      <Touchable
        feedback="opacity"
        accessibilityHint={t('programs.viewProgram')}
        onPress={openDetail}
      >
        <Row gap="md">
          <Stack gap="xxs" flex={1}>
            <Text variant="label" color="accentOnInverse" uppercase>
              {hasStarted
                ? t('programs.todayLabel', { day: run.currentDay })
                : t('programs.startsOn', { date: formatDate(run.startDate, today) })}
            </Text>
            <Text variant="titleLarge" color="textInverse">
              {day.name}
            </Text>
            <Text variant="caption" color="textInverseSecondary">
              {joinDetails([
                template.name,
                t('programs.weekOfTotal', { week: run.currentWeek, total: template.weeks.length }),
              ])}
            </Text>
            <Text variant="caption" color="textInverseSecondary">
              {joinDetails([
                t('common.exerciseCount', { count: exercises.length }),
                t('common.minutes', { minutes }),
                week.phase === 'deload' && t('programs.phase.deload'),
              ])}
            </Text>
          </Stack>
          {exercises[0] && (
            <ExerciseThumbnail
              exercise={exercises[0]}
              size={Math.round(width * THUMBNAIL_WIDTH_RATIO)}
            />
          )}
        </Row>
      </Touchable>
      <WeekProgress run={run} week={week} />
      {cautionCount > 0 && (
        <Row>
          <Icon icon={TriangleAlert} color="textInverse" size={16} />
          <Text variant="caption" color="textInverse" style={styles.fill}>
            {t('programs.cautionCount', { count: cautionCount })}
          </Text>
          <Button
            label={t('programs.review')}
            variant="onInverse"
            size="small"
            onPress={openDetail}
          />
        </Row>
      )}
      <Row>
        <Button {...startAction} icon={Play} iconFilled size="medium" style={styles.fill} />
        <ProgramOptionsButton
          programDay={programDay}
          variant="onInverse"
          size={size.buttonMedium}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
