import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { discardDraft } from '@/components/workout-editor/setDrafts';
import type { ExerciseOutline } from '@/components/workout-editor/useExerciseOutline';
import { useWorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { parseNumberInput } from '@/domain/numberInput';
import { findNearestLoad, listBarLoads } from '@/domain/plates';
import { getWeightRule } from '@/domain/units';
import { toValidKilograms } from '@/domain/weightSteps';
import { enterSetValue, findWorkoutExercise } from '@/domain/workoutEditing';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatWeight, formatWeightInput } from '@/i18n/formatNumbers';
import { validateWeightInput } from '@/i18n/validateNumberInput';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/inputs/NumberField';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { BarLoadCard } from './BarLoadCard';
import { PlateInventoryEditor } from './PlateInventoryEditor';

type PlateCalculatorProps = { outline: ExerciseOutline; onClose: () => void };

/** Starts from the exercise's next open set, and can give that set the weight that it shows. */
export function PlateCalculator({ outline, onClose }: PlateCalculatorProps): ReactElement {
  const { id, exercise } = outline;
  const { t } = useTranslation();
  const { plateInventories } = useApplication().stores;
  const editor = useWorkoutEditor();
  const save = useSave();
  const unit = useWeightUnit(exercise.id);
  const inventory = useStoreValue('plateInventories')[unit];
  const [set] = useState(() => {
    const sets = findWorkoutExercise(editor.getContent(), id)?.sets ?? [];
    const currentSetId = editor.live?.getCurrentSetId();
    return sets.find(item => item.id === currentSetId) ?? sets.find(item => !item.done);
  });
  const initialText = set?.weightKg
    ? formatWeightInput(set.weightKg, unit)
    : String(inventory.barWeight);
  const { control } = useForm({ mode: 'onChange', defaultValues: { weight: initialText } });
  const target = parseNumberInput(useWatch({ control, name: 'weight' }), getWeightRule(unit));
  const loads = useMemo(() => listBarLoads(inventory), [inventory]);
  const load = findNearestLoad(loads, target.isValid ? target.value : 0);
  const weightKg = toValidKilograms(load.totalWeight, unit);

  function applyWeight(setId: string): void {
    discardDraft(editor, setId, 'weightKg');
    editor.updateContent(content => enterSetValue(content, setId, 'weightKg', weightKg));
    onClose();
  }

  return (
    <ModalScreen
      title={t('runner.plates.title')}
      caption={exercise.name}
      closeLabel={t('common.close')}
      onClose={onClose}
      footer={
        set && (
          <Button
            label={t('runner.plates.use', { weight: formatWeight(weightKg, unit) })}
            disabled={!target.isValid}
            onPress={() => applyWeight(set.id)}
          />
        )
      }
    >
      <BarLoadCard
        load={load}
        inventory={inventory}
        unit={unit}
        isExact={!target.isValid || target.value === load.totalWeight}
      />
      <NumberField
        control={control}
        name="weight"
        label={t('runner.plates.target')}
        unit={unit}
        keypad="decimal"
        validate={text => validateWeightInput(text, unit)}
      />
      <PlateInventoryEditor
        inventory={inventory}
        unit={unit}
        onChange={changed =>
          save(() =>
            plateInventories.updateValue(inventories => ({ ...inventories, [unit]: changed })),
          )
        }
      />
    </ModalScreen>
  );
}
