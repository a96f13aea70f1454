import { SECOND_MS, type Timestamp } from './calendar';
import { computeCircuitSec, type HiitCircuit, type HiitTiming } from './hiitCircuit';

/** An offset is a duration in milliseconds from the start of the circuit, pauses excluded. */
export type HiitPhase = {
  kind: 'leadIn' | 'work' | 'rest';
  /** Starts at 1. The lead-in belongs to round 1. */
  round: number;
  startOffsetMs: number;
  endOffsetMs: number;
};

export type CompletedRound = { round: number; completedAt: Timestamp };

/** Changes only on pause, resume and skip. Every other value is derived from the current time. */
export type HiitClock = {
  circuit: HiitCircuit;
  startedAt: Timestamp;
  /** The time of the last pause or skip, or `startedAt`. */
  stoppedAt: Timestamp;
  /** Null while paused. */
  runningSince: Timestamp | null;
  /** The offset at `runningSince`, or at the pause. */
  offsetMs: number;
  /** The work phases that ran to their end up to `offsetMs`. */
  completedRounds: readonly CompletedRound[];
};

const COUNTDOWN_SECONDS = 3;

export function listPhases(circuit: HiitTiming): HiitPhase[] {
  const phases: HiitPhase[] = [];
  function addPhase(kind: HiitPhase['kind'], round: number, durationSec: number): void {
    const startOffsetMs = phases.at(-1)?.endOffsetMs ?? 0;
    if (durationSec > 0) {
      phases.push({
        kind,
        round,
        startOffsetMs,
        endOffsetMs: startOffsetMs + durationSec * SECOND_MS,
      });
    }
  }

  addPhase('leadIn', 1, circuit.leadInSec);
  for (let round = 1; round <= circuit.rounds; round += 1) {
    addPhase('work', round, circuit.workSec);
    addPhase('rest', round, circuit.restSec);
  }
  return phases;
}

/** Returns undefined once the circuit has ended. */
export function findPhase(circuit: HiitCircuit, offsetMs: number): HiitPhase | undefined {
  return listPhases(circuit).find(phase => offsetMs < phase.endOffsetMs);
}

/** Rounds up, so that a countdown shows 1 during its last second. */
export function countRemainingSeconds(offsetMs: number, endOffsetMs: number): number {
  return Math.ceil((endOffsetMs - offsetMs) / SECOND_MS);
}

export function getEndOffset(circuit: HiitCircuit): number {
  return computeCircuitSec(circuit) * SECOND_MS;
}

export function startClock(circuit: HiitCircuit, now: Timestamp): HiitClock {
  return {
    circuit,
    startedAt: now,
    stoppedAt: now,
    runningSince: now,
    offsetMs: 0,
    completedRounds: [],
  };
}

export function getOffset(clock: HiitClock, now: Timestamp): number {
  const runningMs = clock.runningSince === null ? 0 : Math.max(0, now - clock.runningSince);
  return Math.min(clock.offsetMs + runningMs, getEndOffset(clock.circuit));
}

export function pauseClock(clock: HiitClock, now: Timestamp): HiitClock {
  const { runningSince } = clock;
  if (runningSince === null) {
    return clock;
  }
  const offsetMs = getOffset(clock, now);
  const newRounds = listPhases(clock.circuit)
    .filter(
      ({ kind, endOffsetMs }) =>
        kind === 'work' && clock.offsetMs < endOffsetMs && endOffsetMs <= offsetMs,
    )
    .map(({ round, endOffsetMs }) => ({
      round,
      completedAt: runningSince + endOffsetMs - clock.offsetMs,
    }));
  return {
    ...clock,
    stoppedAt: runningSince + offsetMs - clock.offsetMs,
    runningSince: null,
    offsetMs,
    completedRounds: [...clock.completedRounds, ...newRounds],
  };
}

export function resumeClock(clock: HiitClock, now: Timestamp): HiitClock {
  return { ...clock, runningSince: clock.runningSince ?? now };
}

/** Moves to the start of the next phase. A skipped work phase is not completed. */
export function skipPhase(clock: HiitClock, now: Timestamp): HiitClock {
  const pausedClock = pauseClock(clock, now);
  const phase = findPhase(clock.circuit, pausedClock.offsetMs);
  const skippedClock = { ...pausedClock, offsetMs: phase?.endOffsetMs ?? pausedClock.offsetMs };
  return clock.runningSince === null ? skippedClock : resumeClock(skippedClock, now);
}

/** Returns the one cue for a move between two offsets. A phase change wins over a 3-2-1 tick. */
export function findCue(
  circuit: HiitCircuit,
  previousOffsetMs: number,
  offsetMs: number,
): 'phaseChange' | 'countdown' | undefined {
  const endOffsetMs = findPhase(circuit, previousOffsetMs)?.endOffsetMs;
  if (endOffsetMs === undefined) {
    return undefined;
  }
  if (offsetMs >= endOffsetMs) {
    return 'phaseChange';
  }
  const seconds = countRemainingSeconds(offsetMs, endOffsetMs);
  const isNewSecond = seconds < countRemainingSeconds(previousOffsetMs, endOffsetMs);
  return isNewSecond && seconds <= COUNTDOWN_SECONDS ? 'countdown' : undefined;
}
