import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseList } from '@/components/exercise/ExerciseList';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { SelectionMark } from '@/components/exercise/SelectionMark';
import type { Exercise } from '@/domain/exercise';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/i18n/formatDates';
import { joinDetails } from '@/i18n/formatTraining';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { useExerciseSearch } from './useExerciseSearch';

type ChartedExercisePickerProps = {
  exercises: readonly Exercise[];
  selectedId: string;
  onSelect: (exerciseId: string) => void;
  onClose: () => void;
};

export function ChartedExercisePicker({
  exercises,
  selectedId,
  onSelect,
  onClose,
}: ChartedExercisePickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const history = useStoreValue('history');
  const { matches, searchField, noMatchState } = useExerciseSearch(exercises);

  function renderRow(exercise: Exercise): ReactElement {
    const summary = history.findExerciseSummary(exercise.id);
    return (
      <ExerciseRow
        exercise={exercise}
        subtitle={
          summary &&
          joinDetails([
            t('common.workoutCount', { count: summary.workoutCount }),
            formatRelativeDate(summary.lastDate, today),
          ])
        }
        role="radio"
        aria-checked={exercise.id === selectedId}
        trailing={<SelectionMark isSelected={exercise.id === selectedId} />}
        onPress={() => onSelect(exercise.id)}
      />
    );
  }

  return (
    <ModalScreen
      title={t('progress.strength.chooseExercise')}
      closeLabel={t('common.close')}
      onClose={onClose}
      scroll={false}
    >
      {searchField}
      <ExerciseList
        ref={null}
        sections={[{ title: t('progress.strength.loggedExercises'), exercises: matches }]}
        renderRow={renderRow}
        emptyState={noMatchState}
      />
    </ModalScreen>
  );
}
