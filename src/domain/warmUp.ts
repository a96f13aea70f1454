import type { Exercise } from './exercise';
import { findNearestLoad, listBarLoads, type PlateInventory } from './plates';
import { convertToKilograms, toDisplayWeight, type WeightUnit } from './units';
import { getWeightStep } from './weightSteps';
import type { SetEntry } from './workout';
import type { SetValues } from './workoutPlan';

const EMPTY_BAR_STAGE = { fraction: 0, reps: 10 };
const RAMP_STAGES = [
  { fraction: 0.5, reps: 5 },
  { fraction: 0.7, reps: 3 },
  { fraction: 0.85, reps: 2 },
];

/** Returns loadable sets that rise towards `workingWeightKg`. A light weight gets fewer, or none. */
export function planWarmUp(
  exercise: Exercise,
  workingWeightKg: number,
  unit: WeightUnit,
  inventory: PlateInventory,
): SetValues[] {
  const workingWeight = toDisplayWeight(workingWeightKg, unit);
  const barLoads = exercise.equipment.includes('barbell') ? listBarLoads(inventory) : undefined;
  const step = getWeightStep(exercise, unit);
  const roundWeight = (weight: number) =>
    barLoads ? findNearestLoad(barLoads, weight).totalWeight : Math.round(weight / step) * step;

  return [...(barLoads ? [EMPTY_BAR_STAGE] : []), ...RAMP_STAGES]
    .map(({ fraction, reps }) => ({ weight: roundWeight(workingWeight * fraction), reps }))
    .filter(
      ({ weight }, index, stages) =>
        weight > (stages[index - 1]?.weight ?? 0) && weight < workingWeight,
    )
    .map(({ weight, reps }) => ({
      kind: 'warmup',
      weightKg: convertToKilograms(weight, unit),
      reps,
      durationSec: null,
    }));
}

/** Puts `warmUpSets` before the working sets, in place of the warm-up sets that are not done. */
export function replaceWarmUp(
  sets: readonly SetEntry[],
  warmUpSets: readonly SetEntry[],
): SetEntry[] {
  return [
    ...sets.filter(set => set.kind === 'warmup' && set.done),
    ...warmUpSets,
    ...sets.filter(set => set.kind === 'working'),
  ];
}
