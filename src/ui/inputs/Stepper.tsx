import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout/Row';
import { useIsNarrowWindow } from '@/ui/layout/useIsNarrowWindow';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';

/** How many large characters fit when two steppers share a row. */
const MAX_LARGE_LENGTH = { narrow: 3, regular: 5 };

type StepperProps = {
  value: string;
  unit?: string;
  decrementLabel: string;
  incrementLabel: string;
  onDecrement: () => void;
  onIncrement: () => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Stepper({
  value,
  unit,
  decrementLabel,
  incrementLabel,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
  style,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const isCompact = value.length > MAX_LARGE_LENGTH[useIsNarrowWindow() ? 'narrow' : 'regular'];
  return (
    <Row gap="none" style={[styles.stepper, style]}>
      <IconButton
        icon={Minus}
        label={decrementLabel}
        variant="plain"
        disabled={!canDecrement}
        onPress={onDecrement}
      />
      <View accessible aria-live="polite" pointerEvents="none" style={styles.readout}>
        <Text
          variant={isCompact ? 'captionStrong' : 'figure'}
          tabular
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
        {unit ? (
          <Text variant="label" color="textSecondary" align="center" numberOfLines={1}>
            {unit}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={Plus}
        label={incrementLabel}
        variant="plain"
        disabled={!canIncrement}
        onPress={onIncrement}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    minHeight: size.buttonLarge,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceSubtle,
  },
  // The readout overlaps the empty edge of each button's target, to fit "102.5" in the dock.
  readout: { flexGrow: 1, flexShrink: 1, minWidth: spacing.xxxl, marginHorizontal: -14 },
}));
