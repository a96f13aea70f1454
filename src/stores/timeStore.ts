import { createStore } from 'zustand/vanilla';
import type { Database } from '@/data/database';
import type { Timestamp } from '@/domain/calendar';
import type { ValueStore } from './valueStore';

export type TimeStore = ValueStore<Timestamp> & { refreshTime: () => void };

/** The time that screens render with. Each commit refreshes it, so no new set is in its future. */
export function createTimeStore(database: Database, getTime: () => Timestamp): TimeStore {
  const state = createStore(() => ({ value: getTime() }));
  const refreshTime = () => state.setState({ value: getTime() });
  database.subscribe(refreshTime);
  return { state, getValue: () => state.getState().value, refreshTime };
}
