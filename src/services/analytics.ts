import type { AnalyticsBatch } from '@/domain/analyticsEvent';

/** The destination of usage events. A rejected batch is dropped. */
export type Analytics = { send: (batch: AnalyticsBatch) => Promise<void> };

/** No endpoint has been chosen, so every batch ends here and nothing leaves the phone. */
export const discardingAnalytics: Analytics = { send: () => Promise.resolve() };
