import type { z } from 'zod';

/** A storage key and the schema of the JSON value under it. */
export type StoredRecord<Value> = {
  key: string;
  schema: z.ZodType<Value>;
  /** For a value that repeats part of its key: false when a damaged byte changed either. */
  matchesKey?(value: Value): boolean;
};

/** Returns undefined when `text` is absent, is not JSON or does not satisfy `schema`. */
export function parseStoredValue<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text === undefined ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
