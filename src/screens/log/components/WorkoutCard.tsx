import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { LogEntry } from '@/application/workoutLog';
import { BodyThumbnail } from '@/components/body/BodyThumbnail';
import { listWorkedMuscles } from '@/domain/workoutTotals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatRelativeDate, formatTimeOfDay } from '@/i18n/formatDates';
import { formatQuantity } from '@/i18n/formatNumbers';
import { joinDetails } from '@/i18n/formatTraining';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { layout, size, spacing } from '@/ui/theme/tokens';
import { listWorkoutFigures } from './workoutFigures';

/** More muscles would widen the crop to the whole body. */
const MAX_CROPPED_MUSCLE_COUNT = 3;
const WIDE_THUMBNAIL_SIZE = 72;
/** On a narrower screen the figures need the room of the chevron to stay on one line. */
const MIN_WIDE_WIDTH = 375;

type WorkoutCardProps = { entry: LogEntry };

export function WorkoutCard({ entry }: WorkoutCardProps): ReactElement {
  const { workout, totals, recordCount } = entry;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useWindowDimensions().width < MIN_WIDE_WIDTH;
  const today = useToday();
  const figures = listWorkoutFigures(totals, useWeightUnit());
  const { getExercise } = useStoreValue('catalog');
  const muscleIds = listWorkedMuscles(workout, getExercise).map(muscle => muscle.muscleId);
  const start = `${formatRelativeDate(workout.localDate, today)}, ${formatTimeOfDay(workout.startedAt)}`;
  const recordText = recordCount > 0 && t('log.recordCount', { count: recordCount });
  return (
    <Card
      padding="md"
      gap="md"
      aria-label={joinDetails([workout.name, start, ...figures.map(formatQuantity), recordText])}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      style={styles.card}
    >
      <BodyThumbnail
        primaryMuscles={muscleIds.slice(0, MAX_CROPPED_MUSCLE_COUNT)}
        secondaryMuscles={muscleIds}
        size={isNarrow ? size.thumbnail : WIDE_THUMBNAIL_SIZE}
      />
      <Stack gap="xxs" flex={1}>
        <Row wrap style={styles.titleRow}>
          <Text variant="headline" numberOfLines={2}>
            {workout.name}
          </Text>
          {recordText && <Badge variant="accentSubtle" icon={Trophy} label={recordText} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {start}
        </Text>
        <Row gap="md" wrap style={styles.figures}>
          {figures.map(({ caption, value, unit }) => (
            <Stat key={caption} value={value} unit={unit} size="small" />
          ))}
        </Row>
      </Stack>
      {!isNarrow && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: layout.listGap,
  },
  titleRow: { rowGap: spacing.xxs },
  figures: { rowGap: 0, paddingTop: spacing.xxs },
});
