import { createCircuitFixture } from '@test/fixtures/circuits';
import { computeCircuitSec, getRoundExerciseId } from '@/domain/hiitCircuit';
import {
  findCue,
  findPhase,
  getOffset,
  listPhases,
  pauseClock,
  resumeClock,
  skipPhase,
  startClock,
} from '@/domain/hiitClock';

const circuit = createCircuitFixture();
const clock = startClock(circuit, 0);
const listPhaseKinds = overrides =>
  listPhases(createCircuitFixture(overrides)).map(phase => phase.kind);

describe('phases', () => {
  it('includes the last rest, so 20 s, 10 s and 2 rounds last 60 s', () => {
    expect(computeCircuitSec(circuit)).toBe(60);
  });

  it('has no rest phase when the rest is 0', () => {
    expect(listPhaseKinds({ restSec: 0 })).toEqual(['work', 'work']);
  });

  it('starts with the lead-in when there is one', () => {
    expect(listPhaseKinds({ leadInSec: 5 })).toEqual(['leadIn', 'work', 'rest', 'work', 'rest']);
  });

  it.each([
    [19_999, 'work'],
    [20_000, 'rest'],
    [59_999, 'rest'],
    [60_000, undefined],
  ])('at %i ms is in phase %s', (offsetMs, kind) => {
    expect(findPhase(circuit, offsetMs)?.kind).toBe(kind);
  });

  it('rotates the exercises by round', () => {
    expect([1, 2, 3].map(round => getRoundExerciseId(circuit, round))).toEqual([
      'burpee',
      'push-up',
      'burpee',
    ]);
  });
});

describe('offset', () => {
  it('is frozen while paused', () => {
    expect(getOffset(pauseClock(clock, 7_300), 500_000)).toBe(7_300);
  });

  it('excludes the pause after resuming', () => {
    const resumedClock = resumeClock(pauseClock(clock, 7_300), 100_000);

    expect(getOffset(resumedClock, 101_000)).toBe(8_300);
  });

  it('stops at the end of the circuit', () => {
    expect(getOffset(clock, 500_000)).toBe(60_000);
  });

  it('is not negative after the system clock is set back', () => {
    expect(getOffset(clock, -3_600_000)).toBe(0);
  });
});

describe('skip', () => {
  it('advances one phase', () => {
    expect(getOffset(skipPhase(clock, 4_000), 5_000)).toBe(21_000);
  });

  it('leaves a paused clock paused', () => {
    expect(getOffset(skipPhase(pauseClock(clock, 4_000), 5_000), 9_000)).toBe(20_000);
  });
});

describe('completed rounds', () => {
  it('are stamped with the time at which their work ended, pauses included', () => {
    const resumedClock = resumeClock(pauseClock(clock, 25_000), 125_000);

    expect(pauseClock(resumedClock, 160_000).completedRounds).toEqual([
      { round: 1, completedAt: 20_000 },
      { round: 2, completedAt: 150_000 },
    ]);
  });

  it('exclude a skipped work phase', () => {
    expect(pauseClock(skipPhase(clock, 4_000), 44_000).completedRounds).toEqual([
      { round: 2, completedAt: 34_000 },
    ]);
  });

  it('exclude an unfinished work phase', () => {
    expect(pauseClock(clock, 19_999).completedRounds).toEqual([]);
  });

  it('count a round once when paused exactly at its end', () => {
    const resumedClock = resumeClock(pauseClock(clock, 20_000), 21_000);

    expect(pauseClock(resumedClock, 22_000).completedRounds).toHaveLength(1);
  });
});

describe('cues', () => {
  it.each([
    [15_000, 16_000, undefined],
    [16_000, 17_000, 'countdown'],
    [17_000, 17_900, undefined],
    [18_000, 19_000, 'countdown'],
    [19_000, 20_000, 'phaseChange'],
    [59_000, 60_000, 'phaseChange'],
    [60_000, 60_000, undefined],
  ])('from %i ms to %i ms is %s', (previousOffsetMs, offsetMs, cue) => {
    expect(findCue(circuit, previousOffsetMs, offsetMs)).toBe(cue);
  });

  it('prefers the phase change where it coincides with a 3-2-1 tick', () => {
    expect(findCue(createCircuitFixture({ restSec: 3 }), 19_000, 20_000)).toBe('phaseChange');
  });
});
