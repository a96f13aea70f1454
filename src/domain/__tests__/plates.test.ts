import { getExercise } from '@test/fixtures/workouts';
import { DEFAULT_PLATE_INVENTORIES, findNearestLoad, listBarLoads } from '@/domain/plates';
import { planWarmUp } from '@/domain/warmUp';

const { kg: kilogramInventory, lb: poundInventory } = DEFAULT_PLATE_INVENTORIES;
const loadBar = (inventory, target) => findNearestLoad(listBarLoads(inventory), target);

describe('plates', () => {
  it('uses the fewest plates, heaviest first', () => {
    expect(loadBar(kilogramInventory, 102.5).platesPerSide).toEqual([25, 15, 1.25]);
  });

  it('loads pounds with pound plates', () => {
    expect(loadBar(poundInventory, 225).platesPerSide).toEqual([45, 45]);
  });

  it('finds a load that the heaviest plate is no part of', () => {
    const plates = [
      { weight: 20, pairCount: 1 },
      { weight: 15, pairCount: 2 },
    ];

    expect(loadBar({ barWeight: 20, plates }, 80).platesPerSide).toEqual([15, 15]);
  });

  it('takes the lighter of two equally near loads', () => {
    expect(loadBar(kilogramInventory, 101.25).totalWeight).toBe(100);
  });

  it('uses no more plates than the user owns', () => {
    const plates = [{ weight: 20, pairCount: 1 }];

    expect(loadBar({ barWeight: 20, plates }, 200).totalWeight).toBe(60);
  });

  it('leaves the bar empty for a target below it', () => {
    expect(loadBar(kilogramInventory, 10)).toEqual({ totalWeight: 20, platesPerSide: [] });
  });
});

describe('the warm-up ramp', () => {
  const listRamp = (exerciseId, weightKg) =>
    planWarmUp(getExercise(exerciseId), weightKg, 'kg', kilogramInventory).map(
      set => `${set.weightKg} × ${set.reps}`,
    );

  it('starts a barbell lift with the empty bar', () => {
    expect(listRamp('barbell-bench-press', 100)).toEqual(['20 × 10', '50 × 5', '70 × 3', '85 × 2']);
  });

  it('repeats no weight for a light lift', () => {
    expect(listRamp('barbell-bench-press', 30)).toEqual(['20 × 10', '25 × 2']);
  });

  it('rounds dumbbells to their step', () => {
    expect(listRamp('dumbbell-bench-press', 32)).toEqual(['16 × 5', '22 × 3', '28 × 2']);
  });
});
