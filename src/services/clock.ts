import type { Timestamp } from '@/domain/calendar';

export type Clock = { getTime: () => Timestamp };

export const systemClock: Clock = { getTime: () => Date.now() };
