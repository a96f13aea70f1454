import { getReadinessColors, VOLUME_COLORS } from '@/components/statusColors';
import { MUSCLES } from '@/content/muscles';
import { findMuscleCautions } from '@/domain/cautions';
import type { Injury } from '@/domain/injury';
import type { MuscleId } from '@/domain/muscle';
import { getReadinessLevel } from '@/domain/readiness';
import { getVolumeStatus, type VolumeTarget } from '@/domain/volume';
import { formatNumber } from '@/i18n/formatNumbers';
import { formatInjuryAreas } from '@/i18n/formatTraining';
import { i18n } from '@/i18n/i18n';
import type { ColorToken } from '@/ui/theme/tokens';

/** How one muscle is shown, which the 2D map and the 3D body share. */
export type MuscleStatus = {
  valueText: string;
  statusText: string;
  fillColor: ColorToken;
  textColor: ColorToken;
  accessibilityLabel: string;
  hasCaution?: boolean;
};

export function describeReadiness(muscleId: MuscleId, readiness: number): MuscleStatus {
  const level = getReadinessLevel(readiness);
  const { fill, text } = getReadinessColors(readiness);
  const statusText = i18n.t(`terms.readinessLevel.${level}`);
  return {
    valueText: formatNumber(readiness),
    statusText,
    fillColor: fill,
    // Only the muscles that need rest stand out.
    textColor: level === 'high' ? 'textPrimary' : text,
    accessibilityLabel: i18n.t('map.readinessLabel', {
      muscle: MUSCLES[muscleId].name,
      value: readiness,
      status: statusText,
    }),
  };
}

export function describeVolume(hardSetCount: number, target: VolumeTarget): MuscleStatus {
  const status = getVolumeStatus(hardSetCount, target);
  const statusText = i18n.t(`terms.volumeStatus.${status}`);
  const isUntrained = hardSetCount === 0 && status === 'under';
  return {
    valueText: formatNumber(hardSetCount),
    statusText,
    fillColor: isUntrained ? 'bodyInactive' : VOLUME_COLORS[status],
    textColor: isUntrained ? 'textSecondary' : 'textPrimary',
    accessibilityLabel: i18n.t('map.volumeLabel', {
      muscle: MUSCLES[target.muscleId].name,
      count: hardSetCount,
      status: statusText,
    }),
  };
}

/** Returns `status` unchanged unless an active injury is near `muscleId`. */
export function addCaution(
  status: MuscleStatus,
  muscleId: MuscleId,
  injuries: readonly Injury[],
): MuscleStatus {
  const cautions = findMuscleCautions(muscleId, injuries);
  if (cautions.length === 0) {
    return status;
  }
  const cautionText = i18n.t('common.cautionBadge', { areas: formatInjuryAreas(cautions) });
  return {
    ...status,
    hasCaution: true,
    accessibilityLabel: `${status.accessibilityLabel}, ${cautionText}`,
  };
}
