import type { ReactElement } from 'react';
import { PeriodNavigator } from '@/components/PeriodNavigator';
import { addCalendarDays, type DateRange, type LocalDate } from '@/domain/calendar';
import { listWeekDates } from '@/domain/calendarGrid';
import { useToday } from '@/hooks/useToday';
import { formatDateRange } from '@/i18n/formatPeriods';
import { Card } from '@/ui/Card';
import { DayGrid } from './DayGrid';

type WeekStripProps = {
  week: DateRange;
  selectedDate?: LocalDate;
  /** Called with a date of the adjacent week. */
  onChangeWeek: (date: LocalDate) => void;
  onSelectDate: (date: LocalDate) => void;
};

export function WeekStrip({ week, onChangeWeek, ...gridProps }: WeekStripProps): ReactElement {
  const today = useToday();
  return (
    <Card padding="sm">
      <PeriodNavigator
        period="week"
        title={formatDateRange(week, today)}
        hasNext={week.last < today}
        onStep={step => onChangeWeek(addCalendarDays(week.first, 7 * step))}
      />
      <DayGrid weeks={[listWeekDates(week.first)]} range={week} {...gridProps} />
    </Card>
  );
}
