import type { Application } from '@/application/application';
import { createPastWorkout, saveEditedWorkout } from '@/application/finishedWorkoutEditing';
import { addCalendarDays, MINUTE_MS } from '@/domain/calendar';
import type { SetEntry } from '@/domain/workout';
import { createSet } from '@/domain/workoutPlan';
import { getToday } from '@/services/clock';
import type { Scenario } from './scenario';

type ExerciseSpec = {
  exerciseId: string;
  sets: Partial<SetEntry>[];
  note?: string;
  supersetId?: string;
};
type WorkoutSpec = {
  name: string;
  note?: string;
  daysAgo: number;
  minutes: number;
  exercises: ExerciseSpec[];
};

const INTERVAL = { reps: 0, durationSec: 40 };

const WORKOUTS: WorkoutSpec[] = [
  {
    name: 'Saturday heavy full body session with the whole powerlifting club',
    note: 'Slept well. Bar speed was good until the last squat, so add 2.5 kg next time.',
    daysAgo: 0,
    minutes: 154,
    exercises: [
      {
        exerciseId: 'barbell-bench-press',
        note: 'Pause the first rep',
        sets: [
          { kind: 'warmup', weightKg: 60 },
          { weightKg: 102.5, reps: 5, rpe: 8.5 },
          { weightKg: 82.25, reps: 12, technique: 'drop', rpe: 10, note: 'Needed a spotter' },
        ],
      },
      { exerciseId: 'machine-leg-press', sets: [{ weightKg: 1000, reps: 100 }] },
      { exerciseId: 'pull-up', supersetId: 'superset', sets: [{ weightKg: 10 }, { reps: 12 }] },
      { exerciseId: 'plank', supersetId: 'superset', sets: [{ reps: 1, durationSec: 95 }] },
    ],
  },
  {
    name: 'Lunch circuit',
    daysAgo: 2,
    minutes: 4,
    exercises: ['push-up', 'burpee'].map(exerciseId => ({
      exerciseId,
      sets: [INTERVAL, INTERVAL],
    })),
  },
  {
    name: 'Imported legs',
    daysAgo: 7,
    minutes: 0,
    exercises: [{ exerciseId: 'barbell-back-squat', sets: [{ weightKg: 100 }, { weightKg: 100 }] }],
  },
];

function saveWorkoutSpec(application: Application, spec: WorkoutSpec): void {
  const { clock, createId } = application.services;
  const { name, note = '', daysAgo, minutes } = spec;
  const date = addCalendarDays(getToday(clock), -daysAgo);
  const workout = createPastWorkout(application, name, date);
  const exercises = spec.exercises.map(({ exerciseId, sets, ...fields }) => ({
    id: createId(),
    exerciseId,
    note: '',
    restSec: 120,
    supersetId: null,
    repRange: null,
    ...fields,
    sets: sets.map(set => ({
      ...createSet(createId(), { kind: 'working', weightKg: 0, reps: 8, durationSec: null }),
      ...set,
    })),
  }));
  const schedule = { ...workout, startedAt: workout.endedAt - minutes * MINUTE_MS };
  saveEditedWorkout(application, workout, { name, note, schedule, exercises });
}

/** Workouts with long text and extreme numbers, with HIIT intervals, and with no duration. */
export const addUnusualWorkouts: Scenario = application =>
  WORKOUTS.forEach(spec => saveWorkoutSpec(application, spec));
