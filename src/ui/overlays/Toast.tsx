import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/ui/layout/useKeyboardHeight';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { motion, radius, size, spacing } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import type { ToastOptions } from './useToast';

/** Clears the tallest bottom control: the workout dock with its rest timer. */
const DOCK_CLEARANCE = 188;
/** Clears a footer or toolbar that sits on the keyboard. */
const KEYBOARD_CLEARANCE = 88;

type ToastProps = ToastOptions;

export function Toast({ message, actionLabel, onAction }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const bottom = Math.max(insets.bottom + DOCK_CLEARANCE, keyboardHeight + KEYBOARD_CLEARANCE);
  return (
    <Animated.View
      entering={FadeInDown.duration(motion.durationMs.standard)}
      style={[styles.toast, { bottom }]}
    >
      <Text role="alert" variant="bodyStrong" color="textInverse" style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <Touchable aria-label={actionLabel} onPress={onAction} style={styles.action}>
          <Text variant="bodyStrong" color="accentOnInverse">
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.surfaceInverseInset,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minHeight: size.minTouchTarget,
    justifyContent: 'center',
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
  },
}));
