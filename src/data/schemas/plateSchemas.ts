import { z } from 'zod';
import { PAIR_COUNT_RANGE, type PlateInventories } from '@/domain/plates';

const plateInventorySchema = z.object({
  barWeight: z.number().min(0),
  plates: z.array(
    z.object({
      weight: z.number().positive(),
      pairCount: z.int().min(PAIR_COUNT_RANGE.min).max(PAIR_COUNT_RANGE.max),
    }),
  ),
});

export const plateInventoriesSchema: z.ZodType<PlateInventories> = z.object({
  kg: plateInventorySchema,
  lb: plateInventorySchema,
});
