import { z } from 'zod';
import { PROGRAM_TEMPLATES } from '@/content/programs/programTemplates';
import { EQUIPMENT } from '@/domain/exercise';
import { BROAD_FOCUSES } from '@/domain/focus';
import type { HiitCircuit } from '@/domain/hiitCircuit';
import { LIMITS } from '@/domain/limits';
import { MUSCLE_IDS } from '@/domain/muscle';
import type { ProgramRun } from '@/domain/programRun';
import type { BuilderInputs } from '@/domain/session-builder/builderInputs';
import type { Routine } from '@/domain/workoutPlan';
import {
  createNumberSchema,
  idSchema,
  localDateSchema,
  programPositionSchema,
  repRangeSchema,
} from './primitives';

const plannedExerciseSchema = z.object({
  exerciseId: idSchema,
  setCount: createNumberSchema(LIMITS.setCount),
  repRange: repRangeSchema.nullable(),
  supersetId: idSchema.nullable(),
});

export const routineSchema: z.ZodType<Routine> = z.object({
  id: idSchema,
  name: z.string(),
  exercises: z.array(plannedExerciseSchema),
});

export const builderInputsSchema: z.ZodType<BuilderInputs> = z.object({
  minutes: createNumberSchema(LIMITS.sessionMinutes),
  focus: z.enum([...BROAD_FOCUSES, ...MUSCLE_IDS]),
  equipment: z.array(z.enum(EQUIPMENT)),
});

function isAtProgramDay({ templateId, currentWeek, currentDay }: ProgramRun): boolean {
  const template = PROGRAM_TEMPLATES.find(({ id }) => id === templateId);
  return template?.weeks[currentWeek - 1]?.days[currentDay - 1] !== undefined;
}

export const programRunSchema: z.ZodType<ProgramRun> = z
  .object({
    id: idSchema,
    templateId: idSchema,
    startDate: localDateSchema,
    endDate: localDateSchema.nullable(),
    currentWeek: z.int().min(1),
    currentDay: z.int().min(1),
    status: z.enum(['active', 'completed', 'abandoned']),
    exerciseSwaps: z.record(idSchema, idSchema),
    skippedPositions: z.array(programPositionSchema),
  })
  .refine(
    isAtProgramDay,
    'templateId, currentWeek and currentDay must name a day of a bundled program',
  );

export const hiitCircuitSchema: z.ZodType<HiitCircuit> = z.object({
  id: idSchema,
  name: z.string(),
  workSec: createNumberSchema(LIMITS.hiitWorkSec),
  restSec: createNumberSchema(LIMITS.hiitRestSec),
  leadInSec: createNumberSchema(LIMITS.hiitLeadInSec),
  rounds: createNumberSchema(LIMITS.hiitRounds),
  exerciseIds: z.array(idSchema).min(1),
});
