import { createContext, useContext, useSyncExternalStore } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useShallow } from 'zustand/react/shallow';
import type { Exercise } from '@/domain/exercise';
import type { WorkoutExercise, WorkoutReference } from '@/domain/workout';
import type { ContentEdit, WorkoutContent } from '@/domain/workoutEditing';
import type { PlannedExercise } from '@/domain/workoutPlan';

/** Raw text by field name. Null while a field shows its stored value. */
export type SetDrafts = Record<string, string | null>;

/** What the exercise cards read and edit. Its identity is stable: select from it to render. */
export type WorkoutEditor = {
  getContent: () => WorkoutContent;
  subscribe: (listener: () => void) => () => void;
  updateContent: (edit: ContentEdit) => void;
  createExercise: (planned: PlannedExercise) => WorkoutExercise;
  swapExercise: (workoutExercise: WorkoutExercise, exercise: Exercise) => void;
  /** Outlives the rows, so that a collapsed card keeps its invalid text. */
  form: UseFormReturn<SetDrafts>;
  /** Previous performances are those before this workout. Undefined takes the newest. */
  before?: WorkoutReference;
  /** Only for a workout in progress, whose rows have ticks. */
  live?: { getCurrentSetId: () => string | undefined; toggleSet: (setId: string) => void };
};

export const WorkoutEditorContext = createContext<WorkoutEditor | undefined>(undefined);

export function useWorkoutEditor(): WorkoutEditor {
  const editor = useContext(WorkoutEditorContext);
  if (!editor) {
    throw new Error('useWorkoutEditor must be called inside a WorkoutEditorContext');
  }
  return editor;
}

/** Renders again only when the result of `select` changes by shallow comparison. */
export function useEditorSelector<Selection>(
  editor: WorkoutEditor,
  select: (content: WorkoutContent) => Selection,
): Selection {
  const selectStable = useShallow(select);
  return useSyncExternalStore(editor.subscribe, () => selectStable(editor.getContent()));
}
