import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Dialog } from '@/ui/overlays/Dialog';

type FilterChipProps<Value> = {
  label: string;
  options: readonly Value[];
  formatOption: (value: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** Opens its options while it has no value, and clears its value otherwise. */
export function FilterChip<Value extends string>({
  label,
  options,
  formatOption,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeOptions = () => setIsOpen(false);

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(option: Value) {
    closeOptions();
    onChange(option);
  }

  return (
    <>
      {value === undefined ? (
        <Chip label={label} trailingIcon={ChevronDown} onPress={openOptions} />
      ) : (
        <Chip
          selected
          label={formatOption(value)}
          aria-label={t('library.clearFilter', { value: formatOption(value) })}
          trailingIcon={X}
          onPress={() => onChange(undefined)}
        />
      )}
      <Dialog
        visible={isOpen}
        title={label}
        onClose={closeOptions}
        buttons={[{ label: t('common.cancel'), variant: 'inset', onPress: closeOptions }]}
      >
        <ChipRow role="radiogroup" aria-label={label}>
          {options.map(option => (
            <Chip
              key={option}
              role="radio"
              variant="subtle"
              label={formatOption(option)}
              onPress={() => selectOption(option)}
            />
          ))}
        </ChipRow>
      </Dialog>
    </>
  );
}
