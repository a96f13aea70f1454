import { BUNDLED_EXERCISES, findBundledExercise } from '@/content/catalog';
import { getMuscleScore, listPrimaryMuscleIds } from '@/domain/exercise';
import { MUSCLE_IDS } from '@/domain/muscle';

const listIds = predicate => BUNDLED_EXERCISES.filter(predicate).map(exercise => exercise.id);
const listDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index);
const isOutsideRange = (value, min, max) => value < min || value > max;
const hasPrimaryMuscle = (exercise, muscleId) => listPrimaryMuscleIds(exercise).includes(muscleId);

describe('findBundledExercise', () => {
  it.each([
    ['barbell-back-squat', 'Back squat'],
    ['barbell-bench-press', 'Bench press'],
    ['barbell-deadlift', 'Deadlift'],
    ['barbell-overhead-press', 'Overhead press'],
  ])('finds the main lift %s', (id, expectedName) => {
    expect(findBundledExercise(id)?.name).toBe(expectedName);
  });

  it('returns undefined for an unknown id', () => {
    expect(findBundledExercise('sandbag-shouldering')).toBeUndefined();
  });

  it('derives the photo paths from the id', () => {
    expect(findBundledExercise('plank')?.photos).toEqual([
      'assets/exercises/plank/start.webp',
      'assets/exercises/plank/end.webp',
    ]);
  });
});

describe('catalog coverage', () => {
  it('has at least 250 exercises', () => {
    expect(BUNDLED_EXERCISES.length).toBeGreaterThanOrEqual(250);
  });

  it.each([
    ['bodyweight', 40],
    ['dumbbell', 40],
    ['barbell', 35],
    ['machine', 30],
    ['cable', 25],
    ['kettlebell', 15],
    ['band', 20],
  ])('has enough %s exercises', (equipment, minCount) => {
    const ids = listIds(exercise => exercise.equipment.includes(equipment));

    expect(ids.length).toBeGreaterThanOrEqual(minCount);
  });

  it.each(MUSCLE_IDS)('has enough exercises with %s as a primary muscle', muscleId => {
    const minCount = ['neck', 'tibialis'].includes(muscleId) ? 3 : 6;
    const ids = listIds(exercise => hasPrimaryMuscle(exercise, muscleId));

    expect(ids.length).toBeGreaterThanOrEqual(minCount);
  });

  it.each(['bodyweight', 'dumbbell', 'band'])(
    'trains the push, pull, leg and ab muscles with %s alone',
    equipment => {
      const trainedMuscleIds = BUNDLED_EXERCISES.filter(
        exercise =>
          exercise.movementPattern !== 'conditioning' &&
          exercise.equipment.every(item => item === equipment),
      ).flatMap(listPrimaryMuscleIds);

      expect(trainedMuscleIds).toEqual(
        expect.arrayContaining([
          ...['chest', 'shoulders', 'triceps'],
          ...['lats', 'traps', 'rear-delts', 'biceps'],
          ...['quads', 'hamstrings', 'glutes', 'calves'],
          'abs',
        ]),
      );
    },
  );

  it('has no kettlebell exercise for the neck', () => {
    expect(
      listIds(
        exercise => exercise.equipment.includes('kettlebell') && hasPrimaryMuscle(exercise, 'neck'),
      ),
    ).toEqual([]);
  });
});

describe('catalog text', () => {
  it('has unique ids', () => {
    expect(listDuplicates(BUNDLED_EXERCISES.map(exercise => exercise.id))).toEqual([]);
  });

  it('has kebab-case ids', () => {
    expect(listIds(exercise => !/^[a-z]+(-[a-z]+)*$/.test(exercise.id))).toEqual([]);
  });

  it('has names of at most 30 characters', () => {
    expect(listIds(exercise => exercise.name.length > 30)).toEqual([]);
  });

  it.each([
    ['steps', 3, 7],
    ['cues', 2, 4],
    ['mistakes', 2, 4],
  ])('keeps the number of %s in [%i, %i]', (field, min, max) => {
    expect(listIds(exercise => isOutsideRange(exercise[field].length, min, max))).toEqual([]);
  });

  it.each(['steps', 'cues', 'mistakes'])('shares no %s between exercises', field => {
    expect(listDuplicates(BUNDLED_EXERCISES.flatMap(exercise => exercise[field]))).toEqual([]);
  });
});

describe('catalog scores', () => {
  it('uses multiples of 5 in [10, 100]', () => {
    const isInvalidScore = score => score % 5 !== 0 || isOutsideRange(score, 10, 100);

    expect(listIds(exercise => Object.values(exercise.muscleScores).some(isInvalidScore))).toEqual(
      [],
    );
  });

  it('gives each exercise 1 to 3 primary muscles', () => {
    expect(
      listIds(exercise => isOutsideRange(listPrimaryMuscleIds(exercise).length, 1, 3)),
    ).toEqual([]);
  });

  it('scores the chest at least 80 wherever it is primary', () => {
    expect(
      listIds(
        exercise => hasPrimaryMuscle(exercise, 'chest') && getMuscleScore(exercise, 'chest') < 80,
      ),
    ).toEqual([]);
  });

  it('has chest isolation exercises at three score levels', () => {
    const scores = BUNDLED_EXERCISES.filter(
      exercise => exercise.type === 'isolation' && hasPrimaryMuscle(exercise, 'chest'),
    ).map(exercise => getMuscleScore(exercise, 'chest'));

    expect(new Set(scores)).toEqual(new Set([80, 85, 90]));
  });

  it.each([
    ['chest', ['barbell-bench-press']],
    ['shoulders', ['barbell-overhead-press']],
    ['lats', ['pull-up']],
    ['glutes', ['barbell-hip-thrust']],
    ['quads', ['barbell-back-squat', 'barbell-front-squat', 'machine-hack-squat']],
    ['hamstrings', ['barbell-romanian-deadlift', 'machine-seated-leg-curl']],
  ])('reserves a %s score of 100 for its reference exercises', (muscleId, expectedIds) => {
    expect(listIds(exercise => getMuscleScore(exercise, muscleId) === 100).sort()).toEqual(
      expectedIds,
    );
  });

  it('scores the equipment variants of a movement within 20 points on primary muscles', () => {
    const getMovementId = ({ id }) =>
      id.replace(/^(barbell|dumbbell|kettlebell|machine|smith|cable|band)-/, '');
    const inconsistentPairs = BUNDLED_EXERCISES.flatMap(first =>
      BUNDLED_EXERCISES.filter(second => getMovementId(first) === getMovementId(second))
        .filter(second =>
          listPrimaryMuscleIds(first).some(
            muscleId => getMuscleScore(first, muscleId) - getMuscleScore(second, muscleId) > 20,
          ),
        )
        .map(second => [first.id, second.id]),
    );

    expect(inconsistentPairs).toEqual([]);
  });
});

describe('catalog injury tags', () => {
  it('gives each exercise at least one tag', () => {
    expect(listIds(exercise => exercise.injuryTags.length === 0)).toEqual([]);
  });

  it.each([
    ['knee', ['squat', 'lunge', 'knee-extension', 'knee-flexion', 'conditioning']],
    ['hip', ['squat', 'lunge', 'hinge', 'hip-extension', 'hip-abduction', 'hip-adduction']],
    ['ankle', ['squat', 'lunge', 'calf-raise', 'dorsiflexion']],
    ['lower-back', ['hinge', 'olympic-lift', 'carry', 'hip-extension']],
    ['lower-back', ['trunk-flexion', 'trunk-extension', 'trunk-rotation', 'trunk-stability']],
    ['shoulder', ['horizontal-push', 'incline-push', 'vertical-push', 'dip', 'chest-fly']],
    ['shoulder', ['horizontal-pull', 'vertical-pull', 'pullover']],
    ['shoulder', ['shoulder-raise', 'rear-delt-fly', 'shoulder-rotation']],
    ['elbow', ['horizontal-push', 'incline-push', 'vertical-push', 'dip']],
    ['elbow', ['horizontal-pull', 'vertical-pull', 'elbow-flexion', 'elbow-extension']],
    ['wrist', ['wrist', 'dip', 'carry', 'olympic-lift']],
    ['neck', ['neck', 'shrug', 'vertical-push']],
  ])('tags %s on every exercise of %j', (injuryArea, movementPatterns) => {
    expect(
      listIds(
        exercise =>
          movementPatterns.includes(exercise.movementPattern) &&
          !exercise.injuryTags.includes(injuryArea),
      ),
    ).toEqual([]);
  });
});
