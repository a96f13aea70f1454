import { useIsFocused } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countWorkoutProgress } from '@/domain/setSequence';
import type { ActiveWorkout, RestTimer } from '@/domain/workout';
import { useFocusedStoreValue, useStoreValue } from '@/hooks/useStoreValue';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout/Stack';
import { useIsNarrowWindow } from '@/ui/layout/useIsNarrowWindow';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { formatCurrentSet } from './formatRunner';
import { ElapsedTime } from './timers/ElapsedTime';
import { useCountdown } from './timers/useCountdown';

type RemainingTimeProps = { timer: RestTimer };

function RemainingTime({ timer }: RemainingTimeProps): ReactElement {
  return <>{useCountdown(timer).text}</>;
}

type BarClockProps = { workout: ActiveWorkout };

function BarClock({ workout }: BarClockProps): ReactElement {
  const timer = workout.holdTimer ?? workout.restTimer;
  return (
    <Text variant="headline" color={timer ? 'accentOnInverse' : 'textInverse'} tabular>
      {timer ? <RemainingTime timer={timer} /> : <ElapsedTime startedAt={workout.startedAt} />}
    </Text>
  );
}

/** The workout in progress, docked above the tab bar. */
export function WorkoutBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const isFocused = useIsFocused();
  const { workout, hasSaveError } = useFocusedStoreValue('activeWorkout');
  const { getExercise } = useStoreValue('catalog');
  const { openRunner } = useWorkoutLauncher();
  if (!workout) {
    return null;
  }
  const { doneCount, setCount } = countWorkoutProgress(workout);
  const title = t(workout.restTimer ? 'runner.bar.resting' : 'runner.bar.title');
  const caption =
    formatCurrentSet(workout, getExercise) ??
    (setCount > 0 ? t('runner.bar.allDone') : workout.name);
  return (
    <Touchable
      feedback="opacity"
      aria-label={t('runner.bar.open')}
      accessibilityHint={caption}
      onPress={openRunner}
      style={[styles.bar, isNarrow && styles.narrowBar]}
    >
      {!isNarrow && (
        <ProgressRing progress={doneCount / Math.max(setCount, 1)} size={40} strokeWidth={3}>
          <Icon icon={Dumbbell} color="textInverse" size={16} />
        </ProgressRing>
      )}
      <Stack gap="none" flex={1}>
        <Text variant="bodyStrong" color="textInverse" numberOfLines={1}>
          {hasSaveError ? t('runner.saveErrorTitle') : title}
        </Text>
        <Text variant="caption" color="textInverseSecondary" numberOfLines={1}>
          {caption}
        </Text>
      </Stack>
      {isFocused && <BarClock workout={workout} />}
      <View style={styles.chevron}>
        <Icon icon={ChevronUp} color="textOnAccent" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: size.workoutBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInverse,
  },
  narrowBar: { paddingLeft: spacing.xl },
  chevron: {
    width: size.iconButton,
    height: size.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
