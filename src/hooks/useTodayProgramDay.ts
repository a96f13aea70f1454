import { useMemo } from 'react';
import { getProgramTemplate } from '@/content/programs/programTemplates';
import { getProgramDay, type ProgramDay, type ProgramTemplate } from '@/domain/program';
import {
  findActiveRun,
  getRunPosition,
  planProgramDay,
  type ProgramRun,
} from '@/domain/programRun';
import { applyExerciseSwaps } from '@/domain/programSwaps';
import { estimateMinutes, type WorkoutPlan } from '@/domain/workoutPlan';
import { useStoreSelector, useStoreValue } from './useStoreValue';
import { useToday } from './useToday';

export type TodayProgramDay = {
  run: ProgramRun;
  /** With the swaps of `run` applied. */
  template: ProgramTemplate;
  day: ProgramDay;
  /** For `launchWorkout`. */
  plan: WorkoutPlan;
  minutes: number;
  /** False while the start date is in the future. */
  hasStarted: boolean;
};

/** Returns the next unfinished day of the active run, or undefined when no run is active. */
export function useTodayProgramDay(): TodayProgramDay | undefined {
  const run = useStoreSelector('programRuns', findActiveRun);
  const { getExercise } = useStoreValue('catalog');
  const today = useToday();
  return useMemo(() => {
    if (!run) {
      return undefined;
    }
    const bundledTemplate = getProgramTemplate(run.templateId);
    const template = applyExerciseSwaps(bundledTemplate, run.exerciseSwaps, getExercise);
    const position = getRunPosition(run);
    const day = getProgramDay(template, position);
    return {
      run,
      template,
      day,
      plan: planProgramDay(run, template, position),
      minutes: estimateMinutes(day.exercises, getExercise),
      hasStarted: run.startDate <= today,
    };
  }, [run, getExercise, today]);
}
