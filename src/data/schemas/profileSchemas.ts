import { z } from 'zod';
import { HEALTH_IMPORT_PROBLEMS, type HealthImportStatus } from '@/domain/healthImport';
import { HEALTH_METRICS, type HealthSample } from '@/domain/healthSample';
import { INJURY_AREAS, INJURY_SIDES, type Injury } from '@/domain/injury';
import { LIMITS } from '@/domain/limits';
import { MUSCLE_IDS } from '@/domain/muscle';
import type { Settings } from '@/domain/settings';
import { WEIGHT_UNITS } from '@/domain/units';
import type { VolumeTarget } from '@/domain/volume';
import { createNumberSchema, idSchema, localDateSchema, timestampSchema } from './primitives';

export const settingsSchema: z.ZodType<Settings> = z.object({
  unit: z.enum(WEIGHT_UNITS),
  healthImport: z.boolean(),
  analytics: z.boolean(),
  lastHealthSync: timestampSchema.nullable(),
});

export const injurySchema: z.ZodType<Injury> = z.object({
  id: idSchema,
  area: z.enum(INJURY_AREAS),
  side: z.enum(INJURY_SIDES),
  note: z.string(),
  startDate: localDateSchema,
  status: z.enum(['active', 'resolved']),
});

export const volumeTargetSchema: z.ZodType<VolumeTarget> = z
  .object({
    muscleId: z.enum(MUSCLE_IDS),
    minSets: createNumberSchema(LIMITS.weeklySets),
    maxSets: createNumberSchema(LIMITS.weeklySets),
  })
  .refine(target => target.minSets <= target.maxSets, 'minSets must be at most maxSets');

export const healthSampleSchema: z.ZodType<HealthSample> = z.object({
  id: idSchema,
  metric: z.enum(HEALTH_METRICS),
  value: z.number().min(0),
  date: localDateSchema,
  source: z.enum(['manual', 'health']),
});

export const healthImportStatusSchema: z.ZodType<HealthImportStatus> = z.object({
  grantedMetrics: z.array(z.enum(HEALTH_METRICS)),
  problem: z.enum(HEALTH_IMPORT_PROBLEMS).nullable(),
  importedRange: z.object({ first: localDateSchema, last: localDateSchema }).nullable(),
});
