import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';

const ICON_COLORS = {
  done: 'textOnControlSelected',
  current: 'accentText',
  upcoming: 'borderStrong',
  disabled: 'bodyOutline',
} as const;

export type SetStatus = 'done' | 'current' | 'upcoming';

type SetTickProps = { label: string; status: SetStatus; disabled: boolean; onPress: () => void };

export function SetTick({ label, status, disabled, onPress }: SetTickProps): ReactElement {
  const styles = useStyles();
  const appearance = disabled ? 'disabled' : status;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={status === 'done'}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.target, styles[appearance]]}>
        <Icon icon={Check} color={ICON_COLORS[appearance]} size={18} strokeWidth={2.75} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: size.setCheckTarget,
    height: size.setCheckTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  done: {
    width: 30,
    height: 30,
    borderRadius: radius.pill,
    backgroundColor: colors.controlSelected,
  },
  current: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.surface },
  upcoming: { borderWidth: 1.5, borderColor: colors.borderStrong },
  disabled: { backgroundColor: colors.surfaceSubtle },
}));
