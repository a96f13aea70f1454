import { listSets } from '@/domain/workout';
import {
  applySchedule,
  changeDate,
  changeEndTime,
  changeStartTime,
  createDefaultSchedule,
} from '@/domain/workoutSchedule';
import { createWorkoutFixture } from '@test/fixtures/workouts';

// The zone is America/New_York: clocks go forward on 14 March 2027 and back on 1 November 2026.
const createSchedule = (start, end) => ({
  localDate: start.slice(0, 10),
  startedAt: Date.parse(start),
  endedAt: Date.parse(end),
});
const createTime = time => Date.parse(`2020-06-01T${time}`);

const EVENING = createSchedule('2027-01-12T18:00', '2027-01-12T19:00');
const OVERNIGHT = createSchedule('2027-01-12T23:30', '2027-01-13T00:45');

describe('changeDate', () => {
  it('keeps the local start time on the other side of a clock change', () => {
    expect(changeDate(EVENING, '2026-07-01')).toEqual(
      createSchedule('2026-07-01T18:00', '2026-07-01T19:00'),
    );
  });

  it('keeps a workout that crosses midnight on its starting day', () => {
    expect(changeDate(OVERNIGHT, '2027-01-03')).toEqual(
      createSchedule('2027-01-03T23:30', '2027-01-04T00:45'),
    );
  });

  it('keeps the duration of a workout that spans a clock change', () => {
    const night = createSchedule('2027-01-12T01:30', '2027-01-12T02:30');

    expect(changeDate(night, '2027-03-14')).toEqual(
      createSchedule('2027-03-14T01:30-05:00', '2027-03-14T03:30-04:00'),
    );
  });
});

describe('changeStartTime', () => {
  it('keeps the date and the duration', () => {
    expect(changeStartTime(EVENING, createTime('23:45'))).toEqual(
      createSchedule('2027-01-12T23:45', '2027-01-13T00:45'),
    );
  });

  it('changes nothing when the same time is confirmed in a repeated hour', () => {
    const repeatedHour = createSchedule('2026-11-01T01:30:20-05:00', '2026-11-01T02:10-05:00');

    expect(changeStartTime(repeatedHour, createTime('01:30'))).toEqual(repeatedHour);
  });
});

describe('changeEndTime', () => {
  it('puts a time before the start on the next day', () => {
    expect(changeEndTime(OVERNIGHT, createTime('00:15'))).toEqual(
      createSchedule('2027-01-12T23:30', '2027-01-13T00:15'),
    );
  });

  it('brings an end after midnight back to the starting day', () => {
    expect(changeEndTime(OVERNIGHT, createTime('23:55'))).toEqual(
      createSchedule('2027-01-12T23:30', '2027-01-12T23:55'),
    );
  });

  it('reads the minute of the start as no duration rather than a whole day', () => {
    expect(changeEndTime(EVENING, createTime('18:00')).endedAt).toBe(EVENING.startedAt);
  });
});

describe('applySchedule', () => {
  const sets = ['18:10', '18:50'].map(time => ({ completedAt: Date.parse(`2027-01-12T${time}`) }));
  const workout = createWorkoutFixture({ 'barbell-bench-press': sets }, EVENING);
  const listSetTimes = schedule =>
    listSets(applySchedule(workout, schedule)).map(set => set.completedAt);

  it('shifts the sets with the start', () => {
    expect(listSetTimes(createSchedule('2027-01-05T07:00', '2027-01-05T08:00'))).toEqual(
      ['2027-01-05T07:10', '2027-01-05T07:50'].map(Date.parse),
    );
  });

  it('keeps the sets within a shortened workout', () => {
    expect(listSetTimes(createSchedule('2027-01-12T18:00', '2027-01-12T18:30'))).toEqual(
      ['2027-01-12T18:10', '2027-01-12T18:30'].map(Date.parse),
    );
  });
});

describe('createDefaultSchedule', () => {
  it('proposes an evening hour on an earlier day', () => {
    expect(createDefaultSchedule('2027-01-12', Date.parse('2027-01-13T09:00'))).toEqual(EVENING);
  });

  it('stays between midnight and now', () => {
    expect(createDefaultSchedule('2027-01-13', Date.parse('2027-01-13T00:20:30'))).toEqual(
      createSchedule('2027-01-13T00:00', '2027-01-13T00:20'),
    );
  });
});
