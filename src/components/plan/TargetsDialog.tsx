import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RangeFields } from '@/components/RangeFields';
import type { Exercise } from '@/domain/exercise';
import { LIMITS } from '@/domain/limits';
import { readNumberInput } from '@/domain/numberInput';
import { planExercise, type PlannedExercise } from '@/domain/workoutPlan';
import { validateNumberInput } from '@/i18n/validateNumberInput';
import { NumberField } from '@/ui/inputs/NumberField';
import { Dialog } from '@/ui/overlays/Dialog';
import { SwitchRow } from '@/ui/SwitchRow';
import { spacing } from '@/ui/theme/tokens';

const TARGET_REPS_RULE = { ...LIMITS.reps, min: 1 };

export type Targets = Pick<PlannedExercise, 'setCount' | 'repRange'>;

type TargetsDialogProps = {
  exercise: Exercise;
  targets: Targets;
  /** Undefined for the last exercise of the plan. */
  nextExercise: Exercise | undefined;
  isLinkedToNext: boolean;
  onSave: (targets: Targets, isLinkedToNext: boolean) => void;
  onClose: () => void;
};

/** Visible while it is mounted. */
export function TargetsDialog({
  exercise,
  targets,
  nextExercise,
  isLinkedToNext,
  onSave,
  onClose,
}: TargetsDialogProps): ReactElement {
  const { t } = useTranslation();
  const repRange = targets.repRange ?? planExercise(exercise).repRange;
  const [isLinked, setIsLinked] = useState(isLinkedToNext);
  const form = useForm({
    mode: 'onChange',
    defaultValues: {
      setCount: String(targets.setCount),
      minReps: String(repRange?.min ?? ''),
      maxReps: String(repRange?.max ?? ''),
    },
  });
  const { control, formState, getValues, handleSubmit } = form;

  function saveTargets() {
    const { setCount, minReps, maxReps } = getValues();
    const newRepRange = repRange && {
      min: readNumberInput(minReps, TARGET_REPS_RULE),
      max: readNumberInput(maxReps, TARGET_REPS_RULE),
    };
    onSave(
      { setCount: readNumberInput(setCount, LIMITS.setCount), repRange: newRepRange },
      isLinked,
    );
    onClose();
  }

  return (
    <Dialog
      visible
      title={exercise.name}
      onClose={onClose}
      buttons={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: t('common.done'),
          disabled: Object.keys(formState.errors).length > 0,
          onPress: () => void handleSubmit(saveTargets)(),
        },
      ]}
    >
      <NumberField
        control={control}
        name="setCount"
        label={t('train.plan.sets')}
        keypad="integer"
        validate={text => validateNumberInput(text, LIMITS.setCount)}
      />
      {repRange && (
        <RangeFields
          form={form}
          min={{ name: 'minReps', label: t('train.plan.minReps') }}
          max={{ name: 'maxReps', label: t('train.plan.maxReps') }}
          rule={TARGET_REPS_RULE}
        />
      )}
      {nextExercise && (
        <View style={styles.switchRow}>
          <SwitchRow
            title={t('train.plan.linkToNext')}
            subtitle={nextExercise.name}
            value={isLinked}
            onChange={setIsLinked}
          />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -spacing.lg },
});
