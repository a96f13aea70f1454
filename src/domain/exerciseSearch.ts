import Fuse from 'fuse.js/basic';

import { EXERCISE_PRIORITIES, listPrimaryMuscleIds, type Exercise } from './exercise';
import { createExerciseNameMatcher, tokenizeExerciseName } from './exerciseName';

type IndexedName = { words: string[]; joinedWords: string; baseCost: number };

type IndexedExercise = {
  exercise: Exercise;
  names: IndexedName[];
  /** The words of the exercise's equipment and primary muscles. */
  keywords: string[];
};

type SearchIndex = {
  entries: IndexedExercise[];
  vocabulary: string[];
  fuzzyVocabulary: Fuse<string>;
  matchName: (name: string) => Exercise | undefined;
};

type ParsedQuery = {
  /** For each query word, the vocabulary words that it matches. */
  wordMatches: Set<string>[];
  joinedWords: string;
};

/** A match costs more, and so ranks lower, the further it is from the displayed name. */
const ALIAS_COST = 1;
const KEYWORD_COST = 2;

/** Errors per character: one in a word of 4 letters, two in a word of 8. */
const FUZZY_THRESHOLD = 0.25;
const MIN_FUZZY_WORD_LENGTH = 4;

function indexName(name: string, baseCost: number): IndexedName {
  const words = tokenizeExerciseName(name);
  // Tokenizing splits "pulldown", which a partial or misspelled query still spells as one word.
  const writtenWords = name.toLowerCase().match(/[a-z]+/g) ?? [];
  return {
    words: [...new Set([...words, ...writtenWords])],
    joinedWords: words.join(''),
    baseCost,
  };
}

function indexExercise(exercise: Exercise): IndexedExercise {
  return {
    exercise,
    names: [
      indexName(exercise.name, 0),
      ...exercise.aliases.map(alias => indexName(alias, ALIAS_COST)),
    ],
    keywords: [...exercise.equipment, ...listPrimaryMuscleIds(exercise)].flatMap(
      tokenizeExerciseName,
    ),
  };
}

// Fuse indexes the few hundred distinct words instead of every alias, which keeps a query fast.
function buildSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  const entries = exercises.map(indexExercise);
  const words = entries.flatMap(entry => [
    ...entry.names.flatMap(name => name.words),
    ...entry.keywords,
  ]);
  const vocabulary = [...new Set(words)];
  return {
    entries,
    vocabulary,
    fuzzyVocabulary: new Fuse(vocabulary, { threshold: FUZZY_THRESHOLD, includeScore: true }),
    matchName: createExerciseNameMatcher(exercises),
  };
}

/** Returns each spelling of `word` that has one pair of adjacent letters swapped. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function listCompletions(index: SearchIndex, prefix: string): string[] {
  return index.vocabulary.filter(word => word.startsWith(prefix));
}

/** Returns the words that start with `queryWord` or, if there are none, its closest corrections. */
function findMatchingWords(index: SearchIndex, queryWord: string): string[] {
  const completions = listCompletions(index, queryWord);
  if (completions.length > 0 || queryWord.length < MIN_FUZZY_WORD_LENGTH) return completions;

  // Fuse counts a transposition as two errors, too many for a short word.
  const corrections = listTranspositions(queryWord).flatMap(word => listCompletions(index, word));
  if (corrections.length > 0) return corrections;

  // Typos seldom change the first letter, and requiring it rejects most accidental matches.
  return index.fuzzyVocabulary
    .search(queryWord)
    .filter(result => result.item[0] === queryWord[0])
    .filter((result, _, results) => result.score === results[0]?.score)
    .map(result => result.item);
}

/** Returns `Infinity` unless every query word matches `name` or one of `keywords`. */
function computeNameCost(name: IndexedName, keywords: string[], query: ParsedQuery): number {
  if (name.joinedWords.startsWith(query.joinedWords)) return name.baseCost;

  let cost = name.baseCost;
  for (const matches of query.wordMatches) {
    if (name.words.some(word => matches.has(word))) continue;
    if (!keywords.some(word => matches.has(word))) return Infinity;
    cost += KEYWORD_COST;
  }
  return cost;
}

function searchIndex(index: SearchIndex, queryText: string): Exercise[] {
  const queryWords = tokenizeExerciseName(queryText);
  if (queryWords.length === 0) return [];

  const query: ParsedQuery = {
    wordMatches: queryWords.map(word => new Set(findMatchingWords(index, word))),
    joinedWords: queryWords.join(''),
  };
  const exactMatch = index.matchName(queryText);

  return index.entries
    .map(({ exercise, names, keywords }) => ({
      exercise,
      cost: Math.min(...names.map(name => computeNameCost(name, keywords, query))),
      isNamePrefix: names[0]?.joinedWords.startsWith(query.joinedWords) ?? false,
    }))
    .filter(result => result.cost < Infinity)
    .sort(
      (first, second) =>
        Number(second.exercise === exactMatch) - Number(first.exercise === exactMatch) ||
        first.cost - second.cost ||
        EXERCISE_PRIORITIES.indexOf(first.exercise.priority) -
          EXERCISE_PRIORITIES.indexOf(second.exercise.priority) ||
        Number(second.isNamePrefix) - Number(first.isNamePrefix),
    )
    .map(result => result.exercise);
}

/**
 * Returns a search over names, aliases, equipment and primary muscles, with the best match first.
 * A blank query returns all of `exercises` in input order. The first other query builds the index.
 */
export function createExerciseSearch(
  exercises: readonly Exercise[],
): (query: string) => Exercise[] {
  let index: SearchIndex | undefined;
  return query => {
    if (query.trim() === '') return [...exercises];
    index ??= buildSearchIndex(exercises);
    return searchIndex(index, query);
  };
}
