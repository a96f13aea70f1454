import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Stack } from './layout/Stack';
import { SectionHeader } from './SectionHeader';

type ChipGroupProps<Value> = {
  title: string;
  caption?: string;
  role: 'checkbox' | 'radio';
  options: readonly Value[];
  formatOption: (value: Value) => string;
  /** Tells apart groups that offer the same options. */
  formatAccessibleName?: (value: Value) => string;
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
};

export function ChipGroup<Value extends string>({
  title,
  caption,
  role,
  options,
  formatOption,
  formatAccessibleName = formatOption,
  selectedValues,
  onPress,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Stack gap="xs">
      <SectionHeader variant="label" title={title} caption={caption} />
      <ChipRow role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={title}>
        {options.map(option => (
          <Chip
            key={option}
            role={role}
            label={formatOption(option)}
            aria-label={formatAccessibleName(option)}
            selected={selectedValues.includes(option)}
            onPress={() => onPress(option)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
