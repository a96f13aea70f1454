import type { ExerciseDefinition } from './exercise';

type NamedExercise = Pick<ExerciseDefinition, 'name' | 'aliases'>;

/** Spelling variants and their canonical form. Applied in order, to lowercase singular words. */
const SPELLING_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\b(db|dumbell|dumbel)\b/g, 'dumbbell'],
  [/\bbb\b/g, 'barbell'],
  [/\bsitting\b/g, 'seated'],
  [/\bkb\b/g, 'kettlebell'],
  [/\b(banded|resistance band)\b/g, 'band'],
  [/\bsmith machine\b/g, 'smith'],
  [/\bezbar\b/g, 'ez bar'],
  [/\btbar\b/g, 't bar'],
  [/\b(one|1) (arm|leg)\b/g, 'single $2'],
  [/\b(flye|flie)\b/g, 'fly'],
  [/\bcalve\b/g, 'calf'],
  [/\bcarrie\b/g, 'carry'],
  [/\b(pull|push|chin|sit|step|press)(up|down)\b/g, '$1 $2'],
  [/\b(cross|pull|bent)over\b/g, '$1 over'],
  [/\bskullcrusher\b/g, 'skull crusher'],
  [/\bbenchpress\b/g, 'bench press'],
  [/\bdead lift\b/g, 'deadlift'],
  [/\bkick back\b/g, 'kickback'],
  [/\bwood chop/g, 'woodchop'],
  // A direction becomes one word, because sorting would make it equal to its opposite.
  [/\b(low|high|up|down) to (low|high|up|down)\b/g, '$1to$2'],
];

function singularizeWord(word: string): string {
  return word.replace(/(ss|ch|sh)es$/, '$1').replace(/([^su])s$/, '$1');
}

/** Returns the lowercase singular words of `name` in their canonical spelling, in input order. */
export function tokenizeExerciseName(name: string): string[] {
  const singularName = name
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .map(singularizeWord)
    .join(' ');
  return SPELLING_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    singularName,
  )
    .split(' ')
    .filter(word => word !== '');
}

/**
 * Returns a key that is equal for names that differ only in case, punctuation, word order,
 * plurals or spelling variants. The key is empty if `name` has no letter or digit.
 */
export function normalizeExerciseName(name: string): string {
  return tokenizeExerciseName(name).sort().join(' ');
}

function removeWordBoundaries(name: string): string {
  return tokenizeExerciseName(name).join('');
}

/**
 * Returns a function that finds the exercise with an exactly matching name or alias: equal after
 * `normalizeExerciseName`, or equal apart from spacing. If two exercises match, the first wins.
 */
export function createExerciseNameMatcher<Candidate extends NamedExercise>(
  exercises: readonly Candidate[],
): (name: string) => Candidate | undefined {
  const exercisesByKey = new Map<string, Candidate>();
  for (const exercise of exercises) {
    const names = [exercise.name, ...exercise.aliases];
    for (const key of [...names.map(normalizeExerciseName), ...names.map(removeWordBoundaries)]) {
      if (key !== '' && !exercisesByKey.has(key)) exercisesByKey.set(key, exercise);
    }
  }
  return name =>
    exercisesByKey.get(normalizeExerciseName(name)) ??
    exercisesByKey.get(removeWordBoundaries(name));
}
