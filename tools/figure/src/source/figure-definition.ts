import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { MUSCLE_IDS } from '../../../../src/domain/muscle';
import { DATA_DIRECTORY } from '../paths';

const vectorSchema = z.tuple([z.number(), z.number(), z.number()]);
const jointPairSchema = z.tuple([z.string(), z.string()]);

function createNumbersSchema<const Key extends string>(...keys: Key[]) {
  const entries = keys.map(key => [key, z.number()]);
  return z.object(Object.fromEntries(entries) as Record<Key, z.ZodNumber>);
}

const boneStepSchema = z.object({ bone: z.string(), pivotJoint: z.string().optional() });
const restPoseStepSchema = z.discriminatedUnion('operation', [
  boneStepSchema.extend({
    operation: z.literal('rotate'),
    axis: vectorSchema,
    angleRadians: z.number(),
  }),
  boneStepSchema.extend({
    operation: z.literal('aim'),
    endJoint: z.string(),
    direction: vectorSchema,
  }),
  boneStepSchema.extend({
    operation: z.literal('twist'),
    axisJoints: jointPairSchema,
    angleRadians: z.number(),
  }),
  boneStepSchema.extend({
    operation: z.literal('align'),
    endJoint: z.string(),
    referenceJoints: jointPairSchema,
    fraction: z.number(),
  }),
]);

const smoothingStepSchema = z.object({
  iterationCount: z.int(),
  factor: z.number(),
  sphere: z
    .object({ centerTarget: z.string(), centerX: z.number().optional(), radiusCm: z.number() })
    .optional(),
  ramps: z
    .array(
      z.object({ coordinate: z.enum(['y', 'absoluteX']), zeroAt: z.number(), oneAt: z.number() }),
    )
    .default([]),
});

const axisSchema = z.enum(['x', 'y', 'z']);
const raySchema = z.union([
  z.object({
    coordinates: z.tuple([axisSchema, axisSchema]),
    origin: z.partialRecord(axisSchema, z.number()),
    direction: vectorSchema,
  }),
  z.object({ tiltRadians: z.number(), axisPoints: z.array(vectorSchema).min(2) }),
]);

const outlineSchema = z.object({
  name: z.string(),
  muscleId: z.enum(MUSCLE_IDS).nullable(),
  bulgeCm: z.number(),
  points: z
    .array(z.tuple([z.string(), z.number(), z.number(), z.literal('corner').optional()]))
    .min(3),
});

const buildSchema = z.object({
  subdivision: createNumbersSchema('raycastLevel', 'surfaceLevel'),
  outlineTracing: createNumbersSchema('sampleSpacingCm', 'smoothingPassCount').extend({
    smoothingKernel: vectorSchema,
  }),
  signedDistance: createNumbersSchema(
    'boundsMarginCm',
    'maximumDistanceCm',
    'floodFillBarrierCm',
    'floodFillSeedAboveY',
    'orientationVoteDistanceCm',
  ),
  clipping: createNumbersSchema(
    'smoothMinimumRadiusCm',
    'midlineInsetCm',
    'diffusionBandCm',
    'diffusionPassCount',
    'diffusionFactor',
  ),
  bulge: createNumbersSchema(
    'profileOffset',
    'minimumBoundaryWeight',
    'minimumBoundaryEdgeFraction',
    'solverRelativeSquaredResidual',
    'solverMaximumIterationCount',
    'heightSmoothingPassCount',
    'heightSmoothingFactor',
  ),
  cutting: z.object({
    contourInsetCm: z.number(),
    edgeFractionRange: z.tuple([z.number(), z.number()]),
  }),
  simplification: createNumbersSchema(
    'halfTriangleCount',
    'normalWeight',
    'skinNormalScale',
    'targetError',
  ),
  edgeShading: createNumbersSchema('strength', 'exponent'),
  ambientOcclusion: createNumbersSchema(
    'rayCount',
    'originOffsetCm',
    'maximumDistanceCm',
    'strength',
  ),
});

const figureDefinitionSchema = z.object({
  source: z.object({
    package: z.string(),
    modelFile: z.string(),
    targetListFile: z.string(),
    targetDataFile: z.string(),
    targetUnitScale: z.number(),
    bodyVertexCount: z.int(),
    bodyMaterialIndex: z.int(),
    eyeMaterialNames: z.array(z.string()),
  }),
  morphWeights: z.record(z.string(), z.number()),
  restPoseSteps: z.array(restPoseStepSchema),
  heightCm: z.number(),
  smoothingSteps: z.array(smoothingStepSchema),
  rays: z.record(z.string(), raySchema),
  build: buildSchema,
  outlines: z.array(outlineSchema),
});

export type FigureDefinition = z.infer<typeof figureDefinitionSchema>;
export type SourceDefinition = FigureDefinition['source'];
export type BuildParameters = FigureDefinition['build'];
export type RestPoseStep = z.infer<typeof restPoseStepSchema>;
export type SmoothingStep = z.infer<typeof smoothingStepSchema>;
export type RayDefinition = z.infer<typeof raySchema>;
export type Outline = z.infer<typeof outlineSchema>;

const FIGURE_DEFINITION_PATH = join(DATA_DIRECTORY, 'figure.json');

export function loadFigureDefinition(): FigureDefinition {
  return figureDefinitionSchema.parse(JSON.parse(readFileSync(FIGURE_DEFINITION_PATH, 'utf8')));
}
