/** New values by key. Null removes the key. */
export type Changes = ReadonlyMap<string, string | null>;

/** The interface that the journal, snapshot and quarantine layers share. */
export type TextStore = {
  getString: (key: string) => string | undefined;
  listKeys: (prefix: string) => string[];
  /** Stores all of `changes`, or throws `StorageWriteError` and stores none. */
  commit: (changes: Changes) => void;
  /** Removes every key. */
  clear: () => void;
};
