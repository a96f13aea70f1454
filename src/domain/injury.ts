import type { LocalDate } from './calendar';

export const INJURY_AREAS = [
  'shoulder',
  'elbow',
  'wrist',
  'lower-back',
  'knee',
  'hip',
  'ankle',
  'neck',
] as const;
export const INJURY_SIDES = ['left', 'right', 'both'] as const;

export type InjuryArea = (typeof INJURY_AREAS)[number];
export type InjurySide = (typeof INJURY_SIDES)[number];

export type Injury = {
  id: string;
  area: InjuryArea;
  side: InjurySide;
  note: string;
  startDate: LocalDate;
  status: 'active' | 'resolved';
};
