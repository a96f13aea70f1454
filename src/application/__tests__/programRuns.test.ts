import { createProgramScenario } from '@dev/scenarios/programRuns';
import { NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { listWorkoutIds } from '@test/support/storage';
import { leaveProgram, skipProgramDay, startProgram } from '@/application/programRuns';
import { finishWorkout, startWorkout } from '@/application/workoutLifecycle';
import { getProgramTemplate } from '@/content/programs/programTemplates';
import { StorageWriteError } from '@/data/errors';
import {
  findPreviousPosition,
  findRecentlyCompletedRun,
  getDayStatus,
  getRunPosition,
  planProgramDay,
} from '@/domain/programRun';

/** 6 weeks of 3 days. */
const template = getProgramTemplate('full-body');
const otherProgram = { templateId: 'bro-split', startDate: '2027-01-13', exerciseSwaps: {} };

function openWithRun(overrides = {}, startOffsetDays = 0) {
  const application = openTestApplication();
  createProgramScenario(template.id, overrides, startOffsetDays)(application, application.services);
  return application;
}

const listRuns = ({ stores }) => stores.programRuns.getValue();
const getRun = application => listRuns(application)[0];
const getPosition = application => getRunPosition(getRun(application));

function startDay(application, position = getPosition(application)) {
  startWorkout(application, planProgramDay(getRun(application), template, position));
  application.stores.activeWorkout.updateWorkout(workout => ({
    ...workout,
    exercises: workout.exercises.map(exercise => ({
      ...exercise,
      sets: exercise.sets.map(set => ({ ...set, done: true, completedAt: NOW })),
    })),
  }));
}

function completeDay(application, position?) {
  startDay(application, position);
  return finishWorkout(application);
}

it('abandons the active run when another program starts', () => {
  const application = openWithRun();

  startProgram(application, otherProgram);

  expect(listRuns(application).map(run => run.status)).toEqual(['abandoned', 'active']);
});

describe('finishing a workout', () => {
  it('advances the day', () => {
    const application = openWithRun();

    completeDay(application);

    expect(getPosition(application)).toEqual({ week: 1, day: 2 });
  });

  it('advances the week after its last day', () => {
    const application = openWithRun({ currentDay: 3 });

    completeDay(application);

    expect(getPosition(application)).toEqual({ week: 2, day: 1 });
  });

  it('completes the run after the last day', () => {
    const application = openWithRun({ currentWeek: 6, currentDay: 3 });

    completeDay(application);

    expect(getRun(application)).toMatchObject({ status: 'completed', endDate: '2027-01-13' });
  });

  it('moves a future start date to the date of the workout', () => {
    const application = openWithRun({}, 5);

    completeDay(application);

    expect(getRun(application).startDate).toBe('2027-01-13');
  });

  it('does not advance for a repeated day', () => {
    const application = openWithRun({ currentDay: 2 });

    completeDay(application, { week: 1, day: 1 });

    expect(getPosition(application)).toEqual({ week: 1, day: 2 });
  });

  it('does not advance for a workout outside the program', () => {
    const application = openWithRun();
    startWorkout(application, { name: 'Workout', source: 'free', exercises: [] });

    finishWorkout(application);

    expect(getPosition(application)).toEqual({ week: 1, day: 1 });
  });

  it('does not advance again when its day was skipped meanwhile', () => {
    const application = openWithRun();
    startDay(application);
    skipProgramDay(application, getRun(application));

    finishWorkout(application);

    expect(getPosition(application)).toEqual({ week: 1, day: 2 });
  });

  it('advances neither its abandoned run nor the run that replaced it', () => {
    const application = openWithRun();
    startDay(application);
    startProgram(application, otherProgram);

    finishWorkout(application);

    expect(listRuns(application).map(run => run.currentDay)).toEqual([1, 1]);
  });
});

describe('a kill while finishing', () => {
  /** Finishes with `writeCount` writes left, and returns the application after a restart. */
  function interruptFinish(writeCount) {
    const application = openWithRun();
    const { keyValueStore } = application.services;
    startDay(application);
    keyValueStore.failWritesAfter(writeCount);
    try {
      finishWorkout(application);
    } catch (error) {
      if (!(error instanceof StorageWriteError)) throw error;
    }
    keyValueStore.allowWrites();
    return openTestApplication(application.services);
  }

  function countFinishWrites() {
    const application = openWithRun();
    startDay(application);
    const spies = ['set', 'remove'].map(name =>
      jest.spyOn(application.services.keyValueStore, name),
    );
    finishWorkout(application);
    return spies.flatMap(spy => spy.mock.calls).length;
  }

  const readState = application => ({
    day: getRun(application).currentDay,
    loggedCount: listWorkoutIds(application).length,
    isInProgress: application.stores.activeWorkout.getValue().workout !== null,
  });
  const FINISHED_STATE = { day: 2, loggedCount: 1, isInProgress: false };

  it('keeps the workout in progress and the day unchanged when nothing was written', () => {
    expect(readState(interruptFinish(0))).toEqual({ day: 1, loggedCount: 0, isInProgress: true });
  });

  it.each(Array.from({ length: countFinishWrites() + 1 }, (_, writeCount) => writeCount))(
    'after %i writes ends with one workout and one advance',
    writeCount => {
      const application = interruptFinish(writeCount);

      if (readState(application).isInProgress) finishWorkout(application);

      expect(readState(application)).toEqual(FINISHED_STATE);
    },
  );
});

describe('changing the history', () => {
  it('does not move the run when its workout is edited', () => {
    const application = openWithRun();
    const workout = completeDay(application);

    application.stores.history.getValue().saveWorkouts([{ ...workout, note: 'Edited' }]);

    expect(getPosition(application)).toEqual({ week: 1, day: 2 });
  });

  it('does not rewind the run when its workout is deleted', () => {
    const application = openWithRun();
    const workout = completeDay(application);

    application.stores.history.getValue().removeWorkouts([workout.id]);

    expect(getPosition(application)).toEqual({ week: 1, day: 2 });
  });
});

describe('the status of a day', () => {
  function listFirstWeekStatuses(application) {
    const run = getRun(application);
    return [1, 2, 3].map(day => getDayStatus(run, { week: 1, day }));
  }

  it('distinguishes a finished day from a skipped one', () => {
    const application = openWithRun();

    completeDay(application);
    skipProgramDay(application, getRun(application));

    expect(listFirstWeekStatuses(application)).toEqual(['done', 'skipped', 'current']);
  });

  it('becomes done when a skipped day is repeated', () => {
    const application = openWithRun();
    skipProgramDay(application, getRun(application));

    completeDay(application, { week: 1, day: 1 });

    expect(listFirstWeekStatuses(application)).toEqual(['done', 'current', 'future']);
  });
});

describe('undoing a skip', () => {
  it('reopens a run that the skip completed', () => {
    const application = openWithRun({ currentWeek: 6, currentDay: 3 });
    const undoSkip = skipProgramDay(application, getRun(application));

    undoSkip();

    expect(getRun(application)).toMatchObject({ status: 'active', endDate: null });
  });

  it('does not revive a run that was left since', () => {
    const application = openWithRun();
    const undoSkip = skipProgramDay(application, getRun(application));
    leaveProgram(application);

    undoSkip();

    expect(getRun(application).status).toBe('abandoned');
  });
});

it('finds the previous day across a week boundary', () => {
  const run = getRun(openWithRun({ currentWeek: 2 }));

  expect(findPreviousPosition(run, template)).toEqual({ week: 1, day: 3 });
});

it.each([
  ['2027-01-19', true],
  ['2027-01-20', false],
])('on %s, a run completed on 13 January is recent: %s', (today, isRecent) => {
  const runs = listRuns(openWithRun({ status: 'completed', endDate: '2027-01-13' }));

  expect(findRecentlyCompletedRun(runs, today) !== undefined).toBe(isRecent);
});
