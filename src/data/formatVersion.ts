import { z } from 'zod';
import type { Database } from './database';
import { NewerFormatError } from './errors';
import { FORMAT_VERSION_KEY } from './storageKeys';
import type { StoredRecord } from './storedRecord';

export const FORMAT_VERSION = 1;

const formatVersionRecord: StoredRecord<number> = {
  key: FORMAT_VERSION_KEY,
  schema: z.int().min(1),
};

/** Marks a new store with the current format. Throws `NewerFormatError` for a later format. */
export function ensureCurrentFormat(database: Database): void {
  // One damaged digit would otherwise read as a later format, and refuse every launch.
  if (database.read(formatVersionRecord) !== FORMAT_VERSION) {
    database.repairFromSnapshot(FORMAT_VERSION_KEY);
  }
  const formatVersion = database.read(formatVersionRecord);
  if (formatVersion === undefined) {
    database.write(formatVersionRecord, FORMAT_VERSION);
  } else if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion, FORMAT_VERSION);
  }
}
