import { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import {
  SET_KINDS,
  SET_TECHNIQUES,
  WORKOUT_SOURCES,
  type ActiveWorkout,
  type FinishedWorkout,
} from '@/domain/workout';
import {
  createNumberSchema,
  idSchema,
  localDateSchema,
  programPositionSchema,
  repRangeSchema,
  timestampSchema,
} from './primitives';

const setEntrySchema = z.object({
  id: idSchema,
  weightKg: createNumberSchema(LIMITS.weightKg),
  reps: createNumberSchema(LIMITS.reps),
  durationSec: createNumberSchema(LIMITS.durationSec).nullable(),
  kind: z.enum(SET_KINDS),
  technique: z.enum(SET_TECHNIQUES).nullable(),
  rpe: createNumberSchema(LIMITS.rpe).nullable(),
  note: z.string(),
  done: z.boolean(),
  completedAt: timestampSchema.nullable(),
});

const workoutExerciseSchema = z.object({
  id: idSchema,
  exerciseId: idSchema,
  note: z.string(),
  restSec: createNumberSchema(LIMITS.restSec),
  supersetId: idSchema.nullable(),
  repRange: repRangeSchema.nullable(),
  sets: z.array(setEntrySchema),
});

const workoutShape = {
  id: idSchema,
  name: z.string(),
  note: z.string(),
  source: z.enum(WORKOUT_SOURCES),
  startedAt: timestampSchema,
  localDate: localDateSchema,
  programRunId: idSchema.nullable(),
  programPosition: programPositionSchema.nullable(),
  exercises: z.array(workoutExerciseSchema),
};

const timerSchema = z.object({ startedAt: timestampSchema, deadline: timestampSchema });

export const activeWorkoutSchema: z.ZodType<ActiveWorkout> = z.object({
  ...workoutShape,
  status: z.literal('in_progress'),
  endedAt: z.null(),
  restTimer: timerSchema.nullable(),
  holdTimer: timerSchema.extend({ setId: idSchema }).nullable(),
  selectedExerciseId: idSchema.nullable(),
  editedSetIds: z.array(idSchema),
});

export const finishedWorkoutSchema: z.ZodType<FinishedWorkout> = z.object({
  ...workoutShape,
  status: z.literal('finished'),
  endedAt: timestampSchema,
});
