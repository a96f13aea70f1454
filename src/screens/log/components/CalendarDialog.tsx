import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PeriodNavigator } from '@/components/PeriodNavigator';
import type { LocalDate } from '@/domain/calendar';
import { addCalendarMonths, getMonthRange, listMonthWeeks } from '@/domain/calendarGrid';
import { useToday } from '@/hooks/useToday';
import { formatMonth } from '@/i18n/formatPeriods';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Dialog } from '@/ui/overlays/Dialog';
import { spacing } from '@/ui/theme/tokens';
import { DayGrid } from './DayGrid';

type MonthCalendarProps = { initialDate: LocalDate; onSelectDate: (date: LocalDate) => void };

type CalendarDialogProps = MonthCalendarProps & {
  visible: boolean;
  onShowLatest: () => void;
  onClose: () => void;
};

function MonthCalendar({ initialDate, onSelectDate }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(initialDate);
  const month = getMonthRange(date);
  const hasNext = month.last < today;

  function stepMonths(monthCount: number): void {
    const nextDate = addCalendarMonths(date, monthCount);
    setDate(nextDate < today ? nextDate : today);
  }

  return (
    <View style={styles.calendar}>
      <Row gap="none">
        <IconButton
          icon={ChevronsLeft}
          label={t('periods.previous.year')}
          variant="plain"
          onPress={() => stepMonths(-12)}
        />
        <Stack flex={1}>
          <PeriodNavigator
            period="month"
            title={formatMonth(date)}
            hasNext={hasNext}
            onStep={stepMonths}
          />
        </Stack>
        <IconButton
          icon={ChevronsRight}
          label={t('periods.next.year')}
          variant="plain"
          disabled={!hasNext}
          onPress={() => stepMonths(12)}
        />
      </Row>
      <DayGrid weeks={listMonthWeeks(date)} range={month} onSelectDate={onSelectDate} />
    </View>
  );
}

export function CalendarDialog({
  visible,
  onShowLatest,
  onClose,
  ...calendarProps
}: CalendarDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={visible}
      title={t('log.openCalendar')}
      onClose={onClose}
      buttons={[
        { label: t('common.close'), onPress: onClose },
        { label: t('periods.thisWeek'), variant: 'inverse', onPress: onShowLatest },
      ]}
    >
      <MonthCalendar {...calendarProps} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need all but 6 pt of each gutter on a phone 320 pt wide.
  calendar: { marginHorizontal: -14, marginVertical: -spacing.sm },
});
