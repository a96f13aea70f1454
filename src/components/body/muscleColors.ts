import type { MuscleId, PerMuscle } from '@/domain/muscle';
import type { ColorToken } from '@/ui/theme/tokens';

/** A muscle with no entry is drawn as inactive. */
export type MuscleColors = Partial<PerMuscle<ColorToken>>;

export function getMuscleRoleColors(
  primaryMuscles: readonly MuscleId[],
  secondaryMuscles: readonly MuscleId[] = [],
  onInverse = false,
): MuscleColors {
  const muscleColors: MuscleColors = {};
  for (const muscleId of secondaryMuscles) muscleColors[muscleId] = 'accentMuted';
  for (const muscleId of primaryMuscles)
    muscleColors[muscleId] = onInverse ? 'accentOnInverse' : 'accent';
  return muscleColors;
}
