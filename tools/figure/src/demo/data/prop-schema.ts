import { z } from 'zod';
import { RENDER_SETTINGS } from '../settings';
import { ANCHOR_NAMES } from './anchor-names';

export type MaterialName = keyof typeof RENDER_SETTINGS.propColors;

export const tripleSchema = z.tuple([z.number(), z.number(), z.number()]);

/** A parameter name with an optional sign and an optional offset, such as `-width` or `height-6`. */
export const EXPRESSION_PATTERN = /^(-?)([a-zA-Z]+)([+-][\d.]+)?$/;

const scalarSchema = z.union([z.number(), z.string().regex(EXPRESSION_PATTERN)]);
const propAnchorSchema = z.enum([...ANCHOR_NAMES, 'weightStack']);
const basicPointSchema = z.union([
  z.string(),
  z.tuple([scalarSchema, scalarSchema, scalarSchema]),
  z.tuple([propAnchorSchema, scalarSchema, scalarSchema, scalarSchema]),
]);
const pointSchema = z.union(
  [
    basicPointSchema,
    z.strictObject({ from: basicPointSchema, toward: basicPointSchema, distance: scalarSchema }),
  ],
  'Expected [x, y, z], [anchor, x, y, z], a point name or { from, toward, distance }',
);

const partFields = {
  name: z.string(),
  material: z.enum(Object.keys(RENDER_SETTINGS.propColors) as MaterialName[]),
  mirror: z.boolean().optional(),
  contact: z.enum(['support', 'grip', 'ignore']).optional(),
};

export const partSchema = z.discriminatedUnion('shape', [
  z.strictObject({
    ...partFields,
    shape: z.literal('tube'),
    radius: scalarSchema,
    points: z.array(pointSchema).min(2),
  }),
  z.strictObject({
    ...partFields,
    shape: z.literal('cylinder'),
    radius: scalarSchema,
    points: z.array(pointSchema).length(2),
  }),
  z.strictObject({
    ...partFields,
    shape: z.literal('sphere'),
    radius: scalarSchema,
    points: z.array(pointSchema).length(1),
  }),
  z.strictObject({
    ...partFields,
    shape: z.literal('box'),
    width: scalarSchema,
    thickness: scalarSchema,
    points: z.array(pointSchema).length(2),
  }),
]);

export const propSchema = z.strictObject({
  anchor: propAnchorSchema.optional(),
  side: z.enum(['left', 'right', 'both']).optional(),
  parameters: z.record(z.string(), z.number()).optional(),
  points: z.record(z.string(), pointSchema).optional(),
  parts: z.array(partSchema).min(1),
});

export const placementSchema = propSchema.omit({ parts: true }).extend({
  prop: z.string(),
  axes: z.literal('world').optional(),
  offset: tripleSchema.optional(),
  rotation: tripleSchema.optional(),
  omit: z.array(z.string()).optional(),
  optionalContact: z.array(z.string()).optional(),
});

export type Scalar = z.infer<typeof scalarSchema>;
export type PropAnchorName = z.infer<typeof propAnchorSchema>;
export type PointDefinition = z.infer<typeof pointSchema>;
export type PartDefinition = z.infer<typeof partSchema>;
export type PropDefinition = z.infer<typeof propSchema>;
export type Placement = z.infer<typeof placementSchema>;
