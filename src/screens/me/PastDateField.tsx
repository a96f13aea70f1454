import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLocalDate, toLocalDate, type LocalDate } from '@/domain/calendar';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/i18n/formatDates';
import { Card } from '@/ui/Card';
import { DateTimeField } from '@/ui/inputs/DateTimeField';

type PastDateFieldProps = { label: string; value: LocalDate; onChange: (date: LocalDate) => void };

/** Picks today or an earlier date. */
export function PastDateField({ label, value, onChange }: PastDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card padding="none">
      <DateTimeField
        label={label}
        icon={Calendar}
        mode="date"
        value={parseLocalDate(value)}
        formattedValue={formatRelativeDate(value, today)}
        maximumDate={parseLocalDate(today)}
        onChange={date => onChange(toLocalDate(date))}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
      />
    </Card>
  );
}
