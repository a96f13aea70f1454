import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { discardDraft } from '@/components/workout-editor/setDrafts';
import { useWorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { LIMITS } from '@/domain/limits';
import { clamp } from '@/domain/numberRange';
import type { SetEntry } from '@/domain/workout';
import { enterSetValue, type SetField } from '@/domain/workoutEditing';
import { useApplication } from '@/hooks/useApplication';
import { Stepper } from '@/ui/inputs/Stepper';

type SetStepperProps = {
  set: SetEntry;
  field: SetField;
  text: string;
  unit: string;
  getNextValue: (value: number, direction: -1 | 1) => number;
};

export function SetStepper({
  set,
  field,
  text,
  unit,
  getNextValue,
}: SetStepperProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useApplication().services;
  const editor = useWorkoutEditor();
  const value = set[field] ?? 0;

  function stepValue(direction: -1 | 1): void {
    const nextValue = clamp(getNextValue(value, direction), LIMITS[field]);
    haptics.play('selection');
    discardDraft(editor, set.id, field);
    editor.updateContent(content => enterSetValue(content, set.id, field, nextValue));
  }

  return (
    <Stepper
      value={text}
      unit={unit}
      decrementLabel={t(`runner.dock.decrease.${field}`)}
      incrementLabel={t(`runner.dock.increase.${field}`)}
      canDecrement={value > LIMITS[field].min}
      canIncrement={value < LIMITS[field].max}
      onDecrement={() => stepValue(-1)}
      onIncrement={() => stepValue(1)}
      style={field === 'weightKg' ? styles.weight : styles.count}
    />
  );
}

const styles = StyleSheet.create({ weight: { flex: 8 }, count: { flex: 7 } });
