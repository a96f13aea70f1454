import type { Exercise } from './exercise';
import { tokenizeExerciseName } from './exerciseName';

const MIN_SIMILARITY = 0.6;
const MAX_SIMILAR_EXERCISE_COUNT = 6;

export function isAssistedName(name: string): boolean {
  return /\bassisted\b/i.test(name);
}

/** The Dice coefficient: 1 for the same words, and 0 when none is shared. */
function computeSimilarity(
  firstWords: ReadonlySet<string>,
  secondWords: readonly string[],
): number {
  const sharedCount = secondWords.filter(word => firstWords.has(word)).length;
  return (2 * sharedCount) / (firstWords.size + secondWords.length);
}

/** Returns the `exercises` whose name or alias shares the most words with `name`, closest first. */
export function listSimilarExercises(name: string, exercises: readonly Exercise[]): Exercise[] {
  const words = new Set(tokenizeExerciseName(name));
  const scoreName = (otherName: string) =>
    computeSimilarity(words, [...new Set(tokenizeExerciseName(otherName))]);
  return exercises
    .map(exercise => ({
      exercise,
      similarity: Math.max(...[exercise.name, ...exercise.aliases].map(scoreName)),
    }))
    .filter(({ similarity }) => similarity > 0)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_SIMILAR_EXERCISE_COUNT)
    .map(({ exercise }) => exercise);
}

/**
 * Returns a function that finds the exercise whose name or alias shares the most words with a name.
 * It never pairs an assisted exercise with an unassisted one, whose weights mean the opposite.
 */
export function createExerciseSuggester(
  exercises: readonly Exercise[],
): (name: string) => Exercise | undefined {
  const candidates = exercises.flatMap(exercise =>
    [exercise.name, ...exercise.aliases].map(name => ({
      exercise,
      words: [...new Set(tokenizeExerciseName(name))],
    })),
  );
  return name => {
    const words = new Set(tokenizeExerciseName(name));
    const isAssisted = isAssistedName(name);
    let best: { exercise?: Exercise; similarity: number } = { similarity: MIN_SIMILARITY };
    for (const candidate of candidates) {
      const similarity = computeSimilarity(words, candidate.words);
      const isCompatible = isAssisted === (candidate.exercise.measurement === 'assisted-reps');
      if (isCompatible && similarity > best.similarity) {
        best = { exercise: candidate.exercise, similarity };
      }
    }
    return best.exercise;
  };
}
