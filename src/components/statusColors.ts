import { getReadinessLevel, type ReadinessLevel } from '@/domain/readiness';
import type { VolumeStatus } from '@/domain/volume';
import type { ColorToken } from '@/ui/theme/tokens';

type ReadinessColors = { fill: ColorToken; text: ColorToken };

export const READINESS_COLORS: Record<ReadinessLevel, ReadinessColors> = {
  high: { fill: 'readinessHigh', text: 'readinessHighText' },
  medium: { fill: 'readinessMedium', text: 'readinessMediumText' },
  low: { fill: 'readinessLow', text: 'readinessLowText' },
};

export const VOLUME_COLORS: Record<VolumeStatus, ColorToken> = {
  under: 'accentMuted',
  inRange: 'accent',
  over: 'controlSelected',
};

export function getReadinessColors(readiness: number): ReadinessColors {
  return READINESS_COLORS[getReadinessLevel(readiness)];
}
