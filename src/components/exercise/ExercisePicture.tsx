import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { BodyThumbnail } from '@/components/body/BodyThumbnail';
import { listPrimaryMuscleIds, type Exercise } from '@/domain/exercise';
import { radius, size as sizes } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { findExercisePicture, type PictureKind } from './exercisePictures';

type ExercisePictureProps = {
  exercise: Exercise;
  kind: PictureKind;
  /** The side of the square, in points. */
  size: number;
  /** A picture with no label is hidden from screen readers. */
  label?: string;
};

/** Shows the primary muscles on a body when `exercise` has no picture. */
export function ExercisePicture({
  exercise,
  kind,
  size,
  label,
}: ExercisePictureProps): ReactElement {
  const { colors } = useTheme();
  const source = findExercisePicture(exercise.id, kind);
  if (source === undefined) {
    return <BodyThumbnail primaryMuscles={listPrimaryMuscleIds(exercise)} size={size} />;
  }
  return (
    <Image
      source={source}
      recyclingKey={exercise.id}
      // The files are in the app already, so a disk cache would only copy them.
      cachePolicy="memory"
      // Apple's codec can blend the frames of an animation wrongly, or play them at another rate.
      useAppleWebpCodec={kind !== 'loop'}
      accessible={label !== undefined}
      accessibilityLabel={label}
      style={{
        width: size,
        height: size,
        borderRadius: size < sizes.thumbnail ? radius.sm : radius.md,
        backgroundColor: colors.imageBackground,
      }}
    />
  );
}
