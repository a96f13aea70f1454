import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { Touchable } from '@/ui/Touchable';

type ControlButtonProps = {
  icon: LucideIcon;
  label: string;
  /** The diameter of the primary button. The others are smaller and centred on it. */
  rowHeight: number;
  isPrimary?: boolean;
  onPress: () => void;
};

const SECONDARY_SIZE_RATIO = 0.72;

function ControlButton({
  icon,
  label,
  rowHeight,
  isPrimary,
  onPress,
}: ControlButtonProps): ReactElement {
  const { colors } = useTheme();
  const diameter = Math.round(rowHeight * (isPrimary ? 1 : SECONDARY_SIZE_RATIO));
  const circleStyle = {
    width: diameter,
    height: diameter,
    marginVertical: (rowHeight - diameter) / 2,
    backgroundColor: isPrimary ? colors.textInverse : colors.surfaceInverseInset,
  };
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, circleStyle]}>
        <Icon
          icon={icon}
          color={isPrimary ? 'surfaceInverse' : 'textInverse'}
          size={Math.round(diameter * 0.36)}
          filled
        />
      </View>
      <Text variant="caption" color="textInverseSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

type ClockControlsProps = {
  isPaused: boolean;
  isCompact: boolean;
  onEnd: () => void;
  onTogglePause: () => void;
  onSkip: () => void;
};

export function ClockControls({
  isPaused,
  isCompact,
  onEnd,
  onTogglePause,
  onSkip,
}: ClockControlsProps): ReactElement {
  const { t } = useTranslation();
  const rowHeight = isCompact ? 64 : 84;
  return (
    <Row gap="xl" justify="center">
      <ControlButton
        icon={Square}
        label={t('hiit.clock.end')}
        rowHeight={rowHeight}
        onPress={onEnd}
      />
      <ControlButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'hiit.clock.resume' : 'hiit.clock.pause')}
        rowHeight={rowHeight}
        isPrimary
        onPress={onTogglePause}
      />
      <ControlButton
        icon={SkipForward}
        label={t('hiit.clock.skip')}
        rowHeight={rowHeight}
        onPress={onSkip}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 76, alignItems: 'center', gap: spacing.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
