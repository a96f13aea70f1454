import { createExerciseFixture } from '@test/fixtures/workouts';
import { mapMuscles } from '@/domain/muscle';
import { computePlanReadiness } from '@/domain/planReadiness';

it('weights each muscle’s readiness by its planned sets', () => {
  const press = createExerciseFixture({ muscleScores: { chest: 90, triceps: 40 } });
  const readiness = { ...mapMuscles(() => 0), chest: 50, triceps: 100 };

  const exercises = [{ exerciseId: press.id, setCount: 4 }];

  expect(computePlanReadiness(exercises, () => press, readiness)).toBe(66);
});

it('is 100 for a plan whose exercises have no muscles', () => {
  const imported = createExerciseFixture({ muscleScores: {} });
  const readiness = mapMuscles(() => 50);

  const exercises = [{ exerciseId: imported.id, setCount: 4 }];

  expect(computePlanReadiness(exercises, () => imported, readiness)).toBe(100);
});
