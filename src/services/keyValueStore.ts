/** Synchronous string storage. Each call is atomic; `set` and `remove` throw when they fail. */
export type KeyValueStore = {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
  /** Removes every key, and leaves no readable bytes of their values. */
  clear: () => void;
};
