import { getSetType, isRegularSet } from './setTypes';
import { findSupersetGroup, groupSupersets } from './supersets';
import { listSets, type ActiveWorkout, type SetEntry, type WorkoutExercise } from './workout';
import type { SetLocation } from './workoutEditing';

/** The sets that follow each other with no rest: one per superset member, plus their drop sets. */
export type Round = SetLocation[];

type SequencedWorkout = Pick<ActiveWorkout, 'exercises' | 'selectedExerciseId'>;

/** Splits the sets of one exercise into rounds. A drop set joins the set before it. */
function splitIntoRounds(workoutExercise: WorkoutExercise): Round[] {
  const rounds: Round[] = [];
  for (const set of workoutExercise.sets) {
    const round = rounds.at(-1);
    if (round && getSetType(set) === 'drop') {
      round.push({ workoutExercise, set });
    } else {
      rounds.push([{ workoutExercise, set }]);
    }
  }
  return rounds;
}

/** The warm-ups of every member come first, and then the members alternate. */
function listSupersetRounds(group: readonly WorkoutExercise[]): Round[] {
  const isWarmUp = (round: Round) => round.every(({ set }) => set.kind === 'warmup');
  const memberRounds = group.map(splitIntoRounds);
  const workingRounds = memberRounds.map(rounds => rounds.filter(round => !isWarmUp(round)));
  const roundCount = Math.max(...workingRounds.map(rounds => rounds.length));
  return [
    ...memberRounds.flat().filter(isWarmUp),
    ...Array.from({ length: roundCount }, (_, index) =>
      workingRounds.flatMap(rounds => rounds[index] ?? []),
    ),
  ];
}

/** Returns every round in the order of performance. */
export function listRounds(exercises: readonly WorkoutExercise[]): Round[] {
  return groupSupersets(exercises).flatMap(group =>
    group.length > 1 ? listSupersetRounds(group) : group.flatMap(splitIntoRounds),
  );
}

/** Returns -1 when no set is done. */
function findLastCompletedIndex(sequence: readonly SetLocation[]): number {
  const completionTimes = sequence.map(({ set }) => set.completedAt ?? -Infinity);
  return sequence.some(({ set }) => set.done)
    ? completionTimes.lastIndexOf(Math.max(...completionTimes))
    : -1;
}

/**
 * Returns the set to do next: the first open one of the selected exercise, or else the one after
 * the last completed set. Skipped sets come up again at the end.
 */
export function findCurrentSet(workout: SequencedWorkout): SetLocation | undefined {
  const sequence = listRounds(workout.exercises).flat();
  const startIndex = findLastCompletedIndex(sequence) + 1;
  const openSets = [...sequence.slice(startIndex), ...sequence.slice(0, startIndex)].filter(
    ({ set }) => !set.done,
  );
  return (
    openSets.find(({ workoutExercise }) => workoutExercise.id === workout.selectedExerciseId) ??
    openSets[0]
  );
}

/** Returns the exercise of the current set, or of the last completed one when all are done. */
export function findCurrentExercise(workout: SequencedWorkout): WorkoutExercise | undefined {
  const sequence = listRounds(workout.exercises).flat();
  return (findCurrentSet(workout) ?? sequence[findLastCompletedIndex(sequence)])?.workoutExercise;
}

export type SetProgress = { doneCount: number; setCount: number };

/** Counts working sets only, as the targets do. */
export function countProgress(sets: readonly SetEntry[]): SetProgress {
  const regularSets = sets.filter(isRegularSet);
  return { doneCount: regularSets.filter(set => set.done).length, setCount: regularSets.length };
}

export function countWorkoutProgress(workout: Pick<ActiveWorkout, 'exercises'>): SetProgress {
  return countProgress(listSets(workout));
}

/** Returns the current exercise with the rest of its superset. */
export function listCurrentExercises(workout: SequencedWorkout): WorkoutExercise[] {
  const current = findCurrentExercise(workout);
  return current ? findSupersetGroup(workout.exercises, current.id) : [];
}

/** Returns the first exercise with an open set after the current exercise and its superset. */
export function findUpcomingExercise(workout: SequencedWorkout): WorkoutExercise | undefined {
  const lastCurrent = listCurrentExercises(workout).at(-1);
  return workout.exercises
    .slice(workout.exercises.findIndex(item => item === lastCurrent) + 1)
    .find(({ sets }) => sets.some(set => !set.done));
}
