import { set as setDateParts } from 'date-fns/set';
import type { Application } from '@/application/application';
import { addCalendarDays, MINUTE_MS, parseLocalDate, type LocalDate } from '@/domain/calendar';
import { createRandomSource, type RandomSource } from '@/domain/random';
import type { FinishedWorkout, WorkoutExercise } from '@/domain/workout';
import { createSet, getDefaultRestSec, planExercise, type SetValues } from '@/domain/workoutPlan';
import { getToday } from '@/services/clock';
import type { Scenario } from './scenario';

type DemoLift = [exerciseId: string, setCount: number, finalWeightKg: number, reps: number];
type DemoDay = { name: string; daysAgo: number; lifts: DemoLift[] };

const WEEK_COUNT = 26;
const MINUTES_PER_SET = 3;

/** An upper/lower split. `daysAgo` is the day's offset in the latest week. */
const DEMO_DAYS: DemoDay[] = [
  {
    name: 'Upper A',
    daysAgo: 4,
    lifts: [
      ['barbell-overhead-press', 4, 47.5, 6],
      ['barbell-row', 4, 80, 8],
      ['dumbbell-incline-bench-press', 4, 32.5, 9],
      ['cable-lat-pulldown', 3, 70, 10],
      ['dumbbell-curl', 3, 15, 11],
    ],
  },
  {
    name: 'Lower A',
    daysAgo: 3,
    lifts: [
      ['barbell-deadlift', 3, 160, 4],
      ['machine-leg-press', 4, 200, 10],
      ['machine-lying-leg-curl', 3, 50, 11],
      ['machine-standing-calf-raise', 4, 80, 12],
      ['cable-crunch', 3, 45, 12],
    ],
  },
  {
    name: 'Upper B',
    daysAgo: 6,
    lifts: [
      ['barbell-bench-press', 4, 97.5, 5],
      ['pull-up', 4, 0, 9],
      ['dumbbell-lateral-raise', 3, 12.5, 13],
      ['cable-face-pull', 3, 25, 14],
      ['cable-triceps-pushdown', 3, 32.5, 11],
    ],
  },
  {
    name: 'Lower B',
    daysAgo: 1,
    lifts: [
      ['barbell-back-squat', 4, 130, 5],
      ['barbell-romanian-deadlift', 2, 105, 8],
      ['dumbbell-bulgarian-split-squat', 2, 20, 10],
      ['machine-leg-extension', 4, 65, 12],
      ['plank', 3, 0, 1],
    ],
  },
];

type DemoContext = { application: Application; random: RandomSource; progress: number };

function roundToPlates(weightKg: number): number {
  return Math.round(weightKg / 2.5) * 2.5;
}

function createDemoExercise(lift: DemoLift, context: DemoContext): WorkoutExercise {
  const [exerciseId, setCount, finalWeightKg, reps] = lift;
  const { application, random, progress } = context;
  const { createId } = application.services;
  const exercise = application.stores.catalog.getValue().getExercise(exerciseId);
  const weightKg = roundToPlates(finalWeightKg * (0.8 + 0.2 * progress));
  const isTimed = exercise.measurement === 'duration';

  const workingValues = Array.from({ length: setCount }, (_, index): SetValues => ({
    kind: 'working',
    weightKg,
    reps: isTimed ? 1 : reps + Math.round(random() - index / setCount),
    durationSec: isTimed ? 5 * Math.round(8 + 6 * progress) : null,
  }));
  const warmUpValues: SetValues[] = exercise.equipment.includes('barbell')
    ? [{ kind: 'warmup', weightKg: roundToPlates(0.6 * weightKg), reps: 8, durationSec: null }]
    : [];
  return {
    id: createId(),
    exerciseId,
    note: '',
    restSec: getDefaultRestSec(exercise),
    supersetId: null,
    repRange: planExercise(exercise).repRange,
    sets: [...warmUpValues, ...workingValues].map(values => createSet(createId(), values)),
  };
}

function createDemoWorkout(day: DemoDay, date: LocalDate, context: DemoContext): FinishedWorkout {
  const minutes = 5 * Math.floor(context.random() * 12);
  const startedAt = setDateParts(parseLocalDate(date), { hours: 18, minutes }).getTime();
  let time = startedAt;
  const exercises = day.lifts
    .map(lift => createDemoExercise(lift, context))
    .map(exercise => ({
      ...exercise,
      sets: exercise.sets.map(set => {
        time += Math.round((MINUTES_PER_SET - 0.5 + context.random()) * MINUTE_MS);
        return { ...set, done: true, completedAt: time };
      }),
    }));
  return {
    id: context.application.services.createId(),
    name: day.name,
    note: '',
    source: 'free',
    status: 'finished',
    startedAt,
    endedAt: time,
    localDate: date,
    programRunId: null,
    programPosition: null,
    exercises,
  };
}

/** Half a year of training that ended yesterday. */
export const addDemoHistory: Scenario = application => {
  const today = getToday(application.services.clock);
  const random = createRandomSource(1);
  const workouts = Array.from({ length: WEEK_COUNT }, (_, weeksAgo) =>
    DEMO_DAYS.map(day =>
      createDemoWorkout(day, addCalendarDays(today, -7 * weeksAgo - day.daysAgo), {
        application,
        random,
        progress: 1 - weeksAgo / WEEK_COUNT,
      }),
    ),
  );
  application.stores.history.getValue().saveWorkouts(workouts.flat());
};
