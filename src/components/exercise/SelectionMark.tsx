import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius } from '@/ui/theme/tokens';

type SelectionMarkProps = { isSelected: boolean };

export function SelectionMark({ isSelected }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} color="textOnAccent" size={16} strokeWidth={3} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
