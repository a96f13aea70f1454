import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';

type ChipGroupProps<Value> = {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A labelled single choice in a dialog. */
export function ChipGroup<Value>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Stack gap="xxs">
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            variant="subtle"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      {hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
