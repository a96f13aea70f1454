import type { LocalDate } from './calendar';

export type ProgramRun = {
  id: string;
  templateId: string;
  startDate: LocalDate;
  /** The next unfinished day. Both numbers start at 1. */
  currentWeek: number;
  currentDay: number;
  status: 'active' | 'completed' | 'abandoned';
};
