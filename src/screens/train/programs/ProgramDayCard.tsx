import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import { listCautionedExercises } from '@/domain/cautions';
import { sumBy } from '@/domain/collections';
import type { ProgramDay } from '@/domain/program';
import type { DayStatus } from '@/domain/programRun';
import { estimateMinutes } from '@/domain/workoutPlan';
import { useStoreValue } from '@/hooks/useStoreValue';
import { joinDetails } from '@/i18n/formatTraining';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { useIsNarrowWindow } from '@/ui/layout/useIsNarrowWindow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';

type ProgramDayCardProps = {
  day: ProgramDay;
  dayNumber: number;
  status: DayStatus;
  isExpanded: boolean;
  onToggle: () => void;
  /** Shown while expanded. */
  children: ReactNode;
};

const STATUS_STYLES = {
  done: { statusColor: 'textPrimary', statusIcon: Check },
  skipped: { statusColor: 'textSecondary', statusIcon: SkipForward },
  current: { statusColor: 'accentText', statusIcon: undefined },
  future: { statusColor: 'textSecondary', statusIcon: undefined },
} as const;

export function ProgramDayCard({
  day,
  dayNumber,
  status,
  isExpanded,
  onToggle,
  children,
}: ProgramDayCardProps): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useStoreValue('catalog');
  const injuries = useStoreValue('injuries');
  const thumbnailCount = useIsNarrowWindow() ? 2 : 3;
  const exercises = day.exercises.map(planned => getExercise(planned.exerciseId));
  const hasCaution = listCautionedExercises(exercises, injuries).length > 0;
  const { statusColor, statusIcon } = STATUS_STYLES[status];
  return (
    <Card padding="none">
      <Touchable feedback="opacity" aria-expanded={isExpanded} onPress={onToggle}>
        <Row style={styles.header}>
          <Stack gap="xxs" flex={1}>
            <Row gap="xs">
              <Text variant="label" color={statusColor} uppercase>
                {joinDetails([
                  t('programs.day', { day: dayNumber }),
                  status !== 'future' && t(`programs.dayStatus.${status}`),
                ])}
              </Text>
              {statusIcon && <Icon icon={statusIcon} color={statusColor} size={13} />}
            </Row>
            <Row>
              <Text variant="headline">{day.name}</Text>
              {hasCaution && <Icon icon={TriangleAlert} size={15} />}
            </Row>
            <Text variant="caption" color="textSecondary">
              {joinDetails([
                t('common.setCount', { count: sumBy(day.exercises, planned => planned.setCount) }),
                t('common.minutes', { minutes: estimateMinutes(day.exercises, getExercise) }),
              ])}
            </Text>
          </Stack>
          {!isExpanded && (
            <Row gap="xs">
              {exercises.slice(0, thumbnailCount).map(exercise => (
                <ExerciseThumbnail key={exercise.id} exercise={exercise} size={40} />
              ))}
            </Row>
          )}
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        </Row>
      </Touchable>
      {isExpanded && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { marginTop: -spacing.sm, paddingBottom: spacing.sm, paddingLeft: spacing.sm },
});
