import { sumBy } from './collections';
import type { Equipment, ExerciseLookup } from './exercise';
import type { PerMuscle } from './muscle';
import { creditSetsToMuscles } from './volume';
import type { ProgramPosition } from './workout';
import { estimateMinutes, type PlannedExercise } from './workoutPlan';

export type ProgramPhase = 'base' | 'build' | 'peak' | 'deload';
export type ProgramDay = { name: string; exercises: readonly PlannedExercise[] };
export type ProgramWeek = { phase: ProgramPhase; days: readonly ProgramDay[] };

export type ProgramTemplate = {
  id: string;
  name: string;
  description: string;
  /** When and how to add load. */
  progression: string;
  goal: 'hypertrophy' | 'strength';
  level: 'beginner' | 'intermediate';
  equipment: readonly Equipment[];
  /** The exercise whose picture represents the program. */
  coverExerciseId: string;
  daysPerWeek: number;
  weeks: readonly ProgramWeek[];
};

/** Replacement exercise ids, keyed by the exercise id in the template. */
export type ExerciseSwaps = Readonly<Record<string, string>>;

export function getProgramWeek(template: ProgramTemplate, weekNumber: number): ProgramWeek {
  const week = template.weeks[weekNumber - 1];
  if (!week) {
    throw new RangeError(`Template "${template.id}" has no week ${weekNumber}`);
  }
  return week;
}

export function getProgramDay(template: ProgramTemplate, position: ProgramPosition): ProgramDay {
  const day = getProgramWeek(template, position.week).days[position.day - 1];
  if (!day) {
    throw new RangeError(`Template "${template.id}" has no day ${position.day}`);
  }
  return day;
}

export function countProgramDays(template: ProgramTemplate): number {
  return template.weeks.length * template.daysPerWeek;
}

export function countWeeklySets(week: ProgramWeek, getExercise: ExerciseLookup): PerMuscle<number> {
  return creditSetsToMuscles(
    week.days.flatMap(day => day.exercises),
    getExercise,
  );
}

/** Returns the mean duration of a day outside the deload weeks. */
export function estimateDayMinutes(template: ProgramTemplate, getExercise: ExerciseLookup): number {
  const days = template.weeks.filter(week => week.phase !== 'deload').flatMap(week => week.days);
  return Math.round(sumBy(days, day => estimateMinutes(day.exercises, getExercise)) / days.length);
}
