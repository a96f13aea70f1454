import type { ReactElement } from 'react';
import { Row } from './layout/Row';
import { getProgressAccessibilityProps } from './progress';
import { ProgressBar, type ProgressBarProps } from './ProgressBar';
import { spacing, type ColorToken } from './theme/tokens';

type ProgressSegment = {
  /** From 0 to 1. */
  progress: number;
  /** The relative width, 1 by default. */
  weight?: number;
  color?: ColorToken;
  /** Widens the gap before this segment. */
  startsGroup?: boolean;
};

type SegmentedProgressBarProps = Omit<ProgressBarProps, 'progress'> & {
  segments: readonly ProgressSegment[];
};

/** Above this count the gaps narrow, so that the segments still fit a 320 pt screen. */
const DENSE_SEGMENT_COUNT = 24;

export function SegmentedProgressBar({
  segments,
  label,
  color,
  trackColor = 'bodyInactive',
  height = 5,
  style,
}: SegmentedProgressBarProps): ReactElement {
  const meanProgress = segments.reduce((sum, { progress }) => sum + progress, 0) / segments.length;
  const gap = segments.length > DENSE_SEGMENT_COUNT ? 1 : spacing.xs - 1;
  return (
    <Row style={[{ gap }, style]} {...getProgressAccessibilityProps(meanProgress, label)}>
      {segments.map((segment, index) => (
        <ProgressBar
          key={index}
          progress={segment.progress}
          color={segment.color ?? color}
          trackColor={trackColor}
          height={height}
          style={{
            flex: segment.weight ?? 1,
            marginLeft: segment.startsGroup && index > 0 ? gap : 0,
          }}
        />
      ))}
    </Row>
  );
}
