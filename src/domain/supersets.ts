import type { WorkoutExercise } from './workout';

/** Groups adjacent exercises that share a `supersetId`. Any other exercise is a group of one. */
export function groupSupersets(exercises: readonly WorkoutExercise[]): WorkoutExercise[][] {
  const groups: WorkoutExercise[][] = [];
  for (const workoutExercise of exercises) {
    const group = groups.at(-1);
    if (
      group &&
      workoutExercise.supersetId &&
      group[0]?.supersetId === workoutExercise.supersetId
    ) {
      group.push(workoutExercise);
    } else {
      groups.push([workoutExercise]);
    }
  }
  return groups;
}

/** Returns the group of `groupSupersets` that holds `workoutExerciseId`, or an empty list. */
export function findSupersetGroup(
  exercises: readonly WorkoutExercise[],
  workoutExerciseId: string,
): WorkoutExercise[] {
  return (
    groupSupersets(exercises).find(group => group.some(({ id }) => id === workoutExerciseId)) ?? []
  );
}

function assignSupersetId(
  exercises: readonly WorkoutExercise[],
  members: readonly WorkoutExercise[],
  supersetId: string | null,
): WorkoutExercise[] {
  return exercises.map(item => (members.includes(item) ? { ...item, supersetId } : item));
}

/** Joins the group of `workoutExerciseId` and the group after it under the new `supersetId`. */
export function linkWithNextGroup(
  exercises: readonly WorkoutExercise[],
  workoutExerciseId: string,
  supersetId: string,
): WorkoutExercise[] {
  const groups = groupSupersets(exercises);
  const index = groups.findIndex(group => group.some(({ id }) => id === workoutExerciseId));
  return assignSupersetId(exercises, groups.slice(index, index + 2).flat(), supersetId);
}

export function splitSuperset(
  exercises: readonly WorkoutExercise[],
  workoutExerciseId: string,
): WorkoutExercise[] {
  return assignSupersetId(exercises, findSupersetGroup(exercises, workoutExerciseId), null);
}
