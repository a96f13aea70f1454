export const MUSCLE_IDS = [
  'chest',
  'shoulders',
  'rear-delts',
  'biceps',
  'triceps',
  'forearms',
  'neck',
  'traps',
  'lats',
  'lower-back',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves',
  'tibialis',
] as const;

export type MuscleId = (typeof MUSCLE_IDS)[number];
export type BodySide = 'front' | 'back';
export type MuscleGroup = 'chest' | 'back' | 'shoulders' | 'arms' | 'core' | 'legs';

export type Muscle = {
  id: MuscleId;
  name: string;
  /** The side of the body that shows the muscle best. */
  view: BodySide;
  views: readonly BodySide[];
  /** The region slug in the 2D body map. */
  regionPath: string;
  /** The node name in the 3D body model. */
  meshId: string;
  group: MuscleGroup;
};

/** One value for each of the 18 muscles. */
export type PerMuscle<Value> = Record<MuscleId, Value>;

export function mapMuscles<Value>(getValue: (muscleId: MuscleId) => Value): PerMuscle<Value> {
  const entries = MUSCLE_IDS.map(muscleId => [muscleId, getValue(muscleId)]);
  return Object.fromEntries(entries) as PerMuscle<Value>;
}
