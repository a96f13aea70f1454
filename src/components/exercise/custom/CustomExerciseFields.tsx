import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MUSCLES } from '@/content/muscles';
import { toggleItem } from '@/domain/collections';
import type { CustomExerciseDraft } from '@/domain/customExercise';
import { EQUIPMENT, EXERCISE_TYPES, MEASUREMENTS } from '@/domain/exercise';
import { INJURY_AREAS } from '@/domain/injury';
import { MUSCLE_IDS, type MuscleId } from '@/domain/muscle';
import { ChipGroup } from '@/ui/ChipGroup';
import { TextField } from '@/ui/inputs/TextField';
import { Text } from '@/ui/Text';

type CustomExerciseFieldsProps = {
  control: Control<CustomExerciseDraft>;
  nameError: string | undefined;
  hasHistory: boolean;
};

const MAX_EXERCISE_NAME_LENGTH = 80;
const MAX_STEPS_LENGTH = 2000;

const getMuscleName = (muscleId: MuscleId) => MUSCLES[muscleId].name;

export function CustomExerciseFields({
  control,
  nameError,
  hasHistory,
}: CustomExerciseFieldsProps): ReactElement {
  const { t } = useTranslation();
  const name = useController({ control, name: 'name' }).field;
  const primary = useController({ control, name: 'primaryMuscleIds' }).field;
  const secondary = useController({ control, name: 'secondaryMuscleIds' }).field;
  const equipment = useController({ control, name: 'equipment' }).field;
  const type = useController({ control, name: 'type' }).field;
  const measurement = useController({ control, name: 'measurement' });
  const injuryTags = useController({ control, name: 'injuryTags' }).field;
  const steps = useController({ control, name: 'stepsText' }).field;

  return (
    <>
      <TextField
        label={t('customExercise.name')}
        maxLength={MAX_EXERCISE_NAME_LENGTH}
        returnKeyType="done"
        value={name.value}
        error={nameError}
        onChangeText={name.onChange}
      />
      <ChipGroup
        role="checkbox"
        title={t('customExercise.primaryMuscles')}
        options={MUSCLE_IDS}
        formatOption={getMuscleName}
        selectedValues={primary.value}
        onPress={muscleId => primary.onChange(toggleItem(primary.value, muscleId))}
      />
      <ChipGroup
        role="checkbox"
        title={t('customExercise.equipment')}
        options={EQUIPMENT}
        formatOption={item => t(`terms.equipment.${item}`)}
        selectedValues={equipment.value}
        onPress={item => equipment.onChange(toggleItem(equipment.value, item))}
      />
      <ChipGroup
        role="radio"
        title={t('customExercise.measurement')}
        options={MEASUREMENTS}
        formatOption={value => t(`customExercise.measurements.${value}`)}
        selectedValues={[measurement.field.value]}
        onPress={measurement.field.onChange}
      />
      {hasHistory && measurement.fieldState.isDirty && (
        <Text variant="caption" color="textSecondary">
          {t('customExercise.measurementNote')}
        </Text>
      )}
      <ChipGroup
        role="radio"
        title={t('customExercise.type')}
        options={EXERCISE_TYPES}
        formatOption={value => t(`terms.exerciseType.${value}`)}
        selectedValues={[type.value]}
        onPress={type.onChange}
      />
      <ChipGroup
        role="checkbox"
        title={t('customExercise.secondaryMuscles')}
        caption={t('customExercise.optional')}
        options={MUSCLE_IDS.filter(muscleId => !primary.value.includes(muscleId))}
        formatOption={getMuscleName}
        formatAccessibleName={id =>
          t('customExercise.secondaryMuscle', { name: getMuscleName(id) })
        }
        selectedValues={secondary.value}
        onPress={muscleId => secondary.onChange(toggleItem(secondary.value, muscleId))}
      />
      <ChipGroup
        role="checkbox"
        title={t('customExercise.injuryTags')}
        caption={t('customExercise.optional')}
        options={INJURY_AREAS}
        formatOption={area => t(`terms.injuryArea.${area}`)}
        formatAccessibleName={area =>
          t('customExercise.injuryTag', { area: t(`terms.injuryArea.${area}`) })
        }
        selectedValues={injuryTags.value}
        onPress={area => injuryTags.onChange(toggleItem(injuryTags.value, area))}
      />
      <TextField
        multiline
        label={t('customExercise.steps')}
        placeholder={t('customExercise.stepsPlaceholder')}
        maxLength={MAX_STEPS_LENGTH}
        value={steps.value}
        onChangeText={steps.onChange}
      />
    </>
  );
}
