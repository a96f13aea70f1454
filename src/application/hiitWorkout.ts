import { toLocalDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { getRoundExerciseId } from '@/domain/hiitCircuit';
import type { CompletedRound, HiitClock } from '@/domain/hiitClock';
import type { SetEntry } from '@/domain/workout';
import { createSet } from '@/domain/workoutPlan';
import type { Application } from './application';

/**
 * Logs one timed set for each completed round of `pausedClock`. Saving again with the same
 * `workoutId` replaces the entry. A workout in progress is not affected.
 */
export function saveHiitWorkout(
  { services, stores }: Application,
  workoutId: string,
  pausedClock: HiitClock,
): void {
  const { circuit, startedAt, stoppedAt, completedRounds } = pausedClock;
  const values = { kind: 'working', weightKg: 0, reps: 0, durationSec: circuit.workSec } as const;
  const createRoundSet = ({ completedAt }: CompletedRound): SetEntry => ({
    ...createSet(services.createId(), values),
    done: true,
    completedAt,
  });
  const roundsByExerciseId = groupBy(completedRounds, ({ round }) =>
    getRoundExerciseId(circuit, round),
  );
  stores.history.getValue().saveWorkouts([
    {
      id: workoutId,
      name: circuit.name,
      note: '',
      source: 'hiit',
      status: 'finished',
      startedAt,
      // A clock change can put stoppedAt before startedAt.
      endedAt: Math.max(stoppedAt, startedAt),
      localDate: toLocalDate(startedAt),
      programRunId: null,
      programPosition: null,
      exercises: [...roundsByExerciseId].map(([exerciseId, rounds]) => ({
        id: services.createId(),
        exerciseId,
        note: '',
        restSec: circuit.restSec,
        supersetId: null,
        repRange: null,
        sets: rounds.map(createRoundSet),
      })),
    },
  ]);
}
