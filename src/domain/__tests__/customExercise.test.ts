import { createExerciseFixture, getExercise } from '@test/fixtures/workouts';
import {
  applyDraft,
  canMergeInto,
  createCustomExercise,
  createDuplicateFinder,
  findMissingField,
  toCustomExerciseDraft,
  type CustomExerciseDraft,
} from '@/domain/customExercise';

const blank = createCustomExercise('custom', '');
const draft: CustomExerciseDraft = {
  name: 'Sled push',
  type: 'compound',
  measurement: 'duration',
  equipment: ['machine'],
  primaryMuscleIds: ['quads'],
  secondaryMuscleIds: ['calves'],
  injuryTags: ['knee'],
  stepsText: 'Lean in.\nDrive.',
};

describe('applyDraft', () => {
  it('scores a primary muscle 80 and a secondary one 40', () => {
    expect(applyDraft(blank, draft).muscleScores).toEqual({ quads: 80, calves: 40 });
  });

  it('makes a muscle that has both roles primary', () => {
    const exercise = applyDraft(blank, { ...draft, secondaryMuscleIds: ['quads'] });

    expect(exercise.muscleScores).toEqual({ quads: 80 });
  });

  it('drops surplus whitespace and blank steps', () => {
    const exercise = applyDraft(blank, { ...draft, name: ' Sled  push ', stepsText: ' A \n\nB\n' });

    expect(exercise).toMatchObject({ name: 'Sled push', steps: ['A', 'B'] });
  });

  it('is reversed by toCustomExerciseDraft', () => {
    expect(toCustomExerciseDraft(applyDraft(blank, draft))).toEqual(draft);
  });
});

it.each([
  [{}, undefined],
  [{ name: ' !? ' }, 'name'],
  [{ name: 'Жим' }, undefined],
  [{ primaryMuscleIds: [] }, 'primaryMuscleIds'],
  [{ equipment: [] }, 'equipment'],
])('finds the missing field of a draft with %j', (overrides, expectedField) => {
  expect(findMissingField({ ...draft, ...overrides })).toBe(expectedField);
});

describe('createDuplicateFinder', () => {
  const row = createExerciseFixture({ id: 'row', name: 'Dumbbell row', aliases: ['Kroc row'] });

  it('ignores case, word order and shorthand', () => {
    expect(createDuplicateFinder([row], 'new')('ROWS (db)')).toBe(row);
  });

  it('allows the name of an alias', () => {
    expect(createDuplicateFinder([row], 'new')('Kroc row')).toBeUndefined();
  });

  it('allows an exercise to keep its own name', () => {
    expect(createDuplicateFinder([row], 'row')('Dumbbell row')).toBeUndefined();
  });
});

it('refuses to merge a timed exercise into a counted one', () => {
  expect(canMergeInto(applyDraft(blank, draft), getExercise('barbell-back-squat'))).toBe(false);
});

it('refuses a merge that would turn assistance into lifted weight', () => {
  const assisted = { ...blank, measurement: 'assisted-reps' };

  expect(canMergeInto(assisted, getExercise('pull-up'))).toBe(false);
});
