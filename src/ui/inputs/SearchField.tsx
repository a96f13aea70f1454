import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout/Row';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';
import { BaseInput } from './BaseInput';

type SearchFieldProps = {
  /** The placeholder, and the name for screen readers. */
  label: string;
  clearLabel: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ clearLabel, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon icon={Search} color="textSecondary" />
      <BaseInput
        role="searchbox"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={clearLabel}
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: { flex: 1, minHeight: size.searchField },
}));
