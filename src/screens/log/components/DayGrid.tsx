import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTrainedDates } from '@/application/workoutLog';
import { isDateInRange, type DateRange, type LocalDate } from '@/domain/calendar';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { formatWeekdayInitial } from '@/i18n/formatPeriods';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';
import { size, spacing } from '@/ui/theme/tokens';
import { DayButton } from './DayButton';

type DayGridProps = {
  weeks: readonly (readonly LocalDate[])[];
  /** Dates of `weeks` outside it are left blank. */
  range: DateRange;
  selectedDate?: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

export function DayGrid({ weeks, range, selectedDate, onSelectDate }: DayGridProps): ReactElement {
  const today = useToday();
  const history = useStoreValue('history');
  const { first, last } = range;
  const trainedDates = useMemo(
    () => listTrainedDates(history, { first, last }),
    [history, first, last],
  );
  return (
    <View>
      <Row aria-hidden gap="none" style={styles.initials}>
        {weeks[0]?.map(date => (
          <Text key={date} variant="label" color="textSecondary" align="center" style={styles.cell}>
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </Row>
      {weeks.map(dates => (
        <Row key={dates[0]} gap="none" style={styles.week}>
          {dates.map(date =>
            isDateInRange(date, range) ? (
              <DayButton
                key={date}
                date={date}
                today={today}
                isTrained={trainedDates.includes(date)}
                isSelected={date === selectedDate}
                onPress={onSelectDate}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { paddingBottom: spacing.xxs },
  week: { minHeight: size.minTouchTarget },
  cell: { flex: 1 },
});
