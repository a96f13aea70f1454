import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createCustomExercise } from '@/domain/customExercise';
import type { Exercise } from '@/domain/exercise';
import type { ExerciseFilter } from '@/domain/exerciseFilter';
import type { MuscleId } from '@/domain/muscle';
import { useApplication } from '@/hooks/useApplication';
import { IconButton } from '@/ui/IconButton';
import { CustomExerciseModal } from './custom/CustomExerciseModal';

type BrowserOptions = { initialMuscleId?: MuscleId; onCreate?: (exercise: Exercise) => void };

export type ExerciseBrowserState = {
  filter: ExerciseFilter;
  setFilter: (filter: ExerciseFilter) => void;
  /** Opens the form for a new exercise, with the query as its name. */
  startCreating: () => void;
  /** For the page's header. It also renders the form. */
  createButton: ReactElement;
};

/** The state that an ExerciseBrowser shares with the header of its page. */
export function useExerciseBrowser({
  initialMuscleId,
  onCreate,
}: BrowserOptions = {}): ExerciseBrowserState {
  const { t } = useTranslation();
  const { createId } = useApplication().services;
  const [filter, setFilter] = useState<ExerciseFilter>({ query: '', muscleId: initialMuscleId });
  const [newExercise, setNewExercise] = useState<Exercise>();
  const startCreating = () => setNewExercise(createCustomExercise(createId(), filter.query.trim()));

  function showCreatedExercise(exercise: Exercise) {
    setFilter({ query: exercise.name });
    onCreate?.(exercise);
  }

  const createButton = (
    <>
      <IconButton icon={Plus} label={t('customExercise.create')} onPress={startCreating} />
      {newExercise && (
        <CustomExerciseModal
          title={t('customExercise.newTitle')}
          exercise={newExercise}
          onClose={() => setNewExercise(undefined)}
          onSave={showCreatedExercise}
        />
      )}
    </>
  );
  return { filter, setFilter, startCreating, createButton };
}
