import type { ReactElement } from 'react';
import { BodyThumbnail } from '@/components/body/BodyThumbnail';
import { listPrimaryMuscleIds, type Exercise } from '@/domain/exercise';

type ExerciseThumbnailProps = { exercise: Exercise; size?: number };

export function ExerciseThumbnail({ exercise, size }: ExerciseThumbnailProps): ReactElement {
  return <BodyThumbnail primaryMuscles={listPrimaryMuscleIds(exercise)} size={size} />;
}
