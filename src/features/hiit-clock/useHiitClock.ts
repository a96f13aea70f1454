import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { SECOND_MS, type Timestamp } from '@/domain/calendar';
import type { HiitCircuit } from '@/domain/hiitCircuit';
import {
  findCue,
  getEndOffset,
  getOffset,
  pauseClock,
  resumeClock,
  skipPhase,
  startClock,
  type HiitClock,
} from '@/domain/hiitClock';
import { useApplication } from '@/hooks/useApplication';

type HiitClockControls = {
  clock: HiitClock;
  /** Updated at each whole second of the circuit. */
  offsetMs: number;
  /** Returns the paused clock. */
  pause: () => HiitClock;
  resume: () => void;
  skip: () => void;
};

/** Starts `circuit` on mount, plays its haptics, and calls `onFinish` after its last phase. */
export function useHiitClock(
  circuit: HiitCircuit,
  onFinish: (pausedClock: HiitClock) => void,
): HiitClockControls {
  const { clock: systemClock, haptics } = useApplication().services;
  const [clock, setClock] = useState(() => startClock(circuit, systemClock.getTime()));
  const [offsetMs, setOffsetMs] = useState(0);
  const cuedOffsetMs = useRef(0);

  function updateClock(update: (clock: HiitClock, now: Timestamp) => HiitClock): HiitClock {
    const updatedClock = update(clock, systemClock.getTime());
    setClock(updatedClock);
    return updatedClock;
  }

  const finishCircuit = useEffectEvent(() => onFinish(updateClock(pauseClock)));

  useEffect(() => {
    const endOffsetMs = getEndOffset(clock.circuit);
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function handleTick(): void {
      const currentOffsetMs = getOffset(clock, systemClock.getTime());
      const cue = findCue(clock.circuit, cuedOffsetMs.current, currentOffsetMs);
      cuedOffsetMs.current = currentOffsetMs;
      setOffsetMs(currentOffsetMs);
      if (cue) {
        haptics.play(cue);
      }
      if (currentOffsetMs === endOffsetMs) {
        // Only the tick that reaches the end has a cue, so the circuit finishes once.
        if (cue) {
          finishCircuit();
        }
      } else if (clock.runningSince !== null) {
        // Each delay is measured from the timestamps, so a late timer shifts no later tick.
        timeout = setTimeout(handleTick, SECOND_MS - (currentOffsetMs % SECOND_MS));
      }
    }

    handleTick();
    return () => clearTimeout(timeout);
  }, [clock, systemClock, haptics]);

  return {
    clock,
    offsetMs,
    pause: () => updateClock(pauseClock),
    resume: () => updateClock(resumeClock),
    skip: () => updateClock(skipPhase),
  };
}
