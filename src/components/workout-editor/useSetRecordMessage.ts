import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/exercise';
import { findSetRecord } from '@/domain/setRecord';
import { listExerciseSets, type SetEntry } from '@/domain/workout';
import type { WorkoutContent } from '@/domain/workoutEditing';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatQuantity } from '@/i18n/formatNumbers';
import { toRecordQuantity } from '@/i18n/formatTraining';
import { useEditorSelector, useWorkoutEditor } from './workoutEditor';

/** Returns the announcement of the last record among the selected sets of a workout in progress. */
export function useSetRecordMessage(
  exercise: Exercise,
  selectSets: (content: WorkoutContent) => readonly SetEntry[],
): string | undefined {
  const { t } = useTranslation();
  const editor = useWorkoutEditor();
  const unit = useWeightUnit(exercise.id);
  const records = useStoreValue('history').findExerciseSummary(exercise.id)?.records;
  const record = useEditorSelector(editor, content => {
    if (!editor.live || !records) {
      return undefined;
    }
    const sets = listExerciseSets(content, exercise.id);
    return selectSets(content)
      .flatMap(set => findSetRecord(set, sets, exercise.measurement, records) ?? [])
      .at(-1);
  });
  return (
    record &&
    t(`workoutEditor.newRecord.${record.kind}`, {
      value: formatQuantity(toRecordQuantity(record.kind, record.value, unit)),
    })
  );
}
