import { createExerciseFixture, createInjuryFixture, getExercise } from '@test/fixtures/workouts';
import { BUNDLED_EXERCISES } from '@/content/catalog';
import { EQUIPMENT } from '@/domain/exercise';
import { rankAlternatives } from '@/domain/exerciseAlternatives';
import { getExercisePreference } from '@/domain/exercisePreference';

const createSquat = (id, overrides = {}) =>
  createExerciseFixture({
    id,
    movementPattern: 'squat',
    equipment: ['barbell'],
    muscleScores: { quads: 90, glutes: 70 },
    ...overrides,
  });
const original = createSquat('original');
const defaultCriteria = { equipment: EQUIPMENT, injuries: [], preferences: [] };
const rankIds = (candidates, criteria = {}) =>
  rankAlternatives(original, candidates, { ...defaultCriteria, ...criteria }).map(({ id }) => id);

it('leaves out the original', () => {
  expect(rankIds([original, createSquat('other')])).toEqual(['other']);
});

it('requires a primary muscle in common', () => {
  expect(rankIds([createSquat('hinge', { muscleScores: { hamstrings: 90, glutes: 55 } })])).toEqual(
    [],
  );
});

it('ranks closer scores first', () => {
  const candidates = [createSquat('far', { muscleScores: { quads: 90 } }), createSquat('near')];

  expect(rankIds(candidates)).toEqual(['near', 'far']);
});

it('ranks the same movement pattern first', () => {
  const candidates = [createSquat('lunge', { movementPattern: 'lunge' }), createSquat('squat')];

  expect(rankIds(candidates)).toEqual(['squat', 'lunge']);
});

it('requires every item of the equipment', () => {
  const candidates = [
    createSquat('banded', { equipment: ['barbell', 'band'] }),
    createSquat('plain'),
  ];

  expect(rankIds(candidates, { equipment: ['barbell'] })).toEqual(['plain']);
});

it('ranks an exercise with a caution after a less similar one', () => {
  const candidates = [
    createSquat('cautioned', { injuryTags: ['knee'] }),
    createSquat('far', { muscleScores: { glutes: 90 }, movementPattern: 'hip-extension' }),
  ];

  expect(rankIds(candidates, { injuries: [createInjuryFixture()] })).toEqual(['far', 'cautioned']);
});

it('leaves out an exercise that the user excluded', () => {
  const preferences = [{ ...getExercisePreference([], 'excluded'), isExcludedFromBuilder: true }];

  expect(rankIds([createSquat('excluded')], { preferences })).toEqual([]);
});

it('replaces the barbell bench press with the dumbbell one for a lifter with dumbbells', () => {
  const [first] = rankAlternatives(getExercise('barbell-bench-press'), BUNDLED_EXERCISES, {
    ...defaultCriteria,
    equipment: ['dumbbell'],
  });

  expect(first.id).toBe('dumbbell-bench-press');
});
