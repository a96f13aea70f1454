import { useRef, type Ref } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { LIMITS } from '@/domain/limits';
import { readNumberInput } from '@/domain/numberInput';
import { getWeightRule, toStoredWeight, type WeightUnit } from '@/domain/units';
import {
  enterSetValue,
  findSet,
  revertSetValue,
  type SetField,
  type WorkoutContent,
} from '@/domain/workoutEditing';
import { validateNumberInput, validateWeightInput } from '@/i18n/validateNumberInput';
import { getFieldName } from './setDrafts';
import { useWorkoutEditor } from './workoutEditor';

type SetFieldOptions = {
  setId: string;
  field: SetField;
  unit: WeightUnit;
  storedText: string;
  /** Empty text then stands for 0. */
  isOptional?: boolean;
};

type SetFieldState = {
  error: string | undefined;
  inputProps: {
    ref: Ref<TextInput>;
    value: string;
    invalid: boolean;
    accessibilityHint: string | undefined;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
};

/**
 * Stores each valid keystroke at once. Invalid text reverts the whole entry, so that typing 9000
 * over 95 leaves 95 and not 900.
 */
export function useSetField(options: SetFieldOptions): SetFieldState {
  const { setId, field, unit, storedText, isOptional } = options;
  const editor = useWorkoutEditor();
  const name = getFieldName(setId, field);
  const snapshotRef = useRef<WorkoutContent>(undefined);
  const normalizeText = (text: string) => (isOptional && text === '' ? '0' : text);

  const validateText = (text: string) =>
    field === 'weightKg'
      ? validateWeightInput(normalizeText(text), unit)
      : validateNumberInput(text, LIMITS[field]);

  const {
    field: { ref, value: draft, onChange },
    fieldState,
  } = useController({
    control: editor.form.control,
    name,
    defaultValue: null,
    rules: { validate: text => (text === null ? undefined : validateText(text)) },
  });

  function readValue(text: string, snapshot: WorkoutContent): number {
    if (field !== 'weightKg') {
      return readNumberInput(text, LIMITS[field]);
    }
    const weight = readNumberInput(normalizeText(text), getWeightRule(unit));
    return toStoredWeight(weight, unit, findSet(snapshot, setId)?.set.weightKg);
  }

  function handleChangeText(text: string): void {
    const previousText = editor.form.getValues(name) ?? null;
    const continuesEntry = previousText !== null && validateText(previousText) === undefined;
    const snapshot = (continuesEntry && snapshotRef.current) || editor.getContent();
    snapshotRef.current = snapshot;
    onChange(text);
    editor.updateContent(content =>
      validateText(text) === undefined
        ? enterSetValue(content, setId, field, readValue(text, snapshot))
        : revertSetValue(content, setId, field, snapshot),
    );
  }

  function handleBlur(): void {
    const text = editor.form.getValues(name) ?? null;
    if (text !== null && (text === storedText || validateText(text) === undefined)) {
      onChange(null);
    }
  }

  const error = fieldState.error?.message;
  return {
    error,
    inputProps: {
      ref,
      value: draft ?? storedText,
      invalid: error !== undefined,
      accessibilityHint: error,
      onChangeText: handleChangeText,
      onBlur: handleBlur,
    },
  };
}
