export type HiitCircuit = {
  id: string;
  name: string;
  workSec: number;
  /** 0 means that there is no rest phase. */
  restSec: number;
  leadInSec: number;
  rounds: number;
  /** Rotated by round. */
  exerciseIds: readonly string[];
};

export type HiitTiming = Pick<HiitCircuit, 'workSec' | 'restSec' | 'leadInSec' | 'rounds'>;

/** Includes the lead-in and the last rest. */
export function computeCircuitSec({ leadInSec, rounds, workSec, restSec }: HiitTiming): number {
  return leadInSec + rounds * (workSec + restSec);
}

/** `round` starts at 1. */
export function getRoundExerciseId({ exerciseIds, id }: HiitCircuit, round: number): string {
  const exerciseId = exerciseIds[(round - 1) % exerciseIds.length];
  if (exerciseId === undefined) {
    throw new RangeError(`Circuit "${id}" has no exercise for round ${round}`);
  }
  return exerciseId;
}
