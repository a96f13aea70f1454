import { z } from 'zod';
import { parseStoredValue } from '@/data/storedRecord';

/** How many records of user data were restored from the snapshot, and how many could not be. */
export type DamageCounts = { restoredCount: number; lostCount: number };

export const NO_DAMAGE: DamageCounts = { restoredCount: 0, lostCount: 0 };

export const damageCountsSchema = z.object({ restoredCount: z.int(), lostCount: z.int() });

export function addDamageCounts(first: DamageCounts, second: DamageCounts): DamageCounts {
  return {
    restoredCount: first.restoredCount + second.restoredCount,
    lostCount: first.lostCount + second.lostCount,
  };
}

/** Reads the value of `REPAIR_REQUIRED_KEY`. */
export function parseDamageCounts(text: string | undefined): DamageCounts {
  return parseStoredValue(text, damageCountsSchema) ?? NO_DAMAGE;
}
