import { fireEvent, screen } from '@testing-library/react-native';
import { listSets } from '@/domain/workout';
import { createEarlierWorkout, createHistoryScenario } from '@test/fixtures/history';
import { getExercise, repeatSet } from '@test/fixtures/workouts';
import {
  advanceTime,
  enterText,
  openTab,
  pickDate,
  pressButton,
  queryButton,
  readActiveWorkout,
  readHistory,
  renderApp,
  renderTab,
  restartApp,
  user,
} from '@test/support/renderApp';
import { completeSnapshot } from '@test/support/storage';

const BENCH = 'barbell-bench-press';
const { name: BENCH_NAME } = getExercise(BENCH);

/** Tuesday 12 January, and Tuesday 5 January. */
const push = createEarlierWorkout(1, { [BENCH]: [{}] }, { name: 'Push' });
const oldPush = createEarlierWorkout(8, { [BENCH]: [{ weightKg: 90 }] }, { name: 'Old push' });

const openLog = (...workouts) => renderTab('Log', createHistoryScenario(...workouts));

async function openEditor() {
  const services = await openLog(push, oldPush);
  await pressButton(/^Push/);
  await pressButton('Edit');
  return services;
}

describe('list', () => {
  it('heads each week with its totals', async () => {
    await openLog(push, oldPush);

    expect(
      screen.getAllByText(/^(This week|Last week|1 h .*)$/).map(text => text.props.children),
    ).toEqual(['This week', '1 h · 500 kg', 'Last week', '1 h · 450 kg']);
  });

  it('starts at the week that the strip shows', async () => {
    await openLog(push, oldPush);

    await pressButton('Previous week');

    expect(queryButton(/^Push/)).toBeNull();
    expect(queryButton(/^Old push/)).toBeOnTheScreen();
  });

  it('filters to a day until the day is pressed again', async () => {
    await openLog(push, oldPush);

    await pressButton('Tuesday 12 January, trained');
    expect(queryButton(/^Old push/)).toBeNull();

    await pressButton('Tuesday 12 January, trained');
    expect(queryButton(/^Old push/)).toBeOnTheScreen();
  });

  it('jumps to a date of another year from the calendar', async () => {
    await openLog(push, createEarlierWorkout(365, { [BENCH]: [{}] }, { name: 'Last year' }));

    await pressButton('Go to a date');
    await pressButton('Previous year');
    await pressButton('Tuesday 13 January 2026, trained');

    expect(screen.getByText('12 – 18 January 2026')).toBeOnTheScreen();
    expect(queryButton(/^Last year/)).toBeOnTheScreen();
  });

  it('counts the intervals and work time of a HIIT workout', async () => {
    const intervals = repeatSet(3, { weightKg: 0, reps: 0, durationSec: 40 });
    await openLog(createEarlierWorkout(1, { 'push-up': intervals }, { source: 'hiit' }));

    expect(queryButton(/3 intervals · 2:00 work$/)).toBeOnTheScreen();
  });
});

describe('storage reads', () => {
  async function openLongLog(workoutCount) {
    const workouts = Array.from({ length: workoutCount }, (_, daysAgo) =>
      createEarlierWorkout(daysAgo, { [BENCH]: [{}] }),
    );
    const services = await renderApp((application, fakes) => {
      createHistoryScenario(...workouts)(application, fakes);
      completeSnapshot(application);
    });
    const getString = jest.spyOn(services.keyValueStore, 'getString');
    await restartApp(services);
    await openTab('Log');
    return () => getString.mock.calls.filter(([key]) => key.startsWith('workout/')).length;
  }

  it.each([70, 700])('launch and the first page read 30 of %i workouts', async workoutCount => {
    const countWorkoutReads = await openLongLog(workoutCount);

    expect(countWorkoutReads()).toBe(30);
  });

  it('the end of the list reads 30 more', async () => {
    const countWorkoutReads = await openLongLog(70);

    fireEvent(screen.getByTestId('log-list'), 'endReached');
    await advanceTime(0);

    expect(countWorkoutReads()).toBe(60);
  });
});

describe('detail', () => {
  it('shows the effort, note and records of a set', async () => {
    const set = { rpe: 8.5, note: 'Paused' };
    await openLog(oldPush, createEarlierWorkout(1, { [BENCH]: [set] }, { name: 'Push' }));

    await pressButton(/^Push.*2 records$/);

    expect(
      screen.getByLabelText(
        'Set 1 · 100 kg × 5 · RPE 8.5 · Estimated 1RM record · Heaviest record · Paused',
      ),
    ).toBeOnTheScreen();
  });

  it('deletes a workout, and restores it with Undo', async () => {
    const services = await openLog(push, oldPush);
    await pressButton(/^Push/);

    await pressButton('Workout options');
    await pressButton('Delete workout');
    expect(queryButton(/^Push/)).toBeNull();

    await pressButton('Undo');
    expect(queryButton(/^Push.*2 records$/)).toBeOnTheScreen();
    expect(readHistory(services).findWorkout(push.id)).toEqual(push);
  });
});

describe('summary', () => {
  async function repeatAndFinish() {
    const services = await openLog(oldPush);
    await pressButton('Previous week');
    await pressButton(/^Old push/);
    await pressButton('Repeat');
    await user.paste(screen.getByLabelText(`${BENCH_NAME} set 1 weight`), '100');
    await user.press(screen.getByLabelText(`${BENCH_NAME} set 1 done`));
    await pressButton('Finish');
    await advanceTime(1000);
    return services;
  }

  it('leads with the estimated 1RM record and its gain', async () => {
    await repeatAndFinish();

    expect(screen.getByText('116.7')).toBeOnTheScreen();
    expect(screen.getByText('+11.7 kg')).toBeOnTheScreen();
  });

  it('saves a note', async () => {
    const services = await repeatAndFinish();

    await pressButton('Add note');
    await enterText('Note', 'Easy');
    await pressButton('Save');

    const today = { first: '2027-01-13', last: '2027-01-13' };
    expect(readHistory(services).listWorkoutsInRange(today)).toMatchObject([{ note: 'Easy' }]);
  });

  it('moves to the current week of the Log on Done', async () => {
    await repeatAndFinish();

    await pressButton('Done');

    expect(queryButton(/^Old push · Today/)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('recomputes the records after a weight is lowered', async () => {
    const services = await openEditor();

    await user.paste(screen.getByLabelText(`${BENCH_NAME} set 1 weight`), '80');
    await pressButton('Save');

    expect(readHistory(services).listRecords()).toContainEqual(
      expect.objectContaining({ kind: 'maxWeight', value: 90, workoutId: oldPush.id }),
    );
  });

  it('moves the sets with the date', async () => {
    const services = await openEditor();

    await pickDate('Date', new Date('2027-01-02T00:00'));
    await pressButton('Save');

    const workout = readHistory(services).findWorkout(push.id);
    expect(workout.localDate).toBe('2027-01-02');
    expect(listSets(workout)[0].completedAt).toBe(Date.parse('2027-01-02T17:00'));
  });

  it('disables Save while the workout ends in the future', async () => {
    await openEditor();

    await pickDate('Date', new Date('2027-01-13T00:00'));
    await pickDate('End', new Date('2027-01-13T18:30'));

    expect(queryButton('Save')).toBeDisabled();
  });

  it.each([
    [`${BENCH_NAME} set 1 weight`, '9000'],
    ['Name', ' '],
  ])('disables Save while "%s" is "%s"', async (label, text) => {
    await openEditor();

    await user.paste(screen.getByLabelText(label), text);

    expect(queryButton('Save')).toBeDisabled();
  });

  it('asks before it discards changes', async () => {
    const services = await openEditor();
    await enterText('Name', 'Pull');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByText('Edit workout')).toBeNull();
    expect(readHistory(services).findWorkout(push.id)).toEqual(push);
  });

  it('stays open with its edits when the write fails', async () => {
    const services = await openEditor();
    await enterText('Name', 'Pull');
    services.keyValueStore.failWritesAfter(0);

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Pull')).toBeOnTheScreen();
  });

  it('logs a past workout on the chosen day, without starting a workout', async () => {
    const services = await openLog(oldPush);
    await pressButton('Monday 11 January');
    await pressButton('Add a workout');

    await pressButton('Add exercise');
    await user.press(screen.getByRole('checkbox', { name: new RegExp(`^${BENCH_NAME}`) }));
    await pressButton(/^Add 1/);
    await pressButton('Save');

    expect(queryButton(/^Workout · Mon 11 Jan.*3 sets · 1,350 kg/)).toBeOnTheScreen();
    expect(readActiveWorkout(services)).toBeNull();
  });
});
