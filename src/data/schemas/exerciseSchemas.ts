import { z } from 'zod';
import {
  EQUIPMENT,
  EXERCISE_PRIORITIES,
  EXERCISE_TYPES,
  MEASUREMENTS,
  MOVEMENT_PATTERNS,
  type Exercise,
} from '@/domain/exercise';
import type { ExercisePreference } from '@/domain/exercisePreference';
import { INJURY_AREAS } from '@/domain/injury';
import { LIMITS } from '@/domain/limits';
import { MUSCLE_IDS } from '@/domain/muscle';
import { WEIGHT_UNITS } from '@/domain/units';
import { createNumberSchema, idSchema } from './primitives';

const textListSchema = z.array(z.string());

export const customExerciseSchema: z.ZodType<Exercise> = z.object({
  id: idSchema,
  name: z.string().min(1),
  aliases: textListSchema,
  type: z.enum(EXERCISE_TYPES),
  equipment: z.array(z.enum(EQUIPMENT)),
  movementPattern: z.enum(MOVEMENT_PATTERNS),
  priority: z.enum(EXERCISE_PRIORITIES),
  measurement: z.enum(MEASUREMENTS),
  muscleScores: z.partialRecord(z.enum(MUSCLE_IDS), createNumberSchema(LIMITS.muscleScore)),
  injuryTags: z.array(z.enum(INJURY_AREAS)),
  steps: textListSchema,
  cues: textListSchema,
  mistakes: textListSchema,
  photos: textListSchema,
  isCustom: z.literal(true),
  isArchived: z.boolean(),
});

export const exercisePreferenceSchema: z.ZodType<ExercisePreference> = z.object({
  exerciseId: idSchema,
  restSec: createNumberSchema(LIMITS.restSec).nullable(),
  pinnedNote: z.string(),
  unit: z.enum(WEIGHT_UNITS).nullable(),
  isExcludedFromBuilder: z.boolean(),
});
