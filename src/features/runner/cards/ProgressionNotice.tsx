import Repeat from 'lucide-react-native/icons/repeat';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findProgression } from '@/application/exerciseProgression';
import { isDeloadWorkout } from '@/application/programRuns';
import { ExerciseNote } from '@/components/workout-editor/ExerciseNote';
import type { ExerciseOutline } from '@/components/workout-editor/useExerciseOutline';
import { useEditorSelector, useWorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { applyTargets, areTargetsApplied } from '@/domain/progression';
import { isRegularSet } from '@/domain/setTypes';
import { findWorkoutExercise, updateSets } from '@/domain/workoutEditing';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatWeight } from '@/i18n/formatNumbers';
import { Button } from '@/ui/Button';

const ICONS = { addLoad: TrendingUp, addRep: TrendingUp, repeat: Repeat, deload: TrendingDown };

type ProgressionNoticeProps = { outline: ExerciseOutline };

/** Stays after the first set, so that the rows do not move under the thumb. */
export function ProgressionNotice({ outline }: ProgressionNoticeProps): ReactElement | null {
  const { id, exercise, repRange } = outline;
  const { t } = useTranslation();
  const editor = useWorkoutEditor();
  const history = useStoreValue('history');
  const unit = useWeightUnit(exercise.id);
  const { stores } = useApplication();
  const isDeload = useActiveWorkout(workout => isDeloadWorkout(stores, workout));
  const progression = useMemo(
    () => findProgression(history, { exercise, repRange, unit }),
    [history, exercise, repRange, unit],
  );
  const isApplied = useEditorSelector(editor, content =>
    areTargetsApplied(findWorkoutExercise(content, id)?.sets ?? [], progression?.targets ?? []),
  );
  const hasOpenSets = useEditorSelector(editor, content =>
    findWorkoutExercise(content, id)?.sets.some(set => isRegularSet(set) && !set.done),
  );
  if (!progression || !repRange || isDeload) {
    return null;
  }
  const { reason, targets, previous, changeKg } = progression;
  const group = exercise.measurement === 'assisted-reps' ? 'assisted' : 'loaded';
  return (
    <ExerciseNote
      icon={ICONS[reason]}
      text={t(`runner.progression.${group}.${reason}`, {
        ...repRange,
        change: formatWeight(changeKg, unit),
      })}
      action={
        <Button
          label={t(isApplied ? 'runner.progression.revert' : 'runner.progression.apply')}
          aria-label={t(
            isApplied ? 'runner.progression.revertLabel' : 'runner.progression.applyLabel',
          )}
          variant="text"
          size="small"
          disabled={!hasOpenSets}
          onPress={() =>
            editor.updateContent(content =>
              updateSets(content, id, sets => applyTargets(sets, isApplied ? previous : targets)),
            )
          }
        />
      }
    />
  );
}
