import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Dialog } from '@/ui/overlays/Dialog';
import { useTheme } from '@/ui/theme/useTheme';

type DateTimeFieldProps = {
  /** `button` is a pill that shows only the value, for a footer. */
  variant?: 'row' | 'button';
  label: string;
  icon?: LucideIcon;
  mode: 'date' | 'time';
  value: Date;
  /** `value` as the row shows it. */
  formattedValue: string;
  maximumDate?: Date;
  /** Called on confirmation, with a date that is no later than `maximumDate`. */
  onChange: (value: Date) => void;
  confirmLabel: string;
  cancelLabel: string;
};

/** Android's picker shows 24 hours unless it is told otherwise. */
function is24HourLocale(): boolean {
  return !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
}

/** A ListRow or a Button that opens the system's date or time picker. */
export function DateTimeField({
  variant = 'row',
  label,
  icon,
  mode,
  value,
  formattedValue,
  maximumDate,
  onChange,
  confirmLabel,
  cancelLabel,
}: DateTimeFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(value);

  function openPicker() {
    setDraft(value);
    setIsOpen(true);
  }

  function closePicker() {
    setIsOpen(false);
  }

  function confirmDate(date: Date) {
    closePicker();
    // Android limits only the calendar day, so the time of day can exceed maximumDate.
    onChange(maximumDate && date > maximumDate ? maximumDate : date);
  }

  const triggerProps = { icon, 'aria-label': `${label}, ${formattedValue}`, onPress: openPicker };
  const pickerProps = {
    testID: 'date-time-picker',
    mode,
    value: draft,
    maximumDate,
    accentColor: colors.accent,
  };
  return (
    <>
      {variant === 'row' ? (
        <ListRow title={label} value={formattedValue} {...triggerProps} />
      ) : (
        <Button label={formattedValue} variant="secondary" {...triggerProps} />
      )}
      {/* Android's picker is a dialog that opens on mount; the iOS picker is an inline view. */}
      {Platform.OS === 'android' ? (
        isOpen && (
          <DateTimePicker
            {...pickerProps}
            is24Hour={is24HourLocale()}
            positiveButton={{ label: confirmLabel }}
            negativeButton={{ label: cancelLabel }}
            onValueChange={(_event, date) => confirmDate(date)}
            onDismiss={closePicker}
          />
        )
      ) : (
        <Dialog
          visible={isOpen}
          title={label}
          onClose={closePicker}
          buttons={[
            { label: cancelLabel, onPress: closePicker },
            { label: confirmLabel, onPress: () => confirmDate(draft) },
          ]}
        >
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            themeVariant={scheme}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </Dialog>
      )}
    </>
  );
}
