import { EQUIPMENT, type Equipment } from '@/domain/exercise';
import type { Focus } from '@/domain/focus';
import { LIMITS } from '@/domain/limits';

export type BuilderInputs = {
  /** The ceiling for the session, warm-up included. */
  minutes: number;
  focus: Focus;
  equipment: readonly Equipment[];
};

export const SESSION_MINUTES_STEP = 5;

export const SESSION_MINUTES_OPTIONS: readonly number[] = Array.from(
  { length: (LIMITS.sessionMinutes.max - LIMITS.sessionMinutes.min) / SESSION_MINUTES_STEP + 1 },
  (_, index) => LIMITS.sessionMinutes.min + index * SESSION_MINUTES_STEP,
);

export const DEFAULT_BUILDER_INPUTS: BuilderInputs = {
  minutes: 45,
  focus: 'full-body',
  equipment: EQUIPMENT,
};
