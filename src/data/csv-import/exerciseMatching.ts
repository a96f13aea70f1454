import { BUNDLED_EXERCISES } from '@/content/catalog';
import { groupBy } from '@/domain/collections';
import type { Exercise, Measurement } from '@/domain/exercise';
import { createExerciseNameMatcher, normalizeExerciseName } from '@/domain/exerciseName';
import { createExerciseSuggester, isAssistedName } from '@/domain/exerciseSuggestion';
import type { FileSet, FileWorkout } from './workoutFile';

export type UnknownExercise = {
  /** Its most used spelling. */
  name: string;
  /** Every spelling in the file. */
  spellings: readonly string[];
  setCount: number;
  /** For the custom exercise that it becomes unless the user matches it. */
  measurement: Measurement;
  suggestion: Exercise | undefined;
};

export type ExerciseMatches = {
  /** The names that are an exact name or alias. */
  knownExercises: ReadonlyMap<string, Exercise>;
  /** Most sets first. */
  unknownExercises: readonly UnknownExercise[];
};

// This module loads with the first import, so these indexes are built once and not at launch.
const findBundledMatch = createExerciseNameMatcher(BUNDLED_EXERCISES);
const suggestExercise = createExerciseSuggester(BUNDLED_EXERCISES);

function inferMeasurement(name: string, sets: readonly FileSet[]): Measurement {
  if (isAssistedName(name)) {
    return 'assisted-reps';
  }
  if (sets.some(set => set.seconds > 0) && sets.every(set => set.reps === 0 && !set.isCardio)) {
    return 'duration';
  }
  return sets.every(set => set.weight === 0) ? 'bodyweight-reps' : 'weight-reps';
}

export function matchExercises(
  workouts: readonly FileWorkout[],
  customExercises: readonly Exercise[],
): ExerciseMatches {
  const findCustomMatch = createExerciseNameMatcher(customExercises);
  const fileExercises = workouts.flatMap(workout => workout.exercises);
  const entries = [...groupBy(fileExercises, ({ name }) => name)]
    .map(([name, group]) => ({
      name,
      sets: group.flatMap(({ sets }) => sets),
      // A name with no letter or digit matches nothing but itself.
      exercise:
        findBundledMatch(name) ??
        findCustomMatch(name) ??
        customExercises.find(exercise => exercise.name === name),
    }))
    .sort((first, second) => second.sets.length - first.sets.length);

  const unknownEntries = entries.filter(entry => !entry.exercise);
  const unknownGroups = groupBy(unknownEntries, ({ name }) => normalizeExerciseName(name) || name);
  const unknownExercises = [...unknownGroups.values()].map((group): UnknownExercise => {
    const spellings = group.map(entry => entry.name);
    const [name = ''] = spellings;
    const sets = group.flatMap(entry => entry.sets);
    const measurement = inferMeasurement(name, sets);
    return {
      name,
      spellings,
      setCount: sets.length,
      measurement,
      suggestion: suggestExercise(name),
    };
  });
  return {
    knownExercises: new Map(
      entries.flatMap(({ name, exercise }) => (exercise ? [[name, exercise]] : [])),
    ),
    unknownExercises: unknownExercises.sort((first, second) => second.setCount - first.setCount),
  };
}
