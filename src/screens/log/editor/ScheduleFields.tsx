import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLocalDate, toLocalDate } from '@/domain/calendar';
import {
  changeDate,
  changeEndTime,
  changeStartTime,
  type WorkoutSchedule,
} from '@/domain/workoutSchedule';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, formatTimeOfDay } from '@/i18n/formatDates';
import { DateTimeField } from '@/ui/inputs/DateTimeField';
import { FieldError } from '@/ui/inputs/FieldError';
import { Stack } from '@/ui/layout/Stack';
import { ListGroup } from '@/ui/ListGroup';

type ScheduleFieldsProps = {
  schedule: WorkoutSchedule;
  error?: string;
  onChange: (schedule: WorkoutSchedule) => void;
};

export function ScheduleFields({ schedule, error, onChange }: ScheduleFieldsProps): ReactElement {
  const { localDate, startedAt, endedAt } = schedule;
  const { t } = useTranslation();
  const today = useToday();
  const buttonLabels = { confirmLabel: t('common.done'), cancelLabel: t('common.cancel') };
  const endTime = formatTimeOfDay(endedAt);
  const crossesMidnight = toLocalDate(endedAt) !== toLocalDate(startedAt);
  return (
    <Stack gap="xs">
      <ListGroup separatorInset="icon">
        <DateTimeField
          label={t('log.editor.date')}
          icon={Calendar}
          mode="date"
          value={parseLocalDate(localDate)}
          formattedValue={formatRelativeDate(localDate, today)}
          maximumDate={parseLocalDate(today)}
          onChange={date => onChange(changeDate(schedule, toLocalDate(date)))}
          {...buttonLabels}
        />
        <DateTimeField
          label={t('log.editor.start')}
          icon={Clock}
          mode="time"
          value={new Date(startedAt)}
          formattedValue={formatTimeOfDay(startedAt)}
          onChange={time => onChange(changeStartTime(schedule, time.getTime()))}
          {...buttonLabels}
        />
        <DateTimeField
          label={t('log.editor.end')}
          icon={Flag}
          mode="time"
          value={new Date(endedAt)}
          formattedValue={crossesMidnight ? t('log.editor.nextDay', { time: endTime }) : endTime}
          onChange={time => onChange(changeEndTime(schedule, time.getTime()))}
          {...buttonLabels}
        />
      </ListGroup>
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}
