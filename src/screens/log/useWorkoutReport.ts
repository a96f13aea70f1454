import { useMemo } from 'react';
import type { PersonalRecord } from '@/domain/records';
import type { FinishedWorkout } from '@/domain/workout';
import {
  computeWorkoutTotals,
  listWorkedMuscles,
  type WorkedMuscle,
  type WorkoutTotals,
} from '@/domain/workoutTotals';
import { useStoreValue } from '@/hooks/useStoreValue';

export type WorkoutReport = {
  workout: FinishedWorkout;
  totals: WorkoutTotals;
  records: PersonalRecord[];
  muscles: WorkedMuscle[];
};

/** Returns undefined when no workout has `workoutId`. */
export function useWorkoutReport(workoutId: string): WorkoutReport | undefined {
  const history = useStoreValue('history');
  const { getExercise } = useStoreValue('catalog');
  return useMemo(() => {
    const workout = history.findWorkout(workoutId);
    return (
      workout && {
        workout,
        totals: computeWorkoutTotals(workout, getExercise),
        records: history.listWorkoutRecords(workout),
        muscles: listWorkedMuscles(workout, getExercise),
      }
    );
  }, [history, getExercise, workoutId]);
}
