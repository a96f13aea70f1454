import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { findCurrentSet } from '@/domain/setSequence';
import { FinishButton } from '@/features/runner/ending/FinishButton';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { useRunnerGutter } from '@/features/runner/useRunnerGutter';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';
import { CurrentSetControls } from './CurrentSetControls';
import { KeyboardControls } from './KeyboardControls';
import { TimerPill } from './TimerPill';

/** The height of the dock while it sits on the keyboard. */
export const KEYBOARD_DOCK_HEIGHT = size.buttonSmall + 2 * spacing.sm;

function MainControls(): ReactElement | null {
  const { t } = useTranslation();
  const location = useActiveWorkout(findCurrentSet);
  const isHolding = useActiveWorkout(workout => workout.holdTimer !== null);
  if (isHolding) {
    return null;
  }
  return location ? (
    <CurrentSetControls location={location} />
  ) : (
    <FinishButton label={t('runner.dock.finish')} />
  );
}

/** The timer and the current set, under the thumb. */
export const Dock = memo(function Dock(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useRunnerGutter();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasExercises = useActiveWorkout(workout => workout.exercises.length > 0);
  if (!hasExercises) {
    return null;
  }
  return (
    <KeyboardStickyView>
      {isKeyboardVisible ? (
        <View style={[styles.surface, styles.keyboardDock, { paddingHorizontal }]}>
          <KeyboardControls />
        </View>
      ) : (
        <View style={[styles.surface, styles.dock, { paddingHorizontal, paddingBottom }]}>
          <TimerPill />
          <MainControls />
        </View>
      )}
    </KeyboardStickyView>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  surface: { backgroundColor: colors.surface, boxShadow: shadows.sheet },
  dock: {
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  keyboardDock: { height: KEYBOARD_DOCK_HEIGHT, justifyContent: 'center' },
}));
