import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './ListRow';
import { spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.disabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.surfaceInset, true: colors.accent }}
          thumbColor={value ? colors.textInverse : colors.borderStrong}
          ios_backgroundColor={colors.surfaceInset}
        />
      }
    />
  );
}
