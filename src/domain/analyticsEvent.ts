import type { Timestamp } from './calendar';

/** An event never carries a health value, a weight or text that the user typed. */
export type AnalyticsEvent =
  { name: 'app_open' } | { name: 'screen_view'; routeName: string } | { name: 'workout_finish' };

export type TimedAnalyticsEvent = AnalyticsEvent & { time: Timestamp };

/** `anonymousId` is random, and is derived from nothing about the phone or its user. */
export type AnalyticsBatch = { anonymousId: string; events: readonly TimedAnalyticsEvent[] };
