import fc from 'fast-check';
import { createBuilderContextFixture } from '@test/fixtures/builderContext';
import { createInjuryFixture, getExercise } from '@test/fixtures/workouts';
import { BUNDLED_EXERCISES } from '@/content/catalog';
import { EQUIPMENT } from '@/domain/exercise';
import { INJURY_AREAS } from '@/domain/injury';
import { MUSCLE_IDS } from '@/domain/muscle';
import { generateSession } from '@/domain/session-builder/generateSession';
import { createFocusGoal, createVolumeGapGoal } from '@/domain/session-builder/goals';

// The rules are restated here with literal values, and use none of the builder's functions.
const PUSH = ['chest', 'shoulders', 'triceps'];
const PULL = ['lats', 'traps', 'rear-delts', 'biceps', 'forearms'];
const LEGS = ['quads', 'glutes', 'hamstrings', 'calves', 'adductors', 'tibialis'];
const FOCUS_MUSCLES = {
  'full-body': MUSCLE_IDS,
  upper: [...PUSH, ...PULL],
  lower: [...LEGS, 'lower-back', 'abs', 'obliques'],
  push: PUSH,
  pull: PULL,
  legs: LEGS,
};
const TYPE_ORDER = ['compound', 'accessory', 'isolation'];

const getScore = (exercise, muscleId) => exercise.muscleScores[muscleId] ?? 0;
const listPrimaryMuscles = exercise => MUSCLE_IDS.filter(id => getScore(exercise, id) >= 60);
const findTopMuscle = exercise =>
  MUSCLE_IDS.reduce((top, id) => (getScore(exercise, id) > getScore(exercise, top) ? id : top));
const countMinutes = items =>
  items.reduce((sum, item) => sum + item.setCount * (item.type === 'compound' ? 3 : 2), 5);
const exceedsMuscleLimit = exercises =>
  MUSCLE_IDS.some(id => exercises.filter(exercise => getScore(exercise, id) >= 60).length > 2);

function matchesFocus(exercise, { focus, context }) {
  const topMuscle = findTopMuscle(exercise);
  if (focus === 'volume-gap') {
    const isRecovered = listPrimaryMuscles(exercise).every(id => context.readiness[id] >= 70);
    return isRecovered && context.weeklyVolume[topMuscle] < 10;
  }
  return focus in FOCUS_MUSCLES
    ? FOCUS_MUSCLES[focus].includes(topMuscle)
    : getScore(exercise, focus) >= 60;
}

function isEligible(exercise, input) {
  const { injuries, excludedExerciseIds } = input.context;
  return (
    exercise.movementPattern !== 'conditioning' &&
    !excludedExerciseIds.has(exercise.id) &&
    exercise.equipment.every(item => input.equipment.includes(item)) &&
    !injuries.some(
      ({ area, status }) => status === 'active' && exercise.injuryTags.includes(area),
    ) &&
    matchesFocus(exercise, input)
  );
}

const createPerMuscleArbitrary = value =>
  fc.record(Object.fromEntries(MUSCLE_IDS.map(id => [id, value])));
const exerciseIdsArbitrary = fc
  .array(fc.constantFrom(...BUNDLED_EXERCISES.map(({ id }) => id)), { maxLength: 40 })
  .map(ids => new Set(ids));
const injuryArbitrary = fc
  .record({
    area: fc.constantFrom(...INJURY_AREAS),
    status: fc.constantFrom('active', 'resolved'),
  })
  .map(createInjuryFixture);
const inputArbitrary = fc.record({
  minutes: fc.integer({ min: 3, max: 24 }).map(stepCount => stepCount * 5),
  focus: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(FOCUS_MUSCLES)) },
    { weight: 1, arbitrary: fc.constantFrom(...MUSCLE_IDS) },
    { weight: 1, arbitrary: fc.constant('volume-gap') },
  ),
  equipment: fc.subarray([...EQUIPMENT]),
  seed: fc.nat(),
  context: fc
    .record({
      injuries: fc.array(injuryArbitrary, { maxLength: 3 }),
      excludedExerciseIds: exerciseIdsArbitrary,
      loggedExerciseIds: exerciseIdsArbitrary,
      readiness: createPerMuscleArbitrary(fc.oneof(fc.constant(100), fc.nat(100))),
      weeklyVolume: createPerMuscleArbitrary(fc.nat(50).map(halfSetCount => halfSetCount / 2)),
    })
    .map(createBuilderContextFixture),
});

/** Calls `assertRule` with the session's exercises, each with its `setCount`. */
function assertForAnyInput(assertRule) {
  const property = fc.property(inputArbitrary, input => {
    const { focus, context } = input;
    const goal =
      focus === 'volume-gap' ? createVolumeGapGoal(context) : createFocusGoal(focus, context);
    const session = generateSession({ ...input, goal });
    const items = session.exercises.map(({ exerciseId, setCount }) => ({
      ...getExercise(exerciseId),
      setCount,
    }));
    assertRule(items, input, session);
  });
  fc.assert(property, { seed: 20270111, numRuns: 300 });
}

it('stays within the available time', () => {
  assertForAnyInput((items, input) => {
    expect(countMinutes(items)).toBeLessThanOrEqual(input.minutes);
  });
});

it('uses only exercises that fit the focus, equipment, injuries and exclusions', () => {
  assertForAnyInput((items, input) => {
    expect(items.filter(item => !isEligible(item, input))).toEqual([]);
  });
});

it('has at most 2 exercises for each primary muscle', () => {
  assertForAnyInput(items => expect(exceedsMuscleLimit(items)).toBe(false));
});

it('repeats no exercise', () => {
  assertForAnyInput(items => expect(new Set(items.map(({ id }) => id)).size).toBe(items.length));
});

it('gives each exercise 2 to 5 sets', () => {
  assertForAnyInput(items => {
    expect(items.filter(({ setCount }) => ![2, 3, 4, 5].includes(setCount))).toEqual([]);
  });
});

it('orders by type, readiness, score and name', () => {
  assertForAnyInput((items, { context }) => {
    const expectedItems = [...items].sort(
      (first, second) =>
        TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type) ||
        context.readiness[findTopMuscle(second)] - context.readiness[findTopMuscle(first)] ||
        getScore(second, findTopMuscle(second)) - getScore(first, findTopMuscle(first)) ||
        first.name.localeCompare(second.name, 'en'),
    );
    expect(items.map(({ id }) => id)).toEqual(expectedItems.map(({ id }) => id));
  });
});

it('names a limiting factor exactly when it fills less than 80% of the time', () => {
  assertForAnyInput((items, input, session) => {
    expect(session.limitingFactor !== null).toBe(countMinutes(items) * 5 < input.minutes * 4);
  });
});

it('fills less than 80% of the time only when no set or exercise can be added', () => {
  assertForAnyInput((items, input, session) => {
    fc.pre(input.focus !== 'volume-gap' && session.limitingFactor !== null);
    const addableExercises = BUNDLED_EXERCISES.filter(
      exercise =>
        isEligible(exercise, input) &&
        !items.some(({ id }) => id === exercise.id) &&
        !exceedsMuscleLimit([...items, exercise]),
    );
    expect([...addableExercises, ...items.filter(item => item.setCount < 5)]).toEqual([]);
  });
});

it('is empty only when no exercise is eligible', () => {
  assertForAnyInput((items, input) => {
    expect(items.length > 0).toBe(BUNDLED_EXERCISES.some(exercise => isEligible(exercise, input)));
  });
});
