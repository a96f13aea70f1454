import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/data/database';
import type { StoredRecord } from '@/data/storedRecord';

/** A zustand store of one value. Components subscribe to it with `useStoreValue`. */
export type ValueStore<Value> = {
  state: StoreApi<{ value: Value }>;
  getValue: () => Value;
};

export type RecordStore<Value> = ValueStore<Value> & {
  /** Throws `StorageWriteError`, and keeps the current value, when the write fails. */
  updateValue: (update: (value: Value) => Value) => void;
};

/**
 * Mirrors one stored record. Subscribers see a change once it is committed, whereas `getValue`
 * also sees the writes of the current transaction.
 */
export function createRecordStore<Value>(
  database: Database,
  record: StoredRecord<Value>,
  defaultValue: NoInfer<Value>,
): RecordStore<Value> {
  const getValue = () => database.read(record) ?? defaultValue;
  const state = createStore(() => ({ value: getValue() }));
  database.subscribe(changedKeys => {
    if (changedKeys.has(record.key)) {
      state.setState({ value: getValue() });
    }
  });
  return { state, getValue, updateValue: update => database.write(record, update(getValue())) };
}

/**
 * Holds a repository of data that is too large to mirror. The repository gets a new identity when
 * a key with one of `keyPrefixes` changes, so memoised queries that depend on it run again.
 */
export function createRepositoryStore<Repository extends object>(
  database: Database,
  repository: Repository,
  keyPrefixes: readonly string[],
): ValueStore<Repository> {
  const state = createStore(() => ({ value: repository }));
  database.subscribe(changedKeys => {
    if ([...changedKeys].some(key => keyPrefixes.some(prefix => key.startsWith(prefix)))) {
      state.setState({ value: { ...repository } });
    }
  });
  return { state, getValue: () => state.getState().value };
}

/** Holds `derive` of the value of `source`, computed once for each such value. */
export function createDerivedStore<Source, Value>(
  source: ValueStore<Source>,
  derive: (sourceValue: Source) => Value,
): ValueStore<Value> {
  let sourceValue = source.getValue();
  let value = derive(sourceValue);

  function getValue(): Value {
    if (source.getValue() !== sourceValue) {
      sourceValue = source.getValue();
      value = derive(sourceValue);
    }
    return value;
  }

  const state = createStore(() => ({ value }));
  source.state.subscribe(() => state.setState({ value: getValue() }));
  return { state, getValue };
}
