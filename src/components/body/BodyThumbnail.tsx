import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MuscleId } from '@/domain/muscle';
import { radius, size as sizes, type ColorToken } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { BodyFigure } from './BodyFigure';
import { BODY_VIEW_BOX } from './bodyGeometry';
import { getMuscleRoleColors } from './muscleColors';
import { computeThumbnailCrop } from './thumbnailCrop';

type BodyThumbnailProps = {
  /** These muscles choose the side and the crop. */
  primaryMuscles: readonly MuscleId[];
  secondaryMuscles?: readonly MuscleId[];
  size?: number;
  /** Replaces the accent on the primary muscles. */
  color?: ColorToken;
  backgroundColor?: ColorToken;
  onInverse?: boolean;
};

function CroppedBody({
  primaryMuscles,
  secondaryMuscles,
  size = sizes.thumbnail,
  color,
  onInverse,
  backgroundColor = onInverse ? 'surfaceInverseInset' : 'surfaceSubtle',
}: BodyThumbnailProps): ReactElement {
  const { colors } = useTheme();
  // The figure has dozens of paths, so its screen appears first and the figure just after.
  const isFigureShown = useDeferredValue(true, false);
  const crop = computeThumbnailCrop(primaryMuscles);
  const scale = size / crop.size;
  const muscleColors = getMuscleRoleColors(primaryMuscles, secondaryMuscles, onInverse);
  if (color) for (const muscleId of primaryMuscles) muscleColors[muscleId] = color;

  return (
    <View
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: size < sizes.thumbnail ? radius.sm : radius.md,
          backgroundColor: colors[backgroundColor],
        },
      ]}
    >
      <View
        style={[
          styles.body,
          { top: -crop.top * scale, left: (size - BODY_VIEW_BOX.width * scale) / 2 },
        ]}
      >
        {isFigureShown && (
          <BodyFigure
            side={crop.side}
            height={BODY_VIEW_BOX.height * scale}
            muscleColors={muscleColors}
            variant={onInverse ? 'onInverse' : 'plain'}
            visibleExtent={{ top: crop.top, bottom: crop.top + crop.size }}
          />
        )}
      </View>
    </View>
  );
}

/** Compares muscle lists by content, because list rows derive new arrays on every render. */
function arePropsEqual(previous: BodyThumbnailProps, next: BodyThumbnailProps): boolean {
  return JSON.stringify(previous) === JSON.stringify(next);
}

/** A rounded square that shows the highlighted muscles on the side that shows them best. */
export const BodyThumbnail = memo(CroppedBody, arePropsEqual);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  body: { position: 'absolute' },
});
