import type { ReactElement } from 'react';
import type { Exercise } from '@/domain/exercise';
import { size as sizes } from '@/ui/theme/tokens';
import { ExercisePicture } from './ExercisePicture';

type ExerciseThumbnailProps = { exercise: Exercise; size?: number };

export function ExerciseThumbnail({
  exercise,
  size = sizes.thumbnail,
}: ExerciseThumbnailProps): ReactElement {
  return <ExercisePicture exercise={exercise} kind="thumbnail" size={size} />;
}
