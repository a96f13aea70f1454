import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/domain/numberRange';
import { SESSION_MINUTES_OPTIONS } from '@/domain/session-builder/builderInputs';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';

const LABEL_INTERVAL_MINUTES = 15;
/** A drag must be this horizontal, in points, before it stops the page from scrolling. */
const PAN_ACTIVATION_OFFSET = 6;

type TimeRulerProps = { minutes: number; onChange: (minutes: number) => void };

/** Tap or drag to set the time. Screen readers use the buttons above it. */
export function TimeRuler({ minutes, onChange }: TimeRulerProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  function selectMinutes({ x }: { x: number }) {
    const optionCount = SESSION_MINUTES_OPTIONS.length;
    const index = clamp(Math.floor((x / width) * optionCount), { min: 0, max: optionCount - 1 });
    onChange(SESSION_MINUTES_OPTIONS[index] ?? minutes);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET])
      .onUpdate(selectMinutes),
    Gesture.Tap().runOnJS(true).onStart(selectMinutes),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        aria-hidden
        testID="time-ruler"
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.ruler}
      >
        {SESSION_MINUTES_OPTIONS.map(option => {
          const hasLabel = option % LABEL_INTERVAL_MINUTES === 0;
          return (
            <View key={option} style={styles.column}>
              <View style={styles.tickBox}>
                <View
                  style={[
                    styles.tick,
                    hasLabel && styles.majorTick,
                    option <= minutes && styles.filledTick,
                    option === minutes && styles.currentTick,
                  ]}
                />
              </View>
              {hasLabel && (
                <Text
                  variant="label"
                  color={option === minutes ? 'accentText' : 'textSecondary'}
                  align="center"
                  tabular
                  style={styles.label}
                >
                  {option}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ruler: { flexDirection: 'row', minHeight: size.minTouchTarget },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs },
  tickBox: { height: 30, justifyContent: 'center' },
  tick: { width: 2, height: 12, borderRadius: radius.pill, backgroundColor: colors.bodyInactive },
  majorTick: { height: 20 },
  filledTick: { backgroundColor: colors.accent },
  currentTick: { width: 6, height: 30 },
  label: { width: spacing.xxxl, minWidth: spacing.xxxl },
}));
