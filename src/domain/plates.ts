import type { NumberRange } from './numberRange';
import type { WeightUnit } from './units';

export type PlateStock = { weight: number; pairCount: number };

/** The weights are in the unit that is marked on the plates, since no gym converts them. */
export type PlateInventory = { barWeight: number; plates: readonly PlateStock[] };

export type PlateInventories = Record<WeightUnit, PlateInventory>;

export type BarLoad = {
  /** The bar and both sides. */
  totalWeight: number;
  /** Heaviest first. */
  platesPerSide: readonly number[];
};

export const PAIR_COUNT_RANGE: NumberRange = { min: 0, max: 10 };

export const BAR_WEIGHTS: Record<WeightUnit, readonly number[]> = {
  kg: [7.5, 10, 15, 20, 25],
  lb: [15, 25, 35, 45, 55],
};

export const DEFAULT_PLATE_INVENTORIES: PlateInventories = {
  kg: {
    barWeight: 20,
    plates: [
      { weight: 25, pairCount: 4 },
      { weight: 20, pairCount: 4 },
      { weight: 15, pairCount: 1 },
      { weight: 10, pairCount: 2 },
      { weight: 5, pairCount: 2 },
      { weight: 2.5, pairCount: 2 },
      { weight: 1.25, pairCount: 1 },
      { weight: 0.5, pairCount: 0 },
    ],
  },
  lb: {
    barWeight: 45,
    plates: [
      { weight: 55, pairCount: 0 },
      { weight: 45, pairCount: 8 },
      { weight: 35, pairCount: 1 },
      { weight: 25, pairCount: 2 },
      { weight: 10, pairCount: 2 },
      { weight: 5, pairCount: 2 },
      { weight: 2.5, pairCount: 1 },
      { weight: 1.25, pairCount: 0 },
    ],
  },
};

/** Of two stacks of equal weight, prefers the fewer plates, and then the heavier ones. */
function isBetterStack(stack: readonly number[], other: readonly number[]): boolean {
  const index = stack.findIndex((weight, position) => weight !== other[position]);
  return stack.length === other.length
    ? (stack[index] ?? 0) > (other[index] ?? 0)
    : stack.length < other.length;
}

/**
 * Returns every load that `inventory` can make. Taking the heaviest plate first would miss some,
 * such as 15 + 15 when a 20 is at hand.
 */
export function listBarLoads({ barWeight, plates }: PlateInventory): BarLoad[] {
  // Plate weights are multiples of 0.25, so their sums are exact and can be keys.
  const stacksByWeight = new Map<number, readonly number[]>([[0, []]]);
  const singlePlates = plates
    .flatMap(({ weight, pairCount }) => Array.from({ length: pairCount }, () => weight))
    .sort((first, second) => second - first);
  for (const plate of singlePlates) {
    for (const [sideWeight, stack] of [...stacksByWeight]) {
      const candidate = [...stack, plate];
      const known = stacksByWeight.get(sideWeight + plate);
      if (!known || isBetterStack(candidate, known)) {
        stacksByWeight.set(sideWeight + plate, candidate);
      }
    }
  }
  return [...stacksByWeight]
    .map(([sideWeight, platesPerSide]) => ({
      totalWeight: barWeight + 2 * sideWeight,
      platesPerSide,
    }))
    .sort((first, second) => first.totalWeight - second.totalWeight);
}

/** `loads` is the result of `listBarLoads`. A tie takes the lighter load. */
export function findNearestLoad(loads: readonly BarLoad[], targetWeight: number): BarLoad {
  const getError = (load: BarLoad) => Math.abs(load.totalWeight - targetWeight);
  return loads.reduce((nearest, load) => (getError(load) < getError(nearest) ? load : nearest));
}

export function setPairCount(
  inventory: PlateInventory,
  plateWeight: number,
  pairCount: number,
): PlateInventory {
  return {
    ...inventory,
    plates: inventory.plates.map(plate =>
      plate.weight === plateWeight ? { ...plate, pairCount } : plate,
    ),
  };
}
