import { z } from 'zod';
import type { AnalyticsBatch, TimedAnalyticsEvent } from '@/domain/analyticsEvent';
import type { KeyValueStore } from '@/services/keyValueStore';
import { timestampSchema as time } from './schemas/primitives';
import { ANALYTICS_KEY_PREFIX } from './storageKeys';
import { parseStoredValue } from './storedRecord';

export type AnalyticsQueue = {
  addEvent: (event: TimedAnalyticsEvent) => void;
  /** Empties the queue and returns what it held, or undefined when it held no event. */
  takeBatch: () => AnalyticsBatch | undefined;
  /** Removes the events and the identifier. */
  clear: () => void;
};

const QUEUE_KEY = `${ANALYTICS_KEY_PREFIX}queue`;
const MAX_EVENT_COUNT = 200;

const batchSchema: z.ZodType<AnalyticsBatch> = z.object({
  anonymousId: z.string(),
  events: z.array(
    z.discriminatedUnion('name', [
      z.object({ name: z.literal(['app_open', 'workout_finish']), time }),
      z.object({ name: z.literal('screen_view'), routeName: z.string(), time }),
    ]),
  ),
});

/**
 * Bypasses `Database`, because an event must not notify the screens' stores, and a damaged queue
 * must be replaced rather than reported.
 */
export function createAnalyticsQueue(store: KeyValueStore, createId: () => string): AnalyticsQueue {
  const readBatch = () => parseStoredValue(store.getString(QUEUE_KEY) ?? 'null', batchSchema);
  const writeBatch = (batch: AnalyticsBatch) => store.set(QUEUE_KEY, JSON.stringify(batch));
  return {
    addEvent(event) {
      const { anonymousId, events } = readBatch() ?? { anonymousId: createId(), events: [] };
      writeBatch({ anonymousId, events: [...events, event].slice(-MAX_EVENT_COUNT) });
    },
    takeBatch() {
      const batch = readBatch();
      if (!batch?.events.length) {
        return undefined;
      }
      writeBatch({ ...batch, events: [] });
      return batch;
    },
    clear: () => store.remove(QUEUE_KEY),
  };
}
