import { isBroadFocus, listFocusMuscleIds, type Focus } from '@/domain/focus';
import { mapMuscles, MUSCLE_IDS, type MuscleId } from '@/domain/muscle';
import { HIGH_READINESS_THRESHOLD } from '@/domain/readiness';
import { getVolumeStatus } from '@/domain/volume';
import { MUSCLE_IMPORTANCE } from './muscleRoles';
import type { BuilderContext, SessionGoal } from './session';

type TrainingLoad = Pick<BuilderContext, 'readiness' | 'weeklyVolume' | 'volumeTargets'>;

const VOLUME_STATUS_FACTORS = { under: 1, inRange: 0.8, over: 0.6 } as const;

/** Returns the sets that `muscleId` lacks this week to reach its minimum. */
export function computeVolumeGap(muscleId: MuscleId, load: TrainingLoad): number {
  return Math.max(0, load.volumeTargets[muscleId].minSets - load.weeklyVolume[muscleId]);
}

export function isRecovered(muscleId: MuscleId, load: TrainingLoad): boolean {
  return load.readiness[muscleId] >= HIGH_READINESS_THRESHOLD;
}

/** Returns the muscles under their weekly minimum, by descending gap and then importance. */
export function listMusclesUnderTarget(load: TrainingLoad): MuscleId[] {
  return MUSCLE_IDS.filter(muscleId => computeVolumeGap(muscleId, load) > 0).sort(
    (first, second) =>
      computeVolumeGap(second, load) - computeVolumeGap(first, load) ||
      MUSCLE_IMPORTANCE[second] - MUSCLE_IMPORTANCE[first],
  );
}

function computeFocusWeight(muscleId: MuscleId, load: TrainingLoad): number {
  const status = getVolumeStatus(load.weeklyVolume[muscleId], load.volumeTargets[muscleId]);
  const readinessFactor = 0.3 + 0.7 * (load.readiness[muscleId] / 100);
  return MUSCLE_IMPORTANCE[muscleId] * readinessFactor * VOLUME_STATUS_FACTORS[status];
}

/**
 * A broad focus matches on an exercise's top-scoring muscle, which keeps a thruster out of a push
 * session. A muscle focus matches on any primary muscle.
 */
export function createFocusGoal(focus: Focus, load: TrainingLoad): SessionGoal {
  if (!isBroadFocus(focus)) {
    return {
      findTargetMuscle: primaryMuscleIds => primaryMuscleIds.find(muscleId => muscleId === focus),
      muscleWeights: mapMuscles(muscleId => (muscleId === focus ? 100 : 0)),
    };
  }
  const muscleIds = listFocusMuscleIds(focus);
  return {
    findTargetMuscle: ([topMuscleId]) => muscleIds.find(muscleId => muscleId === topMuscleId),
    muscleWeights: mapMuscles(muscleId =>
      muscleIds.includes(muscleId) ? computeFocusWeight(muscleId, load) : 0,
    ),
  };
}

/** Targets the recovered muscles under their weekly minimum, and loads no unrecovered muscle. */
export function createVolumeGapGoal(load: TrainingLoad): SessionGoal {
  const setQuotas = mapMuscles(muscleId =>
    isRecovered(muscleId, load) ? computeVolumeGap(muscleId, load) : 0,
  );
  const largestGap = Math.max(1, ...Object.values(setQuotas));
  return {
    findTargetMuscle: primaryMuscleIds =>
      primaryMuscleIds.every(muscleId => isRecovered(muscleId, load))
        ? primaryMuscleIds.slice(0, 1).find(muscleId => setQuotas[muscleId] > 0)
        : undefined,
    // The gap leads. Importance keeps the neck from preceding the legs when their gaps are close.
    muscleWeights: mapMuscles(
      muscleId => (setQuotas[muscleId] / largestGap) * (50 + MUSCLE_IMPORTANCE[muscleId] / 2),
    ),
    setQuotas,
  };
}
