import { addDays } from 'date-fns/addDays';
import { set as setDateParts } from 'date-fns/set';
import {
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
  type Timestamp,
} from './calendar';
import { clamp } from './numberRange';
import type { FinishedWorkout } from './workout';

export type WorkoutSchedule = Pick<FinishedWorkout, 'localDate' | 'startedAt' | 'endedAt'>;

const DEFAULT_START_HOUR = 18;

function getTimeOfDay(time: Timestamp): { hours: number; minutes: number } {
  const date = new Date(time);
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

function isSameTimeOfDay(first: Timestamp, second: Timestamp): boolean {
  const [firstTime, secondTime] = [getTimeOfDay(first), getTimeOfDay(second)];
  return firstTime.hours === secondTime.hours && firstTime.minutes === secondTime.minutes;
}

/** Returns the local hours and minutes of `time` on the day of `date`. */
function applyTimeOfDay(date: Date | Timestamp, time: Timestamp): Timestamp {
  return setDateParts(date, { ...getTimeOfDay(time), seconds: 0, milliseconds: 0 }).getTime();
}

function moveStart(
  schedule: WorkoutSchedule,
  localDate: LocalDate,
  startedAt: Timestamp,
): WorkoutSchedule {
  return { localDate, startedAt, endedAt: startedAt + schedule.endedAt - schedule.startedAt };
}

/**
 * Returns an evening hour on `date`, or as much of the last hour as lies on that date. A future
 * `date` stands for today.
 */
export function createDefaultSchedule(date: LocalDate, now: Timestamp): WorkoutSchedule {
  const today = toLocalDate(now);
  const localDate = date < today ? date : today;
  const midnight = parseLocalDate(localDate);
  const eveningStart = setDateParts(midnight, { hours: DEFAULT_START_HOUR }).getTime();
  const endedAt = Math.min(eveningStart + HOUR_MS, now - (now % MINUTE_MS));
  return { localDate, startedAt: Math.max(midnight.getTime(), endedAt - HOUR_MS), endedAt };
}

/** Keeps the local start time and the elapsed duration, also across a daylight saving change. */
export function changeDate(schedule: WorkoutSchedule, localDate: LocalDate): WorkoutSchedule {
  const dayCount = countDaysBetween(schedule.localDate, localDate);
  return moveStart(schedule, localDate, addDays(schedule.startedAt, dayCount).getTime());
}

/** Keeps the date and the duration. Only the hours and minutes of `time` are used. */
export function changeStartTime(schedule: WorkoutSchedule, time: Timestamp): WorkoutSchedule {
  const { localDate, startedAt } = schedule;
  return isSameTimeOfDay(time, startedAt)
    ? schedule
    : moveStart(schedule, localDate, applyTimeOfDay(parseLocalDate(localDate), time));
}

/** Only the hours and minutes of `time` are used. A time before the start is on the next day. */
export function changeEndTime(schedule: WorkoutSchedule, time: Timestamp): WorkoutSchedule {
  const { startedAt, endedAt } = schedule;
  if (isSameTimeOfDay(time, endedAt)) {
    return schedule;
  }
  if (isSameTimeOfDay(time, startedAt)) {
    return { ...schedule, endedAt: startedAt };
  }
  const sameDayEnd = applyTimeOfDay(startedAt, time);
  return {
    ...schedule,
    endedAt: sameDayEnd > startedAt ? sameDayEnd : applyTimeOfDay(addDays(startedAt, 1), time),
  };
}

/** Shifts each set by as much as the start moves, and keeps it between the start and the end. */
export function applySchedule(
  workout: FinishedWorkout,
  { localDate, startedAt, endedAt }: WorkoutSchedule,
): FinishedWorkout {
  const shiftTime = (time: Timestamp | null) =>
    time === null
      ? null
      : clamp(time + startedAt - workout.startedAt, { min: startedAt, max: endedAt });
  return {
    ...workout,
    localDate,
    startedAt,
    endedAt,
    exercises: workout.exercises.map(exercise => ({
      ...exercise,
      sets: exercise.sets.map(set => ({ ...set, completedAt: shiftTime(set.completedAt) })),
    })),
  };
}
