import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Application } from '@/application/application';
import { logSet, swapActiveExercise, unlogSet } from '@/application/setLogging';
import { createActiveExercise } from '@/application/workoutLifecycle';
import { getFieldName, useSetDraftsForm } from '@/components/workout-editor/setDrafts';
import type { WorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { applyContentEdit } from '@/domain/activeWorkout';
import { findCurrentSet } from '@/domain/setSequence';
import { findSet, isWeightMissing, type WorkoutContent } from '@/domain/workoutEditing';
import { useApplication } from '@/hooks/useApplication';

/** The content while the Runner slides away after Finish or Discard. */
const EMPTY_CONTENT: WorkoutContent = { exercises: [], editedSetIds: [] };

function createRunnerEditor(application: Application, form: WorkoutEditor['form']): WorkoutEditor {
  const { activeWorkout, catalog, history } = application.stores;
  const getContent = () => activeWorkout.getValue().workout ?? EMPTY_CONTENT;

  function getCurrentSetId(): string | undefined {
    const { workout } = activeWorkout.getValue();
    return workout ? findCurrentSet(workout)?.set.id : undefined;
  }

  function toggleSet(setId: string): void {
    const location = findSet(getContent(), setId);
    if (!location) {
      return;
    }
    const exercise = catalog.getValue().getExercise(location.workoutExercise.exerciseId);
    const previousSets = history.getValue().listPreviousSets(exercise.id);
    if (location.set.done) {
      unlogSet(application, setId);
    } else if (isWeightMissing(getContent(), location, exercise, previousSets)) {
      form.setFocus(getFieldName(setId, 'weightKg'));
    } else {
      Keyboard.dismiss();
      logSet(application, setId);
    }
  }

  return {
    getContent,
    subscribe: activeWorkout.state.subscribe,
    updateContent: edit => activeWorkout.updateWorkout(workout => applyContentEdit(workout, edit)),
    createExercise: planned => createActiveExercise(application, planned),
    swapExercise: (workoutExercise, exercise) =>
      swapActiveExercise(application, workoutExercise, exercise),
    form,
    live: { getCurrentSetId, toggleSet },
  };
}

/** Edits the workout in progress, which is autosaved after each edit. */
export function useRunnerEditor(): WorkoutEditor {
  const application = useApplication();
  const form = useSetDraftsForm();
  const [editor] = useState(() => createRunnerEditor(application, form));
  return editor;
}
