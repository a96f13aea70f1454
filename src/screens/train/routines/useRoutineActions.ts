import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { useUndoToast } from '@/components/useUndoToast';
import { insertAt, removeById, upsertById } from '@/domain/collections';
import type { Routine, RoutineDraft } from '@/domain/workoutPlan';
import { useApplication } from '@/hooks/useApplication';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';

/** Saving and deleting return whether the change was stored. */
type RoutineActions = {
  saveRoutine: (routine: Routine) => boolean;
  deleteRoutine: (routine: Routine) => boolean;
  startRoutine: (routine: RoutineDraft) => void;
};

export function useRoutineActions(): RoutineActions {
  const { t } = useTranslation();
  const { routines } = useApplication().stores;
  const { launchWorkout } = useWorkoutLauncher();
  const showUndoToast = useUndoToast();
  const save = useSave();

  return {
    saveRoutine: routine => save(() => routines.updateValue(list => upsertById(list, routine))),
    deleteRoutine: routine =>
      save(() => {
        const index = routines.getValue().findIndex(({ id }) => id === routine.id);
        routines.updateValue(list => removeById(list, routine.id));
        showUndoToast(t('train.routine.deleted', { name: routine.name }), () =>
          routines.updateValue(list => insertAt(list, index, routine)),
        );
      }),
    startRoutine: ({ name, exercises }) => launchWorkout({ name, source: 'routine', exercises }),
  };
}
