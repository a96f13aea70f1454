import { listFocusMuscleIds } from '@/domain/focus';
import { mapMuscles, type MuscleId, type PerMuscle } from '@/domain/muscle';

/** How early a session covers each muscle. */
export const MUSCLE_IMPORTANCE: PerMuscle<number> = {
  quads: 110,
  chest: 100,
  lats: 100,
  hamstrings: 88,
  shoulders: 80,
  glutes: 70,
  biceps: 55,
  triceps: 55,
  abs: 55,
  calves: 50,
  'rear-delts': 48,
  traps: 35,
  'lower-back': 30,
  obliques: 30,
  adductors: 30,
  forearms: 20,
  tibialis: 12,
  neck: 5,
};

const LARGE_MUSCLE_IMPORTANCE = 70;

export function isLargeMuscle(muscleId: MuscleId): boolean {
  return MUSCLE_IMPORTANCE[muscleId] >= LARGE_MUSCLE_IMPORTANCE;
}

const REGIONS = ['push', 'pull', 'legs'] as const;

/** A session keeps the loads of these close to each other. */
export type Region = (typeof REGIONS)[number];

/** Undefined for the trunk and the neck. */
export const MUSCLE_REGIONS: PerMuscle<Region | undefined> = mapMuscles(muscleId =>
  REGIONS.find(region => listFocusMuscleIds(region).includes(muscleId)),
);
