import { toLocalDate, type LocalDate } from '@/domain/calendar';
import { useStoreSelector } from './useStoreValue';

/** Changes at midnight while the app stays open. */
export function useToday(): LocalDate {
  return useStoreSelector('time', toLocalDate);
}
