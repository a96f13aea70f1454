import type { z } from 'zod';

/** A storage key and the schema of the JSON value under it. */
export type StoredRecord<Value> = { key: string; schema: z.ZodType<Value> };

/** Keys with this prefix hold data that can be rebuilt from the workouts. */
export const INDEX_KEY_PREFIX = 'index/';

/** Returns undefined when `text` is not JSON or does not satisfy `schema`. */
export function parseStoredValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
