import type { SetEntry } from './workout';

export const SET_TYPES = ['working', 'warmup', 'drop', 'failure'] as const;

/** A set's kind and technique as the one choice that the user makes. */
export type SetType = (typeof SET_TYPES)[number];

/** Each series is numbered separately. A set to failure counts among the working sets. */
export type SetSeries = Exclude<SetType, 'failure'>;

export type SetNumber = { series: SetSeries; number: number };

export function getSetType(set: SetEntry): SetType {
  return set.technique ?? set.kind;
}

export function toSetTypeFields(type: SetType): Pick<SetEntry, 'kind' | 'technique'> {
  return type === 'working' || type === 'warmup'
    ? { kind: type, technique: null }
    : { kind: 'working', technique: type };
}

function getSetSeries(set: SetEntry): SetSeries {
  const type = getSetType(set);
  return type === 'failure' ? 'working' : type;
}

/** True for a working set that is not a drop set. */
export function isRegularSet(set: SetEntry): boolean {
  return getSetSeries(set) === 'working';
}

export function listSeriesSets(sets: readonly SetEntry[], series: SetSeries): SetEntry[] {
  return sets.filter(set => getSetSeries(set) === series);
}

/** Returns the position of `set` in its series of `sets`, starting at 1. */
export function getSetNumber(sets: readonly SetEntry[], set: SetEntry): SetNumber {
  const series = getSetSeries(set);
  return { series, number: listSeriesSets(sets, series).indexOf(set) + 1 };
}

export function findSetByNumber(
  sets: readonly SetEntry[],
  { series, number }: SetNumber,
): SetEntry | undefined {
  return listSeriesSets(sets, series)[number - 1];
}
