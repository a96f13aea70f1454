import { z } from 'zod';
import { CHECK_NAMES } from '../settings';
import { ANCHOR_NAMES } from './anchor-names';
import { partSchema, placementSchema, tripleSchema } from './prop-schema';

const directionSchema = tripleSchema.refine(
  values => values.some(value => value !== 0),
  'A direction must not be [0, 0, 0]',
);

const limbFields = {
  target: tripleSchema,
  pole: directionSchema,
  angles: z.tuple([z.number(), z.number(), z.number(), z.number()]),
};

const hasOneMode = (limb: { target?: unknown; angles?: unknown }): boolean =>
  !(limb.target && limb.angles);

const armSchema = z
  .strictObject({
    ...limbFields,
    space: z.enum(['world', 'pelvis', 'chest', 'head']),
    handShape: z.enum(['closed', 'open', 'flat']),
    grip: z.union([z.enum(['overhand', 'underhand']), directionSchema]),
    pronation: z.number(),
    palm: directionSchema,
    fingers: directionSchema,
    wristFlexion: z.number(),
    wristDeviation: z.number(),
    shrug: z.number(),
    protraction: z.number(),
  })
  .partial()
  .refine(hasOneMode, 'Set target or angles, not both')
  .refine(arm => !arm.grip || arm.pronation === undefined, 'Set grip or pronation, not both');

const legSchema = z
  .strictObject({
    ...limbFields,
    space: z.enum(['world', 'pelvis']),
    pitch: z.number(),
    toeOut: z.number(),
    roll: z.number(),
    surfaceY: z.number(),
    stepHeight: z.number().nonnegative(),
  })
  .partial()
  .refine(hasOneMode, 'Set target or angles, not both');

const keyframeSchema = z
  .strictObject({
    duration: z.number().positive(),
    pelvis: tripleSchema,
    pin: z.tuple([
      z.enum(ANCHOR_NAMES.filter(name => name !== 'world')),
      z.number(),
      z.number(),
      z.number(),
    ]),
    pelvisRotation: tripleSchema,
    spine: tripleSchema,
    neck: z.union([z.number(), tripleSchema]),
    arms: armSchema,
    leftArm: armSchema,
    rightArm: armSchema,
    legs: legSchema,
    leftLeg: legSchema,
    rightLeg: legSchema,
    props: z.record(
      z.string(),
      z.strictObject({ offset: tripleSchema, rotation: tripleSchema }).partial(),
    ),
  })
  .partial()
  .refine(keyframe => !(keyframe.pelvis && keyframe.pin), 'Set pelvis or pin, not both');

const keyframeIndexSchema = z.int().nonnegative();

export const exerciseSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
    extends: z.string(),
    props: z.array(
      z.preprocess(value => (typeof value === 'string' ? { prop: value } : value), placementSchema),
    ),
    parts: z.array(partSchema),
    camera: z.tuple([z.number(), z.number().min(0).max(80)]),
    loop: z.enum(['reverse', 'hold', 'cycle', 'alternate']),
    durationSeconds: z.number().min(0.6).max(12),
    travelCm: z.number(),
    stillKeyframes: z.tuple([keyframeIndexSchema, keyframeIndexSchema]),
    thumbnailKeyframe: keyframeIndexSchema,
    weightStack: z
      .strictObject({ driver: z.enum(ANCHOR_NAMES), restKeyframe: keyframeIndexSchema })
      .partial(),
    keyframes: z.array(keyframeSchema).min(2).max(10),
    overrides: z.array(keyframeSchema),
    checkExceptions: z.partialRecord(
      z.enum(CHECK_NAMES),
      z.strictObject({
        range: z.tuple([z.number().nullable(), z.number().nullable()]),
        reason: z.string().min(15, 'State the reason for the exception in a sentence'),
      }),
    ),
  })
  .partial()
  .required({ id: true });

export type ArmDefinition = z.infer<typeof armSchema>;
export type LegDefinition = z.infer<typeof legSchema>;
export type KeyframeDefinition = z.infer<typeof keyframeSchema>;
export type ExerciseDefinition = z.infer<typeof exerciseSchema>;
