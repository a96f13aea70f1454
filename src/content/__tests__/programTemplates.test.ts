import { getExercise } from '@test/fixtures/workouts';
import { findBundledExercise } from '@/content/catalog';
import { getProgramTemplate, PROGRAM_TEMPLATES } from '@/content/programs/programTemplates';
import { sumBy } from '@/domain/collections';
import { countWeeklySets } from '@/domain/program';
import { estimateMinutes } from '@/domain/workoutPlan';

const listDays = template => template.weeks.flatMap(week => week.days);
const listPlannedExercises = template => listDays(template).flatMap(day => day.exercises);
const countSets = week =>
  sumBy(
    week.days.flatMap(day => day.exercises),
    ({ setCount }) => setCount,
  );

it('offers the eight templates', () => {
  expect(PROGRAM_TEMPLATES.map(template => template.id)).toEqual([
    'full-body',
    'upper-lower',
    'push-pull-legs',
    'bro-split',
    'five-by-five',
    'dumbbells-at-home',
    'bodyweight-only',
    'glute-focus',
  ]);
});

describe.each(PROGRAM_TEMPLATES)('$name', template => {
  const exerciseIds = listPlannedExercises(template).map(planned => planned.exerciseId);

  it('uses only bundled exercises', () => {
    expect(exerciseIds.filter(id => !findBundledExercise(id))).toEqual([]);
  });

  it('has one of its exercises as its cover', () => {
    expect(exerciseIds).toContain(template.coverExerciseId);
  });

  it('lists exactly the equipment that its exercises need', () => {
    const neededEquipment = exerciseIds.flatMap(id => getExercise(id).equipment);

    expect(new Set(neededEquipment)).toEqual(new Set(template.equipment));
  });

  it('gives a rep range to every exercise that is not timed, and to no other', () => {
    const mismatches = listPlannedExercises(template).filter(
      ({ exerciseId, repRange }) =>
        (getExercise(exerciseId).measurement === 'duration') !== (repRange === null),
    );

    expect(mismatches).toEqual([]);
  });

  it('repeats no exercise within a day', () => {
    const daysWithRepeats = listDays(template).filter(
      ({ exercises }) =>
        new Set(exercises.map(planned => planned.exerciseId)).size < exercises.length,
    );

    expect(daysWithRepeats).toEqual([]);
  });

  it('keeps every day within 70 minutes', () => {
    const minutes = listDays(template).map(day => estimateMinutes(day.exercises, getExercise));

    expect(Math.max(...minutes)).toBeLessThanOrEqual(70);
  });

  it('changes its rep ranges between the base and the peak', () => {
    const findRepRange = phase =>
      template.weeks.find(week => week.phase === phase).days[0].exercises[0].repRange;

    expect(findRepRange('peak')).not.toEqual(findRepRange('base'));
  });

  it('has a deload with at most 70% of the sets of week 1', () => {
    const deloadWeek = template.weeks.find(week => week.phase === 'deload');

    expect(countSets(deloadWeek) / countSets(template.weeks[0])).toBeLessThanOrEqual(0.7);
  });
});

describe.each(PROGRAM_TEMPLATES.filter(({ goal }) => goal === 'hypertrophy'))('$name', template => {
  it.each(['chest', 'lats', 'quads', 'hamstrings', 'glutes'])(
    'gives %s 10 to 20 sets in every week but the deload',
    muscleId => {
      const setCounts = template.weeks
        .filter(week => week.phase !== 'deload')
        .map(week => countWeeklySets(week, getExercise)[muscleId]);

      expect(Math.min(...setCounts)).toBeGreaterThanOrEqual(10);
      expect(Math.max(...setCounts)).toBeLessThanOrEqual(20);
    },
  );
});

it('alternates the 5×5 workouts across weeks', () => {
  const dayNames = listDays(getProgramTemplate('five-by-five')).map(day => day.name);

  expect(dayNames.slice(0, 6)).toEqual([
    'Workout A',
    'Workout B',
    'Workout A',
    'Workout B',
    'Workout A',
    'Workout B',
  ]);
});

it('gives the glutes more sets than any other muscle in Glute focus', () => {
  const { glutes, ...otherMuscles } = countWeeklySets(
    getProgramTemplate('glute-focus').weeks[0],
    getExercise,
  );

  expect(glutes).toBeGreaterThan(Math.max(...Object.values(otherMuscles)));
});
