import { parseDamageCounts, type DamageCounts } from './storage/damageCounts';
import { openStorage, type Storage, type StorageServices } from './storage/openStorage';
import { REPAIR_REQUIRED_KEY } from './storageKeys';
import { parseStoredValue, type StoredRecord } from './storedRecord';

type ChangeListener = (changedKeys: ReadonlySet<string>) => void;

export type Database = Pick<Storage, 'updateSnapshot'> & {
  /** An invalid value is quarantined, and replaced by the snapshot's copy when there is one. */
  read: <Value>(record: StoredRecord<Value>) => Value | undefined;
  /** Throws `ZodError` for an invalid value and `StorageWriteError` when the store refuses it. */
  write: <Value>(record: StoredRecord<Value>, value: NoInfer<Value>) => void;
  remove: (key: string) => void;
  /** Stores every write of `operation`, or none if it throws. Its reads see its own writes. */
  transact: <Result>(operation: () => Result) => Result;
  /** Scans every key, so it is for rebuilds and exports rather than for screens. */
  listKeys: (prefix: string) => string[];
  /** Restores a value that differs from an up-to-date copy: damage that its schema cannot find. */
  repairFromSnapshot: (key: string) => void;
  /** Removes every key and the snapshot. */
  clear: () => void;
  /** Defined from the moment damage is found until `REPAIR_REQUIRED_KEY` is removed. */
  findUnrepairedDamage: () => DamageCounts | undefined;
  /** Calls `listener` after each commit. Returns the function that unsubscribes it. */
  subscribe: (listener: ChangeListener) => () => void;
  /** Calls `listener` during the read that quarantines a value, possibly while React renders. */
  subscribeToDamage: (listener: () => void) => void;
};

/** Parsed values by key. Undefined stands for an absent value. */
type Values = Map<string, unknown>;

const MAX_CACHED_VALUE_COUNT = 2000;

function parseRecordText<Value>(
  record: StoredRecord<Value>,
  text: string | undefined,
): Value | undefined {
  const value = parseStoredValue(text, record.schema);
  return value !== undefined && record.matchesKey?.(value) === false ? undefined : value;
}

export function createDatabase(services: StorageServices): Database {
  const store = openStorage(services);
  const cachedValues: Values = new Map();
  const changeListeners = new Set<ChangeListener>();
  const damageListeners: (() => void)[] = [];
  /** Defined during a transaction. */
  let stagedValues: Values | undefined;

  function cacheValue(key: string, value: unknown): void {
    if (cachedValues.size >= MAX_CACHED_VALUE_COUNT) {
      cachedValues.clear();
    }
    cachedValues.set(key, value);
  }

  function loadValue<Value>(record: StoredRecord<Value>): Value | undefined {
    const { key } = record;
    const text = store.getString(key);
    if (text === undefined) {
      return undefined;
    }
    const value = parseRecordText(record, text);
    if (value !== undefined) {
      return value;
    }
    const snapshotText = store.readSnapshot(key);
    const restoredValue = parseRecordText(record, snapshotText);
    store.quarantine(key, text, restoredValue === undefined ? undefined : snapshotText);
    damageListeners.forEach(listener => listener());
    return restoredValue;
  }

  function read<Value>(record: StoredRecord<Value>): Value | undefined {
    const knownValues = stagedValues?.has(record.key) ? stagedValues : cachedValues;
    if (knownValues.has(record.key)) {
      return knownValues.get(record.key) as Value | undefined;
    }
    const value = loadValue(record);
    cacheValue(record.key, value);
    return value;
  }

  function commit(values: Values): void {
    if (values.size === 0) {
      return;
    }
    const changes = new Map<string, string | null>();
    values.forEach((value, key) =>
      changes.set(key, value === undefined ? null : JSON.stringify(value)),
    );
    store.commit(changes);
    values.forEach((value, key) => cacheValue(key, value));
    const changedKeys = new Set(values.keys());
    changeListeners.forEach(listener => listener(changedKeys));
  }

  function transact<Result>(operation: () => Result): Result {
    if (stagedValues) {
      return operation();
    }
    const values: Values = new Map();
    let result: Result;
    stagedValues = values;
    try {
      result = operation();
    } finally {
      stagedValues = undefined;
    }
    commit(values);
    return result;
  }

  function stageValue(key: string, value: unknown): void {
    transact(() => stagedValues?.set(key, value));
  }

  function listKeys(prefix: string): string[] {
    const keys = new Set(store.listKeys(prefix));
    stagedValues?.forEach((value, key) => {
      if (value === undefined) {
        keys.delete(key);
      } else if (key.startsWith(prefix)) {
        keys.add(key);
      }
    });
    return [...keys];
  }

  function repairFromSnapshot(key: string): void {
    const text = store.getString(key);
    const snapshotText = store.isCopyPending(key) ? undefined : store.readSnapshot(key);
    if (text !== undefined && snapshotText !== undefined && text !== snapshotText) {
      store.quarantine(key, text, snapshotText);
      cachedValues.delete(key);
    }
  }

  function clear(): void {
    const removedKeys = new Set(store.listKeys(''));
    try {
      store.clear();
    } finally {
      // The store can fail after it has removed the keys.
      cachedValues.clear();
      changeListeners.forEach(listener => listener(removedKeys));
    }
  }

  return {
    read,
    write(record, value) {
      record.schema.parse(value);
      stageValue(record.key, value);
    },
    remove: key => stageValue(key, undefined),
    transact,
    listKeys,
    repairFromSnapshot,
    clear,
    updateSnapshot: store.updateSnapshot,
    findUnrepairedDamage() {
      const text = store.getString(REPAIR_REQUIRED_KEY);
      return text === undefined ? undefined : parseDamageCounts(text);
    },
    subscribe(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    subscribeToDamage: listener => damageListeners.push(listener),
  };
}

export function readList<Item>(
  database: Database,
  record: StoredRecord<readonly Item[]>,
): readonly Item[] {
  return database.read(record) ?? [];
}

/** Removes the key instead of storing an empty list. */
export function writeList<Item>(
  database: Database,
  record: StoredRecord<readonly Item[]>,
  items: readonly Item[],
): void {
  if (items.length > 0) {
    database.write(record, items);
  } else {
    database.remove(record.key);
  }
}
