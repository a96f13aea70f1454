import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseLocalDate, type LocalDate } from '@/domain/calendar';
import { formatDate } from '@/i18n/formatDates';
import { Text } from '@/ui/Text';
import { radius, size, type ColorToken } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { Touchable } from '@/ui/Touchable';

type DayButtonProps = {
  date: LocalDate;
  today: LocalDate;
  isTrained: boolean;
  isSelected: boolean;
  onPress: (date: LocalDate) => void;
};

type DayColors = { background?: ColorToken; foreground: ColorToken };

function getDayColors({ date, today, isTrained }: DayButtonProps): DayColors {
  if (date === today) {
    return isTrained
      ? { background: 'accent', foreground: 'textOnAccent' }
      : { background: 'accentSubtle', foreground: 'accentText' };
  }
  if (isTrained) {
    return { background: 'controlSelected', foreground: 'textOnControlSelected' };
  }
  return { foreground: date > today ? 'borderStrong' : 'textSecondary' };
}

export function DayButton(props: DayButtonProps): ReactElement {
  const { date, today, isTrained, isSelected, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = getDayColors(props);
  const dateText = formatDate(date, today, 'long');
  return (
    <Touchable
      aria-label={isTrained ? t('log.trainedDay', { date: dateText }) : dateText}
      aria-selected={isSelected}
      disabled={date > today && !isTrained}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
        <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
          <Text variant="bodyStrong" color={foreground} tabular>
            {parseLocalDate(date).getDate()}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: '100%',
    maxWidth: size.minTouchTarget,
    aspectRatio: 1,
    padding: 1.5,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
