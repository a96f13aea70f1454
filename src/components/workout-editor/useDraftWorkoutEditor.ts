import { useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { createWorkoutExercise } from '@/application/workoutLifecycle';
import { getWorkoutReference, type FinishedWorkout } from '@/domain/workout';
import { reassignSets, updateExercise, type WorkoutContent } from '@/domain/workoutEditing';
import { useApplication } from '@/hooks/useApplication';
import { useSetDraftsForm } from './setDrafts';
import type { WorkoutEditor } from './workoutEditor';

/**
 * Edits the exercises of `workout` in memory, with no ticks and no timer. To save, pass
 * `editor.getContent().exercises` through `completeAllSets`.
 */
export function useDraftWorkoutEditor(workout: FinishedWorkout): WorkoutEditor {
  const application = useApplication();
  const form = useSetDraftsForm();
  const [editor] = useState((): WorkoutEditor => {
    const before = getWorkoutReference(workout);
    const store = createStore<WorkoutContent>(() => ({
      exercises: workout.exercises,
      editedSetIds: [],
    }));
    return {
      getContent: store.getState,
      subscribe: store.subscribe,
      updateContent: store.setState,
      createExercise: planned => createWorkoutExercise(application, planned, before),
      swapExercise: ({ id }, exercise) =>
        store.setState(content =>
          updateExercise(content, id, item => reassignSets(item, exercise)),
        ),
      form,
      before,
    };
  });
  return editor;
}
