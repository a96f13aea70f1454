import type { Timestamp } from './calendar';
import { insertAt, removeById } from './collections';
import type { Exercise } from './exercise';
import { isRegularSet } from './setTypes';
import { groupSupersets } from './supersets';
import type { ActiveWorkout, SetEntry, WorkoutExercise } from './workout';
import {
  createSet,
  planExercise,
  prefillSets,
  replacePlannedExercise,
  type PlannedExercise,
} from './workoutPlan';

/** The part of a workout, active or finished, that the exercise cards edit. */
export type WorkoutContent = Pick<ActiveWorkout, 'exercises' | 'editedSetIds'>;

/** An edit keeps the identity of every exercise and set that it does not change. */
export type ContentEdit = (content: WorkoutContent) => WorkoutContent;

export type SetField = 'weightKg' | 'reps' | 'durationSec';

export type SetLocation = { workoutExercise: WorkoutExercise; set: SetEntry };

export function findWorkoutExercise(
  content: WorkoutContent,
  workoutExerciseId: string,
): WorkoutExercise | undefined {
  return content.exercises.find(({ id }) => id === workoutExerciseId);
}

export function findSet(content: WorkoutContent, setId: string): SetLocation | undefined {
  for (const workoutExercise of content.exercises) {
    const set = workoutExercise.sets.find(({ id }) => id === setId);
    if (set) {
      return { workoutExercise, set };
    }
  }
  return undefined;
}

export function updateExercise(
  content: WorkoutContent,
  workoutExerciseId: string,
  update: (workoutExercise: WorkoutExercise) => WorkoutExercise,
): WorkoutContent {
  return {
    ...content,
    exercises: content.exercises.map(item => (item.id === workoutExerciseId ? update(item) : item)),
  };
}

export function updateSets(
  content: WorkoutContent,
  workoutExerciseId: string,
  update: (sets: readonly SetEntry[]) => readonly SetEntry[],
): WorkoutContent {
  return updateExercise(content, workoutExerciseId, item => ({ ...item, sets: update(item.sets) }));
}

export function updateSet(
  content: WorkoutContent,
  setId: string,
  changes: Partial<SetEntry>,
): WorkoutContent {
  const location = findSet(content, setId);
  return location
    ? updateSets(content, location.workoutExercise.id, sets =>
        sets.map(set => (set.id === setId ? { ...set, ...changes } : set)),
      )
    : content;
}

/** Warm-up and drop sets are lighter by design, so they neither pass on nor receive a weight. */
function carryWeight(content: WorkoutContent, setId: string, weightKg: number): WorkoutContent {
  const location = findSet(content, setId);
  if (!location) {
    return content;
  }
  const { workoutExercise, set: editedSet } = location;
  const editedIndex = workoutExercise.sets.indexOf(editedSet);
  const receivesWeight = (set: SetEntry, index: number) =>
    index > editedIndex &&
    isRegularSet(editedSet) &&
    isRegularSet(set) &&
    !set.done &&
    !content.editedSetIds.includes(set.id);
  return {
    ...updateSets(content, workoutExercise.id, sets =>
      sets.map((set, index) =>
        set === editedSet || receivesWeight(set, index) ? { ...set, weightKg } : set,
      ),
    ),
    editedSetIds: [...new Set([...content.editedSetIds, setId])],
  };
}

/** Stores an entered value. A weight also carries to the later untouched rows. */
export function enterSetValue(
  content: WorkoutContent,
  setId: string,
  field: SetField,
  value: number,
): WorkoutContent {
  return field === 'weightKg'
    ? carryWeight(content, setId, value)
    : updateSet(content, setId, { [field]: value });
}

/** Reverses the `enterSetValue` calls for `setId` and `field` that followed `snapshot`. */
export function revertSetValue(
  content: WorkoutContent,
  setId: string,
  field: SetField,
  snapshot: WorkoutContent,
): WorkoutContent {
  const location = findSet(content, setId);
  if (!location) {
    return content;
  }
  const revertSet = (set: SetEntry): SetEntry => {
    const value = findSet(snapshot, set.id)?.set[field];
    const isAffected = set.id === setId || (field === 'weightKg' && !set.done);
    return isAffected && value !== undefined && value !== set[field]
      ? { ...set, [field]: value }
      : set;
  };
  return {
    ...updateSets(content, location.workoutExercise.id, sets => sets.map(revertSet)),
    editedSetIds: content.editedSetIds.filter(
      id => id !== setId || snapshot.editedSetIds.includes(id),
    ),
  };
}

/** Appends a working set that repeats the last regular one. */
export function appendSet(
  content: WorkoutContent,
  workoutExerciseId: string,
  exercise: Exercise,
  setId: string,
): WorkoutContent {
  return updateSets(content, workoutExerciseId, sets => [
    ...sets,
    ...prefillSets(planExercise(exercise, 1), exercise, sets.filter(isRegularSet).slice(-1)).map(
      values => createSet(setId, values),
    ),
  ]);
}

export function removeSet(content: WorkoutContent, setId: string): WorkoutContent {
  const location = findSet(content, setId);
  return location
    ? updateSets(content, location.workoutExercise.id, sets => removeById(sets, setId))
    : content;
}

/** Puts a removed set back at its index in `workoutExercise`, as that was before the removal. */
export function restoreSet(
  content: WorkoutContent,
  { workoutExercise, set }: SetLocation,
): WorkoutContent {
  return updateSets(content, workoutExercise.id, sets =>
    insertAt(sets, workoutExercise.sets.indexOf(set), set),
  );
}

export function insertExercises(
  content: WorkoutContent,
  index: number,
  workoutExercises: readonly WorkoutExercise[],
): WorkoutContent {
  const { exercises } = content;
  return {
    ...content,
    exercises: [...exercises.slice(0, index), ...workoutExercises, ...exercises.slice(index)],
  };
}

export function removeExercise(content: WorkoutContent, workoutExerciseId: string): WorkoutContent {
  return { ...content, exercises: removeById(content.exercises, workoutExerciseId) };
}

/** Moves an exercise, together with its superset, past the neighbouring exercise or superset. */
export function moveExercise(
  content: WorkoutContent,
  workoutExerciseId: string,
  offset: -1 | 1,
): WorkoutContent {
  const groups = groupSupersets(content.exercises);
  const group = groups.find(members => members.some(({ id }) => id === workoutExerciseId));
  if (!group) {
    return content;
  }
  const otherGroups = groups.filter(members => members !== group);
  const index = Math.max(groups.indexOf(group) + offset, 0);
  return { ...content, exercises: insertAt(otherGroups, index, group).flat() };
}

/** Returns the targets that `exercise` takes over when it replaces `sets` of `workoutExercise`. */
export function planReplacement(
  workoutExercise: WorkoutExercise,
  sets: readonly SetEntry[],
  exercise: Exercise,
): PlannedExercise {
  const setCount = Math.max(sets.filter(isRegularSet).length, 1);
  return replacePlannedExercise({ ...workoutExercise, setCount }, exercise);
}

/** Puts `replacement` in the position of an exercise, whose done sets stay logged before it. */
export function replaceRemainingSets(
  content: WorkoutContent,
  workoutExerciseId: string,
  replacement: WorkoutExercise,
): WorkoutContent {
  return {
    ...content,
    exercises: content.exercises.flatMap(item => {
      if (item.id !== workoutExerciseId) {
        return item;
      }
      const doneSets = item.sets.filter(set => set.done);
      return doneSets.length > 0 ? [{ ...item, sets: doneSets }, replacement] : replacement;
    }),
  };
}

/** Returns `exercises` with every set done, and without the exercises that have no set. */
export function completeAllSets(
  exercises: readonly WorkoutExercise[],
  completedAt: Timestamp,
): WorkoutExercise[] {
  return exercises
    .filter(({ sets }) => sets.length > 0)
    .map(item => ({
      ...item,
      sets: item.sets.map(set => (set.done ? set : { ...set, done: true, completedAt })),
    }));
}

/** Credits the sets to `exercise`. Between timed and counted sets, the count takes its default. */
export function reassignSets(
  workoutExercise: WorkoutExercise,
  exercise: Exercise,
): WorkoutExercise {
  const planned = planReplacement(workoutExercise, [], exercise);
  const [defaults] = prefillSets(planned, exercise, []);
  // A HIIT work phase, and an imported set with both reps and seconds, suit either measurement.
  const needsConversion = ({ reps, durationSec }: SetEntry) =>
    exercise.measurement === 'duration' ? durationSec === null : durationSec !== null && reps === 1;
  const convertSet = (set: SetEntry): SetEntry =>
    defaults && needsConversion(set)
      ? { ...set, reps: defaults.reps, durationSec: defaults.durationSec }
      : set;
  return {
    ...workoutExercise,
    exerciseId: exercise.id,
    repRange: planned.repRange,
    sets: workoutExercise.sets.map(convertSet),
  };
}

/** True for a first-time set whose load is unknown, as opposed to a load of 0 that was entered. */
export function isWeightMissing(
  content: WorkoutContent,
  { workoutExercise, set }: SetLocation,
  exercise: Exercise,
  previousSets: readonly SetEntry[],
): boolean {
  const isLoaded =
    exercise.measurement === 'assisted-reps' ||
    (exercise.measurement === 'weight-reps' && !exercise.equipment.includes('band'));
  const isZeroEntered = workoutExercise.sets.some(
    ({ id, weightKg, done }) => weightKg === 0 && (done || content.editedSetIds.includes(id)),
  );
  return isLoaded && set.weightKg === 0 && previousSets.length === 0 && !isZeroEntered;
}
