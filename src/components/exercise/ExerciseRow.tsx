import type { ReactElement } from 'react';
import type { Exercise } from '@/domain/exercise';
import { formatExerciseKind } from '@/i18n/formatTraining';
import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { CautionBadge } from './CautionBadge';
import { ExerciseThumbnail } from './ExerciseThumbnail';

type ExerciseRowProps = Omit<ListRowProps, 'title' | 'icon' | 'leading' | 'badge'> & {
  exercise: Exercise;
};

/** The subtitle defaults to the exercise's type and equipment. */
export function ExerciseRow({ exercise, ...rowProps }: ExerciseRowProps): ReactElement {
  return (
    <ListRow
      title={exercise.name}
      subtitle={formatExerciseKind(exercise)}
      leading={<ExerciseThumbnail exercise={exercise} />}
      badge={<CautionBadge exercise={exercise} />}
      {...rowProps}
    />
  );
}
