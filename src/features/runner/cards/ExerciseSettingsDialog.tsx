import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setExerciseRest, updateExercisePreference } from '@/application/exercisePreferences';
import { useSave } from '@/components/useSave';
import { discardDraft } from '@/components/workout-editor/setDrafts';
import type { ExerciseOutline } from '@/components/workout-editor/useExerciseOutline';
import { useWorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { getExercisePreference, type ExercisePreference } from '@/domain/exercisePreference';
import { LIMITS } from '@/domain/limits';
import { clamp } from '@/domain/numberRange';
import { WEIGHT_UNITS, type WeightUnit } from '@/domain/units';
import { listExerciseSets } from '@/domain/workout';
import { REST_STEP_SEC } from '@/features/runner/timers/restStep';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatClock } from '@/i18n/formatDates';
import { Stepper } from '@/ui/inputs/Stepper';
import { TextField } from '@/ui/inputs/TextField';
import { ListRow } from '@/ui/ListRow';
import { Dialog } from '@/ui/overlays/Dialog';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';
import { spacing } from '@/ui/theme/tokens';

type ExerciseSettingsDialogProps = { outline: ExerciseOutline; onClose: () => void };

/** Visible while mounted. Each change is stored at once, for every later workout too. */
export function ExerciseSettingsDialog({
  outline: { exercise, restSec },
  onClose,
}: ExerciseSettingsDialogProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const editor = useWorkoutEditor();
  const save = useSave();
  const preference = getExercisePreference(useStoreValue('exercisePreferences'), exercise.id);
  const defaultUnit = useWeightUnit();

  const savePreference = (changes: Partial<ExercisePreference>) =>
    save(() => updateExercisePreference(application, exercise.id, changes));
  const stepRest = (offsetSec: number) =>
    save(() =>
      setExerciseRest(application, exercise.id, clamp(restSec + offsetSec, LIMITS.restSec)),
    );

  function changeUnit(unit: WeightUnit): void {
    if (savePreference({ unit: unit === defaultUnit ? null : unit })) {
      // Text that was typed in the other unit would change its meaning.
      listExerciseSets(editor.getContent(), exercise.id).forEach(set =>
        discardDraft(editor, set.id, 'weightKg'),
      );
    }
  }

  return (
    <Dialog
      visible
      title={exercise.name}
      message={t('runner.settings.message')}
      onClose={onClose}
      buttons={[{ label: t('common.done'), onPress: onClose }]}
    >
      <View style={styles.rows}>
        <ListRow
          title={t('runner.timer.rest')}
          action={
            <Stepper
              value={restSec > 0 ? formatClock(restSec) : t('runner.settings.noRest')}
              decrementLabel={t('runner.settings.shortenRest')}
              incrementLabel={t('runner.settings.extendRest')}
              canDecrement={restSec > LIMITS.restSec.min}
              canIncrement={restSec < LIMITS.restSec.max}
              onDecrement={() => stepRest(-REST_STEP_SEC)}
              onIncrement={() => stepRest(REST_STEP_SEC)}
              style={styles.control}
            />
          }
        />
        <ListRow
          title={t('runner.settings.unit')}
          action={
            <SegmentedControl
              label={t('runner.settings.unit')}
              variant="inverse"
              options={WEIGHT_UNITS.map(unit => ({ value: unit, label: unit }))}
              value={preference.unit ?? defaultUnit}
              onChange={changeUnit}
              style={styles.control}
            />
          }
        />
        <SwitchRow
          title={t('runner.settings.neverSuggest')}
          subtitle={t('runner.settings.neverSuggestHint')}
          value={preference.isExcludedFromBuilder}
          onChange={isExcludedFromBuilder => savePreference({ isExcludedFromBuilder })}
        />
      </View>
      <TextField
        label={t('runner.settings.pinnedNote')}
        placeholder={t('runner.settings.pinnedNotePlaceholder')}
        defaultValue={preference.pinnedNote}
        onChangeText={text => savePreference({ pinnedNote: text.trim() })}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
  control: { width: 148 },
});
