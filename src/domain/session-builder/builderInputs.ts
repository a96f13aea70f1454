import { EQUIPMENT, type Equipment } from '@/domain/exercise';
import type { Focus } from '@/domain/focus';

export type BuilderInputs = {
  /** The ceiling for the session, warm-up included. */
  minutes: number;
  focus: Focus;
  equipment: readonly Equipment[];
};

export const SESSION_MINUTES_STEP = 5;

export const DEFAULT_BUILDER_INPUTS: BuilderInputs = {
  minutes: 45,
  focus: 'full-body',
  equipment: EQUIPMENT,
};
