import { createExerciseFixture, createInjuryFixture } from '@test/fixtures/workouts';
import { findExerciseCautions, findMuscleCautions } from '@/domain/cautions';

const squat = createExerciseFixture({ injuryTags: ['knee', 'hip'] });
const kneeInjury = createInjuryFixture({ area: 'knee' });

it('cautions an exercise that is tagged with the area of an active injury', () => {
  const injuries = [kneeInjury, createInjuryFixture({ area: 'wrist' })];

  expect(findExerciseCautions(squat, injuries)).toEqual([kneeInjury]);
});

it('ignores a resolved injury', () => {
  expect(findExerciseCautions(squat, [{ ...kneeInjury, status: 'resolved' }])).toEqual([]);
});

it.each([
  ['quads', 1],
  ['chest', 0],
])('gives the %s %d cautions for a knee injury', (muscleId, expectedCount) => {
  expect(findMuscleCautions(muscleId, [kneeInjury])).toHaveLength(expectedCount);
});
