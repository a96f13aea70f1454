import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { radius, size, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Undefined selects no segment. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** The look of the selected segment. */
  variant?: 'surface' | 'inverse';
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'surface',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedColor = variant === 'inverse' ? 'textOnControlSelected' : 'textPrimary';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles[variant]]}>
              <Text
                variant="captionStrong"
                color={isSelected ? selectedColor : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInset,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.minTouchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    minHeight: size.segmentedControl - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.pill,
  },
  surface: { backgroundColor: colors.segmentSelected, boxShadow: shadows.card },
  inverse: { backgroundColor: colors.controlSelected },
}));
