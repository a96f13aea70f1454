import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BodyPair } from '@/components/body/BodyPair';
import { getMuscleRoleColors } from '@/components/body/muscleColors';
import { MUSCLES } from '@/content/muscles';
import type { WorkedMuscle } from '@/domain/workoutTotals';
import { formatNumber } from '@/i18n/formatNumbers';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius } from '@/ui/theme/tokens';

const MAX_BODY_HEIGHT = 190;
/** The gutters, the card's padding and the legend. */
const RESERVED_WIDTH = 204;

type MusclesWorkedCardProps = { muscles: readonly WorkedMuscle[]; isIntervalWorkout: boolean };

/** Renders nothing when `muscles` is empty. */
export function MusclesWorkedCard({
  muscles,
  isIntervalWorkout,
}: MusclesWorkedCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  if (muscles.length === 0) {
    return null;
  }
  const muscleColors = getMuscleRoleColors(
    muscles.filter(muscle => muscle.isPrimary).map(muscle => muscle.muscleId),
    muscles.map(muscle => muscle.muscleId),
  );
  return (
    <Card gap="sm">
      <Row justify="space-between">
        <Text role="heading" variant="headline">
          {t('log.summary.musclesWorked')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(isIntervalWorkout ? 'log.figures.intervals' : 'log.figures.hardSets')}
        </Text>
      </Row>
      <Row gap="md" align="flex-start">
        <BodyPair
          height={Math.min(MAX_BODY_HEIGHT, width - RESERVED_WIDTH)}
          muscleColors={muscleColors}
        />
        <Stack gap="xs" flex={1} style={styles.legend}>
          {muscles.map(({ muscleId, setCount, isPrimary }) => (
            <Row key={muscleId} accessible>
              <View style={[styles.dot, isPrimary && styles.primaryDot]} />
              <Text variant="caption" style={styles.name}>
                {MUSCLES[muscleId].name}
              </Text>
              <Text variant="caption" color="textSecondary" tabular>
                {formatNumber(setCount)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { alignSelf: 'center' },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.accentMuted },
  primaryDot: { backgroundColor: colors.accent },
  name: { flex: 1 },
}));
