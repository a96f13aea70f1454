import { createExerciseNameMatcher, normalizeExerciseName } from '@/domain/exerciseName';

describe('normalizeExerciseName', () => {
  it.each([
    ['case and outer spaces', '  BENCH press ', 'bench press'],
    ['punctuation and word order', 'Row - Seated (Cable)', 'cable row seated'],
    ['apostrophes', 'Farmer’s Carries', 'carry farmer'],
    ['plurals', 'Biceps Curls', 'bicep curl'],
    ['plurals in -es', 'Crunches Presses', 'crunch press'],
    ['spellings of fly', 'Flyes Flies Flys', 'fly fly fly'],
    ['equipment shorthand', 'DB BB KB', 'barbell dumbbell kettlebell'],
    ['closed compounds', 'Pullups', 'pull up'],
    ['one-arm and single-arm', 'One-Arm Row', 'arm row single'],
  ])('folds %s', (_, name, expectedKey) => {
    expect(normalizeExerciseName(name)).toBe(expectedKey);
  });

  it('keeps opposite directions distinct', () => {
    expect(normalizeExerciseName('Low to High Fly')).toBe('fly lowtohigh');
    expect(normalizeExerciseName('High to Low Fly')).toBe('fly hightolow');
  });

  it('keeps letters outside ASCII', () => {
    expect(normalizeExerciseName('Жим Bankdrücken')).toBe('bankdrücken жим');
  });
});

describe('createExerciseNameMatcher', () => {
  const legPress = { name: 'Leg press', aliases: ['Leg Press (Machine)'] };
  const matchName = createExerciseNameMatcher([legPress]);

  it.each(['Leg Press', 'Machine leg presses', 'legpress'])('matches "%s"', name => {
    expect(matchName(name)).toBe(legPress);
  });

  it.each(['Leg', 'Seated leg press', 'Leg prss', ''])('does not match "%s"', name => {
    expect(matchName(name)).toBeUndefined();
  });

  it('returns the first of two exercises with the same name', () => {
    const duplicate = { name: 'Leg Press', aliases: [] };

    expect(createExerciseNameMatcher([legPress, duplicate])('leg press')).toBe(legPress);
  });

  it('does not match one name without letters or digits to another', () => {
    expect(createExerciseNameMatcher([{ name: '💪', aliases: [] }])('🔥')).toBeUndefined();
  });
});
