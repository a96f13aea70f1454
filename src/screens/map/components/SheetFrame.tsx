import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';

/** A window of at least this height keeps the header of the page below in view. */
const TALL_WINDOW_HEIGHT = 760;
const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 120;
/** In points per second. */
const DISMISS_VELOCITY = 800;

type SheetFrameProps = { header: ReactNode; onClose: () => void; children: ReactNode };

/**
 * The frame of a `transparentModal` route. Only the header drags it down: on Android, the native
 * form sheet can also dismiss when its list scrolls.
 */
export function SheetFrame({ header, onClose, children }: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const backdropHeight = height >= TALL_WINDOW_HEIGHT ? size.header + spacing.md : spacing.sm;
  const offsetY = useSharedValue(height);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      offsetY.set(withTiming(isDismissed ? height : 0));
      if (isDismissed) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <View style={styles.scrim} onAccessibilityEscape={onClose}>
      <Pressable aria-hidden onPress={onClose} style={{ height: insets.top + backdropHeight }} />
      <Animated.View style={[styles.sheet, offsetStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
  grabber: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.bodyOutline,
  },
}));
