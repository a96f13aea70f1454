import { useMemo } from 'react';
import { readWorkoutReport, type WorkoutReport } from '@/application/workoutLog';
import { useStoreValue } from '@/hooks/useStoreValue';

/** Returns undefined when no workout has `workoutId`. */
export function useWorkoutReport(workoutId: string): WorkoutReport | undefined {
  const history = useStoreValue('history');
  const { getExercise } = useStoreValue('catalog');
  return useMemo(
    () => readWorkoutReport({ history, getExercise }, workoutId),
    [history, getExercise, workoutId],
  );
}
