import { toLocalDate, type LocalDate, type Timestamp } from '@/domain/calendar';

export type Clock = { getTime: () => Timestamp };

export const systemClock: Clock = { getTime: () => Date.now() };

export function getToday(clock: Clock): LocalDate {
  return toLocalDate(clock.getTime());
}
