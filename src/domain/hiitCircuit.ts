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
