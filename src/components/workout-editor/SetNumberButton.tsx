import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SetType } from '@/domain/setTypes';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { setColumns } from './setColumns';

type SetNumberButtonProps = {
  setName: string;
  type: SetType;
  number: number;
  isCurrent: boolean;
  onPress: () => void;
};

/** Shows a working set's number, or the letter of another type, and opens the set's menu. */
export function SetNumberButton({
  setName,
  type,
  number,
  isCurrent,
  onPress,
}: SetNumberButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('workoutEditor.options', { name: setName })}
      onPress={onPress}
      style={[setColumns.number, styles.target]}
    >
      {type === 'working' ? (
        <Text variant="bodyStrong" color={isCurrent ? 'accentText' : 'textPrimary'} tabular>
          {number}
        </Text>
      ) : (
        <View style={styles.letter}>
          <Text variant="label">{t(`workoutEditor.setTypeLetter.${type}`)}</Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: size.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
  letter: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.bodyInactive,
  },
}));
