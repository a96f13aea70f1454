import { createExerciseFixture } from '@test/fixtures/workouts';
import { filterExercises, isFilterEmpty } from '@/domain/exerciseFilter';
import { createExerciseSearch } from '@/domain/exerciseSearch';

const search = createExerciseSearch([
  createExerciseFixture({
    name: 'Press',
    type: 'compound',
    equipment: ['barbell'],
    muscleScores: { chest: 100, triceps: 50 },
  }),
  createExerciseFixture({
    name: 'Fly',
    type: 'isolation',
    equipment: ['cable'],
    muscleScores: { chest: 85 },
  }),
  createExerciseFixture({
    name: 'Close press',
    type: 'compound',
    equipment: ['barbell', 'band'],
    muscleScores: { triceps: 60 },
  }),
]);
const listNames = filter =>
  filterExercises(search, { query: '', ...filter }).map(({ name }) => name);

it('sorts by name when nothing is filtered', () => {
  expect(listNames({})).toEqual(['Close press', 'Fly', 'Press']);
});

it('sorts by score under a muscle filter', () => {
  expect(listNames({ muscleId: 'chest' })).toEqual(['Press', 'Fly']);
});

it('matches a muscle only where it is primary', () => {
  expect(listNames({ muscleId: 'triceps' })).toEqual(['Close press']);
});

it('matches any one item of the equipment', () => {
  expect(listNames({ equipment: 'band' })).toEqual(['Close press']);
});

it('keeps the order of the search under a filter', () => {
  expect(listNames({ query: 'press', type: 'compound' })).toEqual(['Press', 'Close press']);
});

it('treats a blank query as no filter', () => {
  expect(isFilterEmpty({ query: '  ' })).toBe(true);
});
