import { createSessionRequestFixture, fillMuscles } from '@test/fixtures/builderContext';
import { createExerciseFixture, createInjuryFixture, getExercise } from '@test/fixtures/workouts';
import { listPrimaryMuscleIds } from '@/domain/exercise';
import {
  generateAlternativeSession,
  generateSession,
} from '@/domain/session-builder/generateSession';
import { createVolumeGapGoal } from '@/domain/session-builder/goals';

const buildSession = (inputs, context?) =>
  generateSession(createSessionRequestFixture(inputs, context));
const listIds = session => session.exercises.map(({ exerciseId }) => exerciseId);
const listPatterns = session => listIds(session).map(id => getExercise(id).movementPattern);
const listMuscles = session =>
  listIds(session).flatMap(id => listPrimaryMuscleIds(getExercise(id)));
const createChestExercise = (id, overrides = {}) =>
  createExerciseFixture({ ...getExercise('barbell-bench-press'), id, ...overrides });

describe.each(['bodyweight', 'dumbbell', 'band'])('45 minutes with only %s', equipment => {
  it.each([
    ['full-body', ['quads', 'hamstrings', 'chest', 'lats']],
    ['upper', ['chest', 'lats', 'shoulders']],
    ['lower', ['quads', 'hamstrings', 'glutes']],
    ['push', ['chest', 'shoulders', 'triceps']],
    ['pull', ['lats', 'biceps', 'rear-delts']],
    ['legs', ['quads', 'hamstrings', 'glutes']],
  ])('fills a %s session and trains %j', (focus, expectedMuscles) => {
    const session = buildSession({ focus, equipment: [equipment], minutes: 45 });

    expect(session.limitingFactor).toBeNull();
    expect(listMuscles(session)).toEqual(expect.arrayContaining(expectedMuscles));
  });
});

it('trains the biceps in a bodyweight pull session for every seed in [0, 50)', () => {
  const request = createSessionRequestFixture({
    focus: 'pull',
    equipment: ['bodyweight'],
    minutes: 45,
  });
  const seeds = Array.from({ length: 50 }, (_, seed) => seed);

  const seedsWithoutBiceps = seeds.filter(
    seed => !listMuscles(generateSession({ ...request, seed })).includes('biceps'),
  );

  expect(seedsWithoutBiceps).toEqual([]);
});

describe('selection', () => {
  it('gives 20 minutes of upper body to one press and one pull', () => {
    const session = buildSession({ focus: 'upper', minutes: 20 });

    expect(session.exercises.map(({ reason }) => reason.muscleId).sort()).toEqual([
      'chest',
      'lats',
    ]);
  });

  it('pairs a vertical pull with a row', () => {
    const session = buildSession({ focus: 'lats', minutes: 30 });

    expect(listPatterns(session).sort()).toEqual(['horizontal-pull', 'vertical-pull']);
  });

  it('prefers a staple', () => {
    const exercises = [createChestExercise('a', { priority: 'common' }), createChestExercise('b')];

    expect(listIds(buildSession({ focus: 'chest', minutes: 15 }, { exercises }))).toEqual(['b']);
  });

  it('prefers an exercise that the user has logged', () => {
    const context = {
      exercises: [createChestExercise('a'), createChestExercise('b')],
      loggedExerciseIds: new Set(['b']),
    };

    expect(buildSession({ focus: 'chest', minutes: 15 }, context).exercises).toMatchObject([
      { exerciseId: 'b', reason: { kind: 'logged' } },
    ]);
  });

  it('leaves a fatigued muscle out of a short session', () => {
    const readiness = fillMuscles(100, { chest: 20 });

    const session = buildSession({ focus: 'upper', minutes: 20 }, { readiness });

    expect(listMuscles(session)).not.toContain('chest');
  });

  it('leaves a muscle that is over its weekly target out of a short session', () => {
    const weeklyVolume = fillMuscles(0, { chest: 24 });

    const session = buildSession({ focus: 'upper', minutes: 20 }, { weeklyVolume });

    expect(listMuscles(session)).not.toContain('chest');
  });

  it('skips an archived exercise', () => {
    const exercises = [createChestExercise('a', { isArchived: true })];

    expect(listIds(buildSession({ focus: 'chest' }, { exercises }))).toEqual([]);
  });

  describe.each([{ priority: 'niche' }, { movementPattern: 'olympic-lift' }])('%j', overrides => {
    const exercises = [createChestExercise('fallback', overrides), createChestExercise('regular')];

    it('is skipped while another exercise fills the time', () => {
      const session = buildSession({ focus: 'chest', minutes: 25 }, { exercises });

      expect(listIds(session)).toEqual(['regular']);
    });

    it('is used when nothing else fills the time', () => {
      const session = buildSession({ focus: 'chest', minutes: 35 }, { exercises });

      expect(listIds(session)).toContain('fallback');
    });
  });

  it('prescribes high reps where the load is only the body', () => {
    const exercises = [getExercise('push-up')];

    const session = buildSession({ focus: 'chest' }, { exercises });

    expect(session.exercises[0].repRange).toEqual({ min: 12, max: 20 });
  });
});

describe('limiting factor', () => {
  it('is the equipment for the neck with a kettlebell', () => {
    expect(buildSession({ focus: 'neck', equipment: ['kettlebell'] })).toEqual({
      exercises: [],
      limitingFactor: 'equipment',
    });
  });

  it('is the injuries when they exclude every match', () => {
    const injuries = [createInjuryFixture({ area: 'neck' })];

    expect(buildSession({ focus: 'neck' }, { injuries }).limitingFactor).toBe('injuries');
  });

  it('is the exclusions when every match is marked "never suggest"', () => {
    const context = { exercises: [createChestExercise('a')], excludedExerciseIds: new Set(['a']) };

    expect(buildSession({ focus: 'chest' }, context).limitingFactor).toBe('exclusions');
  });

  it('is the muscle limit for two hours of chest', () => {
    expect(buildSession({ focus: 'chest', minutes: 120 }).limitingFactor).toBe('muscleLimit');
  });
});

describe('seeds', () => {
  it('gives the same session for the same seed', () => {
    expect(buildSession({ seed: 7 })).toEqual(buildSession({ seed: 7 }));
  });

  it('finds an alternative with other exercises', () => {
    const request = createSessionRequestFixture({ focus: 'push', equipment: ['dumbbell'] });
    const session = generateSession(request);

    const alternative = generateAlternativeSession(request, session.exercises);

    expect(listIds(alternative).sort()).not.toEqual(listIds(session).sort());
  });

  it('finds no alternative when the session has every match', () => {
    const request = createSessionRequestFixture({ focus: 'chest', equipment: ['band'] });

    expect(generateAlternativeSession(request, generateSession(request).exercises)).toBeUndefined();
  });
});

describe('volume gap goal', () => {
  function buildGapSession(minutes, context) {
    const request = createSessionRequestFixture({ minutes }, context);
    return generateSession({ ...request, goal: createVolumeGapGoal(request.context) });
  }

  it('starts with the muscle that is furthest under its target', () => {
    const weeklyVolume = fillMuscles(10, { chest: 7, lats: 1 });

    expect(buildGapSession(15, { weeklyVolume }).exercises[0].reason).toEqual({
      kind: 'underTarget',
      muscleId: 'lats',
    });
  });

  it('prescribes no more sets than close the gap', () => {
    const weeklyVolume = fillMuscles(10, { calves: 7 });

    expect(buildGapSession(60, { weeklyVolume })).toMatchObject({
      exercises: [{ setCount: 3 }],
      limitingFactor: 'quota',
    });
  });
});
