import type { Application } from '@/application/application';
import { updateExercisePreference } from '@/application/exercisePreferences';
import { startWorkout } from '@/application/workoutLifecycle';
import { completeSet } from '@/domain/activeWorkout';
import { HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { listSets } from '@/domain/workout';
import { updateSet } from '@/domain/workoutEditing';
import { planExercise, type PlannedExercise } from '@/domain/workoutPlan';
import type { Scenario } from './scenario';

const MINUTES_PER_SET = 4;
const UPPER_EXERCISE_IDS = [
  'barbell-bench-press',
  'pull-up',
  'dumbbell-incline-bench-press',
  'dumbbell-curl',
];

function planExercises({ stores }: Application, exerciseIds: string[]): PlannedExercise[] {
  return exerciseIds.map(id => planExercise(stores.catalog.getValue().getExercise(id), 4));
}

/** Starts an upper-body workout whose second set was completed `idleMs` ago. */
function startWithTwoSets(application: Application, idleMs: number): void {
  const setMs = MINUTES_PER_SET * MINUTE_MS;
  const startedAt = application.services.clock.getTime() - idleMs - 2 * setMs;
  const services = { ...application.services, clock: { getTime: () => startedAt } };
  const exercises = planExercises(application, UPPER_EXERCISE_IDS);
  const workout = startWorkout(
    { ...application, services },
    { name: 'Upper B', source: 'routine', exercises },
  );
  listSets(workout)
    .slice(0, 2)
    .forEach((set, index) =>
      application.stores.activeWorkout.updateWorkout(current =>
        completeSet(current, set.id, startedAt + (index + 1) * setMs),
      ),
    );
}

export const startUpperWorkout: Scenario = application =>
  startWithTwoSets(application, MINUTE_MS / 2);

export const startIdleWorkout: Scenario = application =>
  startWithTwoSets(application, 35 * HOUR_MS);

export const startEmptyWorkout: Scenario = application => {
  startWorkout(application, { name: 'Workout', source: 'free', exercises: [] });
};

/** Every set is done, with more weight and reps than any in the demo history. */
export const startRecordWorkout: Scenario = application => {
  const exerciseIds = [
    ...UPPER_EXERCISE_IDS,
    'barbell-back-squat',
    'barbell-behind-back-wrist-curl',
    'barbell-overhead-press',
    'machine-leg-press',
  ];
  const exercises = planExercises(application, exerciseIds);
  const workout = startWorkout(application, { name: 'Test day', source: 'free', exercises });
  for (const { id, weightKg } of listSets(workout)) {
    application.stores.activeWorkout.updateWorkout(current =>
      completeSet(
        { ...current, ...updateSet(current, id, { weightKg: weightKg + 20, reps: 12 }) },
        id,
        workout.startedAt,
      ),
    );
  }
};

/** Long names, a superset, a pinned note and every kind of measurement. */
export const startLongWorkout: Scenario = application => {
  const superset = planExercises(application, [
    'barbell-behind-back-wrist-curl',
    'assisted-pull-up',
  ]);
  updateExercisePreference(application, 'barbell-behind-back-wrist-curl', {
    pinnedNote: 'Rack pins at hole 7, thumbs over the bar, and pause for a second at the top',
    unit: 'lb',
  });
  startWorkout(application, {
    name: 'Saturday morning grip, back and everything else',
    source: 'free',
    exercises: [
      ...superset.map(planned => ({ ...planned, setCount: 2, supersetId: 'grip' })),
      ...planExercises(application, ['plank', 'barbell-back-squat', ...UPPER_EXERCISE_IDS]),
    ],
  });
};
