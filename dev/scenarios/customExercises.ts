import { createCustomExercise } from '@/domain/customExercise';
import type { Scenario } from './scenario';

/** A complete exercise, one with no muscles as an import leaves it, and an archived one. */
export const addCustomExercises: Scenario = ({ services, stores }) => {
  const createExercise = (name: string) => createCustomExercise(services.createId(), name);
  stores.customExercises.updateValue(exercises => [
    ...exercises,
    {
      ...createExercise('Belt squat on the old plate-loaded machine by the window'),
      type: 'compound',
      equipment: ['machine', 'band'],
      muscleScores: { quads: 80, glutes: 80, adductors: 40 },
      injuryTags: ['knee'],
      steps: ['Clip the belt to the lowest hook.', 'Squat until the lever touches the stop.'],
    },
    createExercise('Bench (competition grip)'),
    { ...createExercise('Tyre flip'), isArchived: true },
  ]);
};
