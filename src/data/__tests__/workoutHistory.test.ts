import { createWorkoutFixture, NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { HOUR_MS, parseLocalDate } from '@/domain/calendar';
import { getWorkoutReference } from '@/domain/workout';

const BENCH = 'barbell-bench-press';

function createBenchWorkout(date, weightKg, overrides = {}) {
  const startedAt = parseLocalDate(date).getTime() + 18 * HOUR_MS;
  return createWorkoutFixture({ [BENCH]: [{ weightKg }] }, { id: date, startedAt, ...overrides });
}

const december = createBenchWorkout('2026-12-30', 90);
const earlyJanuary = createBenchWorkout('2027-01-04', 100);
const midJanuary = createBenchWorkout('2027-01-11', 95);

function openHistory(workouts = [december, earlyJanuary, midJanuary]) {
  const history = openTestApplication().stores.history.getValue();
  history.saveWorkouts(workouts);
  return history;
}

const listIds = references => references.map(reference => reference.workoutId ?? reference.id);
const findHeaviest = history => history.listRecords().find(({ kind }) => kind === 'maxWeight');

describe('workouts by date', () => {
  it('lists the newest first, up to a limit', () => {
    expect(listIds(openHistory().listLatestReferences(2))).toEqual(['2027-01-11', '2027-01-04']);
  });

  it('lists from a date backwards', () => {
    const references = openHistory().listLatestReferences(5, '2027-01-04');

    expect(listIds(references)).toEqual(['2027-01-04', '2026-12-30']);
  });

  it('lists a range that spans two months', () => {
    const workouts = openHistory().listWorkoutsInRange({ first: '2026-12-30', last: '2027-01-10' });

    expect(listIds(workouts)).toEqual(['2026-12-30', '2027-01-04']);
  });

  it('finds a workout that started months before it ended', () => {
    const history = openHistory([createBenchWorkout('2026-10-01', 90, { endedAt: NOW })]);

    expect(listIds(history.listWorkoutsEndedSince(NOW - HOUR_MS))).toEqual(['2026-10-01']);
  });
});

describe('records', () => {
  it('keeps the heaviest set with the record that it exceeded', () => {
    expect(findHeaviest(openHistory())).toMatchObject({
      value: 100,
      previousValue: 90,
      date: '2027-01-04',
      setId: earlyJanuary.exercises[0].sets[0].id,
    });
  });

  it('counts a first performance as a record of each kind', () => {
    const records = openHistory().listWorkoutRecords(december);

    expect(records.map(record => record.kind)).toEqual(['e1rm', 'maxWeight', 'maxReps']);
  });

  it('leaves a tie to the earlier workout', () => {
    const history = openHistory([earlyJanuary, createBenchWorkout('2027-01-11', 100)]);

    expect(history.countWorkoutRecords('2027-01-11')).toBe(0);
  });

  it('passes the record to a later workout when its holder is deleted', () => {
    const history = openHistory();

    history.removeWorkouts([earlyJanuary.id]);

    expect(findHeaviest(history)).toMatchObject({ value: 95, previousValue: 90 });
  });

  it('withdraws later records when an earlier workout is edited above them', () => {
    const history = openHistory();

    history.saveWorkouts([createBenchWorkout('2026-12-30', 120)]);

    expect(history.countWorkoutRecords(earlyJanuary.id)).toBe(0);
  });

  it('has none after the last workout is deleted', () => {
    const history = openHistory([december]);

    history.removeWorkouts([december.id]);

    expect(history.listRecords()).toEqual([]);
  });
});

describe('an assisted exercise, after 8 reps with 30 kg of assistance', () => {
  it.each([
    ['more reps with the same assistance', [{ weightKg: 30, reps: 9 }], 9],
    ['more reps with less assistance', [{ weightKg: 25, reps: 9 }], 9],
    ['more reps with more assistance', [{ weightKg: 40, reps: 12 }], 8],
    [
      'a last set with more assistance',
      [
        { weightKg: 30, reps: 9 },
        { weightKg: 50, reps: 15 },
      ],
      9,
    ],
  ])('has, after %s (%j), a record of %d reps', (_description, sets, expectedReps) => {
    const firstSets = [{ weightKg: 30, reps: 8 }];
    const history = openHistory([
      createWorkoutFixture({ 'assisted-pull-up': firstSets }, { startedAt: december.startedAt }),
    ]);

    history.saveWorkouts([createWorkoutFixture({ 'assisted-pull-up': sets })]);

    expect(history.listRecords()).toMatchObject([{ kind: 'maxReps', value: expectedReps }]);
  });
});

describe('previous sets', () => {
  it('come from the newest workout', () => {
    expect(openHistory().listPreviousSets(BENCH)).toMatchObject([{ weightKg: 95 }]);
  });

  it('come from before a given workout, across a year', () => {
    const sets = openHistory().listPreviousSets(BENCH, getWorkoutReference(earlyJanuary));

    expect(sets).toMatchObject([{ weightKg: 90 }]);
  });

  it('skip a workout with no hard set', () => {
    const warmUpOnly = createWorkoutFixture({ [BENCH]: [{ kind: 'warmup', weightKg: 20 }] });

    expect(openHistory([december, warmUpOnly]).listPreviousSets(BENCH)).toMatchObject([
      { weightKg: 90 },
    ]);
  });
});
