import { BUNDLED_EXERCISES, findBundledExercise } from '@/content/catalog';
import { createExerciseSearch } from '@/domain/exerciseSearch';

const searchExercises = createExerciseSearch(BUNDLED_EXERCISES);
const searchIds = query => searchExercises(query).map(exercise => exercise.id);

describe('search over the bundled catalog', () => {
  it.each([
    ['db row', 'dumbbell-row'],
    ['rdl', 'barbell-romanian-deadlift'],
    ['ohp', 'barbell-overhead-press'],
    ['benchpress', 'barbell-bench-press'],
  ])('resolves the shorthand "%s"', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each([
    ['bech press', 'barbell-bench-press'],
    ['sqaut', 'barbell-back-squat'],
    ['dedlift', 'barbell-deadlift'],
    ['romainian', 'barbell-romanian-deadlift'],
    ['pulldwon', 'cable-lat-pulldown'],
    ['hip trust', 'barbell-hip-thrust'],
  ])('corrects the typo "%s"', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each([
    ['ben', 'barbell-bench-press'],
    ['pus', 'push-up'],
    ['pullu', 'pull-up'],
    ['inc dumb pres', 'dumbbell-incline-bench-press'],
    ['close pulld', 'cable-close-grip-pulldown'],
  ])('completes the partial query "%s"', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('ranks each exercise first for its own name', () => {
    const misranked = BUNDLED_EXERCISES.filter(({ id, name }) => searchIds(name)[0] !== id);

    expect(misranked).toEqual([]);
  });

  it('ranks staples first among equal matches', () => {
    expect(searchIds('shrug')).toEqual(['dumbbell-shrug', 'barbell-shrug', 'smith-shrug']);
  });

  it('finds exercises by equipment and primary muscle', () => {
    expect(searchIds('band quads')).toEqual(['band-squat']);
  });

  it('finds a custom exercise', () => {
    const customExercise = {
      ...findBundledExercise('plank'),
      id: 'custom',
      name: 'Sandbag shouldering',
      aliases: [],
    };

    expect(createExerciseSearch([...BUNDLED_EXERCISES, customExercise])('sandbg')).toEqual([
      customExercise,
    ]);
  });

  it.each(['xyzzy', 'qwerty', 'hello', 'bench banana', '!!!'])('finds nothing for "%s"', query => {
    expect(searchExercises(query)).toEqual([]);
  });

  it('returns every exercise for a blank query', () => {
    expect(searchExercises(' ')).toEqual(BUNDLED_EXERCISES);
  });
});
