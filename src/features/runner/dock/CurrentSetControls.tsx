import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasInvalidInput } from '@/components/workout-editor/setDrafts';
import { usePreviousSets } from '@/components/workout-editor/usePreviousSets';
import { useEditorSelector, useWorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { startHold } from '@/domain/activeWorkout';
import { findSetByNumber, getSetNumber } from '@/domain/setTypes';
import { getWeightStep, stepWeight } from '@/domain/weightSteps';
import { isWeightMissing, type SetLocation } from '@/domain/workoutEditing';
import { formatSetPosition } from '@/features/runner/formatRunner';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatWeightInput } from '@/i18n/formatNumbers';
import { formatSet } from '@/i18n/formatTraining';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { size, spacing } from '@/ui/theme/tokens';
import { SetStepper } from './SetStepper';

const DURATION_STEP_SEC = 5;

type CurrentSetControlsProps = { location: SetLocation };

export function CurrentSetControls({ location }: CurrentSetControlsProps): ReactElement {
  const { workoutExercise, set } = location;
  const { t } = useTranslation();
  const { services, stores } = useApplication();
  const editor = useWorkoutEditor();
  const exercise = useStoreValue('catalog').getExercise(workoutExercise.exerciseId);
  const unit = useWeightUnit(exercise.id);
  const previousSets = usePreviousSets(exercise.id);
  const isInvalid = useHasInvalidInput(editor, () => [set]);
  const needsWeight = useEditorSelector(editor, content =>
    isWeightMissing(content, location, exercise, previousSets),
  );
  const previousSet = findSetByNumber(previousSets, getSetNumber(workoutExercise.sets, set));
  const previousHint =
    previousSet &&
    t('runner.dock.previous', {
      set: formatSet(previousSet, exercise.measurement, unit, 'compact'),
    });
  const isTimed = set.durationSec !== null;

  function startCountdown(): void {
    services.haptics.play('selection');
    stores.activeWorkout.updateWorkout(workout =>
      startHold(workout, set.id, services.clock.getTime()),
    );
  }

  return (
    <Stack gap="sm">
      <Row gap="none" style={styles.captions}>
        <Text variant="label" color="textSecondary" uppercase numberOfLines={1}>
          {exercise.name}
        </Text>
        <Text variant="label" color="textSecondary" uppercase style={styles.position}>
          {` · ${formatSetPosition(location)}`}
        </Text>
        <Text
          variant="label"
          color={needsWeight ? 'accentText' : 'textSecondary'}
          uppercase
          numberOfLines={1}
          style={styles.hint}
        >
          {needsWeight ? t('runner.dock.enterWeight') : previousHint}
        </Text>
      </Row>
      <Row style={styles.controls}>
        <SetStepper
          set={set}
          field="weightKg"
          text={needsWeight ? '–' : formatWeightInput(set.weightKg, unit)}
          unit={t(`workoutEditor.column.weight.${exercise.measurement}`, { unit })}
          getNextValue={(weightKg, direction) =>
            stepWeight(weightKg, direction, getWeightStep(exercise, unit), unit)
          }
        />
        <SetStepper
          set={set}
          field={isTimed ? 'durationSec' : 'reps'}
          text={String(set.durationSec ?? set.reps)}
          unit={isTimed ? t('common.secondUnit') : t('common.repUnit', { count: set.reps })}
          getNextValue={(value, direction) => value + direction * (isTimed ? DURATION_STEP_SEC : 1)}
        />
        <IconButton
          icon={isTimed ? Play : Check}
          iconFilled={isTimed}
          label={t(isTimed ? 'runner.dock.startHold' : 'runner.dock.logSet')}
          variant="primary"
          size={size.buttonLarge}
          disabled={isInvalid}
          onPress={isTimed ? startCountdown : () => editor.live?.toggleSet(set.id)}
          style={styles.mainAction}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  captions: { paddingHorizontal: spacing.xs },
  position: { flexGrow: 1, flexShrink: 0, paddingRight: spacing.sm },
  hint: { flexShrink: 0, maxWidth: '50%' },
  controls: { gap: 6 },
  mainAction: { flex: 4, minWidth: size.buttonLarge },
});
