import { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import type { NumberRule } from '@/domain/numberInput';

export const idSchema = z.string().min(1);
export const localDateSchema = z.iso.date();

/** The largest offset from the epoch that a `Date` can hold. */
const MAX_TIMESTAMP = 8.64e15;

export const timestampSchema = z.int().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);

/** Only an integer rule limits precision: a weight typed in pounds is stored unrounded. */
export function createNumberSchema(rule: NumberRule): z.ZodNumber {
  return (rule.decimalCount === 0 ? z.int() : z.number()).min(rule.min).max(rule.max);
}

export const programPositionSchema = z.object({ week: z.int().min(1), day: z.int().min(1) });

const repsSchema = createNumberSchema(LIMITS.reps);
export const repRangeSchema = z.object({ min: repsSchema, max: repsSchema });
