import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { listSets, type SetEntry } from '@/domain/workout';
import type { SetField, WorkoutContent } from '@/domain/workoutEditing';
import { useEditorSelector, type SetDrafts, type WorkoutEditor } from './workoutEditor';

const SET_FIELDS: readonly SetField[] = ['weightKg', 'reps', 'durationSec'];

export function useSetDraftsForm(): UseFormReturn<SetDrafts> {
  return useForm<SetDrafts>({ mode: 'onChange' });
}

export function getFieldName(setId: string, field: SetField): string {
  return `${setId}:${field}`;
}

/** Makes a field show its stored value again. */
export function discardDraft({ form }: WorkoutEditor, setId: string, field: SetField): void {
  const name = getFieldName(setId, field);
  form.setValue(name, null);
  form.clearErrors(name);
}

/** True while a field of the selected sets, by default all of them, holds invalid text. */
export function useHasInvalidInput(
  editor: WorkoutEditor,
  selectSets: (content: WorkoutContent) => readonly SetEntry[] = listSets,
): boolean {
  const fieldNames = useEditorSelector(editor, content =>
    selectSets(content).flatMap(set => SET_FIELDS.map(field => getFieldName(set.id, field))),
  );
  const { errors } = useFormState({ control: editor.form.control });
  return fieldNames.some(name => errors[name]);
}
