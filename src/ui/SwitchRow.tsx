import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from './ListRow';
import { createThemedStyles } from './theme/createThemedStyles';
import { radius, spacing } from './theme/tokens';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, because the native control is less than 44 pt tall. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceSubtle,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.xxs,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.textOnAccent },
}));
