import { fireEvent, screen } from '@testing-library/react-native';
import { createEarlierWorkout, createHistoryScenario } from '@test/fixtures/history';
import { getExercise, repeatSet } from '@test/fixtures/workouts';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '@test/support/renderApp';

const BENCH = 'barbell-bench-press';

const createBenchWorkout = (daysAgo, weightKg) =>
  createEarlierWorkout(daysAgo, { [BENCH]: [{ weightKg, reps: 6 }] });

/** Estimated 1RMs of 96 kg on 14 December, 126 kg on 3 January and 120 kg on 12 January. */
const BENCH_WORKOUTS = [
  createBenchWorkout(30, 80),
  createBenchWorkout(10, 105),
  createBenchWorkout(1, 100),
];

async function openProgress(...workouts) {
  await renderApp(createHistoryScenario(...workouts));
  await openTab('Progress');
  await advanceTime(0);
}

const getChart = (name = /chart/) => screen.getByRole('slider', { name });

describe('exercise chart', () => {
  it('explains itself before the first workout', async () => {
    await openProgress();

    expect(screen.getByText(/^Finish a workout and each exercise gets a chart/)).toBeOnTheScreen();
  });

  it('says that one point is no trend yet', async () => {
    await openProgress(createBenchWorkout(1, 100));

    expect(screen.getByText(/^One entry in this range/)).toBeOnTheScreen();
  });

  it('summarises the trend for screen readers', async () => {
    await openProgress(...BENCH_WORKOUTS);

    expect(getChart()).toHaveAccessibleName(
      'Estimated 1RM chart, from 96 kg on 14 Dec 2026 to 120 kg on 12 Jan. Highest 126 kg on 3 Jan. Lowest 96 kg on 14 Dec 2026.',
    );
  });

  it('reads out the touched point', async () => {
    await openProgress(...BENCH_WORKOUTS);

    fireEvent(getChart(), 'responderGrant', { nativeEvent: { locationX: 0 } });

    expect(screen.getByText('96')).toBeOnTheScreen();
    expect(screen.getByText('Mon 14 Dec 2026')).toBeOnTheScreen();
  });

  it('steps through the points with a screen reader', async () => {
    await openProgress(...BENCH_WORKOUTS);

    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(getChart()).toHaveAccessibilityValue({ text: '126 kg on 3 Jan' });
  });

  it('switches to volume', async () => {
    await openProgress(...BENCH_WORKOUTS);

    await selectOption('Volume');

    expect(getChart(/^Volume chart/)).toHaveAccessibilityValue({ text: '600 kg on 12 Jan' });
  });

  it('leaves out points before the chosen range', async () => {
    await openProgress(createBenchWorkout(60, 50), ...BENCH_WORKOUTS);

    await pressButton('Time range, 3 months');
    await selectOption('1 month');

    expect(getChart(/from 96 kg/)).toBeOnTheScreen();
  });

  it('opens on all time when the last three months are empty', async () => {
    await openProgress(createBenchWorkout(400, 100));

    expect(getChart()).toHaveAccessibilityValue({ text: '120 kg on 9 Dec 2025' });
  });

  it('offers all time when the chosen range is empty', async () => {
    await openProgress(createBenchWorkout(400, 100));
    await pressButton('Time range, All time');
    await selectOption('1 month');

    await pressButton('Show all time');

    expect(getChart()).toHaveAccessibilityValue({ text: '120 kg on 9 Dec 2025' });
  });

  it.each([
    ['pull-up', { weightKg: 0, reps: 9 }, 'Most reps chart, with one entry: 9 reps on 12 Jan.'],
    [
      'plank',
      { weightKg: 0, reps: 1, durationSec: 75 },
      'Longest chart, with one entry: 75 s on 12 Jan.',
    ],
  ])('charts %s without a weight', async (exerciseId, set, summary) => {
    await openProgress(...BENCH_WORKOUTS, createEarlierWorkout(1, { [exerciseId]: [set] }));

    await pressButton(/^Exercise,/);
    await selectOption(new RegExp(`^${getExercise(exerciseId).name}`));

    expect(getChart()).toHaveAccessibleName(summary);
  });
});

it('charts the manual bodyweight where a date also has an imported one', async () => {
  const sample = { metric: 'bodyweight', date: '2027-01-12' } as const;
  await renderApp(({ stores }) =>
    stores.healthSamples.getValue().saveSamples([
      { ...sample, id: 'manual', source: 'manual', value: 82.4 },
      { ...sample, id: 'imported', source: 'health', value: 90 },
    ]),
  );
  await openTab('Progress');

  await pressButton('Body and health');

  expect(getChart()).toHaveAccessibleName('Bodyweight chart, with one entry: 82.4 kg on 12 Jan.');
});

it('opens the workout that set a record', async () => {
  await openProgress(...BENCH_WORKOUTS);

  await pressButton('Records');
  await pressButton(/^Heaviest/);

  expect(screen.getByText(/^Sun 3 Jan, /)).toBeOnTheScreen();
});

it('shows a past week of volume for all 18 muscles', async () => {
  await openProgress(createEarlierWorkout(7, { [BENCH]: repeatSet(10) }));

  await pressButton('All 18');
  await pressButton('Previous week');

  expect(screen.getAllByRole('button', { name: /hard sets/ })).toHaveLength(18);
  expect(screen.getByLabelText('Chest, 10 hard sets, In range, target 10 to 20')).toBeOnTheScreen();
});

describe('weak points', () => {
  it('stay locked until all four lifts are logged', async () => {
    await openProgress(...BENCH_WORKOUTS);

    expect(
      screen.getByText('Log squat, bench, deadlift and overhead press to unlock'),
    ).toBeOnTheScreen();
  });

  it('name the lagging lift and link to exercises for its muscles', async () => {
    await openProgress(
      createEarlierWorkout(1, {
        'barbell-back-squat': [{ weightKg: 100 }],
        [BENCH]: [{ weightKg: 60 }],
        'barbell-deadlift': [{ weightKg: 120 }],
        'barbell-overhead-press': [{ weightKg: 40 }],
      }),
    );
    expect(screen.getByText('Bench lags 20%')).toBeOnTheScreen();

    await pressButton('Train chest');

    expect(screen.getByRole('heading', { name: 'Chest' })).toBeOnTheScreen();
  });
});
