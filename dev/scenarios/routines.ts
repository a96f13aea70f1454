import { planExercise, type PlannedExercise } from '@/domain/workoutPlan';
import type { Scenario } from './scenario';

const ROUTINES: Record<string, readonly string[]> = {
  'Hotel room push': ['push-up', 'pike-push-up', 'bench-dip', 'plank'],
  'Back and arms': [
    'pull-up',
    'barbell-row',
    'cable-face-pull',
    'ez-bar-curl',
    'cable-rope-pushdown',
  ],
  'Saturday legs when the squat rack is free for once': [
    'barbell-back-squat',
    'dumbbell-single-leg-romanian-deadlift',
    'machine-leg-extension',
    'machine-seated-leg-curl',
  ],
};

/** Adds three routines. The last two exercises of each are a superset. */
export const addRoutines: Scenario = ({ services, stores }) => {
  const { getExercise } = stores.catalog.getValue();
  const routines = Object.entries(ROUTINES).map(([name, exerciseIds]) => {
    const supersetId = services.createId();
    const exercises = exerciseIds.map((exerciseId, index): PlannedExercise => ({
      ...planExercise(getExercise(exerciseId)),
      supersetId: index >= exerciseIds.length - 2 ? supersetId : null,
    }));
    return { id: services.createId(), name, exercises };
  });
  stores.routines.updateValue(() => routines);
};
