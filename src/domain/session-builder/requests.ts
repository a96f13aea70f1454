import type { LocalDate } from '@/domain/calendar';
import type { BuilderInputs } from './builderInputs';
import { createFocusGoal, createVolumeGapGoal } from './goals';
import type { BuilderContext, SessionRequest } from './session';

/** One seed a day, so that a session that was proposed is the one that opens. */
function toSeed(date: LocalDate): number {
  return Number(date.replaceAll('-', ''));
}

export function createFocusRequest(
  { focus, minutes, equipment }: BuilderInputs,
  context: BuilderContext,
  today: LocalDate,
): SessionRequest {
  const goal = createFocusGoal(focus, context);
  return { minutes, equipment, context, goal, seed: toSeed(today) };
}

export function createVolumeGapRequest(
  { minutes, equipment }: BuilderInputs,
  context: BuilderContext,
  today: LocalDate,
): SessionRequest {
  return { minutes, equipment, context, goal: createVolumeGapGoal(context), seed: toSeed(today) };
}
