import { createExerciseFixture } from '@test/fixtures/workouts';
import { rankExercises } from '@/domain/ranking';

const exercises = [
  createExerciseFixture({ name: 'Fly', type: 'isolation', muscleScores: { chest: 85 } }),
  createExerciseFixture({ name: 'Press', type: 'compound', muscleScores: { chest: 95 } }),
  createExerciseFixture({ name: 'crossover', type: 'isolation', muscleScores: { chest: 85 } }),
  createExerciseFixture({ name: 'Curl', type: 'isolation', muscleScores: { biceps: 95 } }),
];

it('ranks the exercises that work a muscle by score, then by name', () => {
  const names = rankExercises(exercises, 'chest').map(exercise => exercise.name);

  expect(names).toEqual(['Press', 'crossover', 'Fly']);
});

it('keeps only the exercises of the chosen type', () => {
  const names = rankExercises(exercises, 'chest', 'isolation').map(exercise => exercise.name);

  expect(names).toEqual(['crossover', 'Fly']);
});
