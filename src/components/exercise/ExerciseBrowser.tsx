import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/exercise';
import {
  filterExercises,
  getExerciseOrder,
  isFilterEmpty,
  type ExerciseFilter,
} from '@/domain/exerciseFilter';
import type { MuscleId } from '@/domain/muscle';
import { useStoreValue } from '@/hooks/useStoreValue';
import { EmptyState } from '@/ui/EmptyState';
import { motion } from '@/ui/theme/tokens';
import { ExerciseFilterBar } from './ExerciseFilterBar';
import { ExerciseList, type ExerciseListRef, type ExerciseSection } from './ExerciseList';

type ExerciseBrowserProps = {
  initialMuscleId?: MuscleId;
  /** Limits the catalog. */
  isListed?: (exercise: Exercise) => boolean;
  /** Returns the sections to show while nothing is searched or filtered. */
  arrangeSections?: (catalogSection: ExerciseSection) => ExerciseSection[];
  renderRow: (exercise: Exercise) => ReactElement;
};

/** The search field, filters and list of the Library and of every exercise picker. */
export function ExerciseBrowser({
  initialMuscleId,
  isListed = () => true,
  arrangeSections = section => [section],
  renderRow,
}: ExerciseBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { searchExercises } = useStoreValue('catalog');
  const [filter, setFilter] = useState<ExerciseFilter>({ query: '', muscleId: initialMuscleId });
  const listRef = useRef<ExerciseListRef>(null);

  // The first query builds the index, so one runs after the transition and before any keystroke.
  useEffect(() => {
    const timeout = setTimeout(() => searchExercises('press'), motion.durationMs.slow);
    return () => clearTimeout(timeout);
  }, [searchExercises]);

  function changeFilter(newFilter: ExerciseFilter) {
    setFilter(newFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const exercises = filterExercises(searchExercises, filter).filter(isListed);
  const section = {
    title: t('common.exerciseCount', { count: exercises.length }),
    caption: t(`library.order.${getExerciseOrder(filter)}`),
    exercises,
  };

  return (
    <>
      <ExerciseFilterBar filter={filter} onChange={changeFilter} />
      <ExerciseList
        ref={listRef}
        sections={isFilterEmpty(filter) ? arrangeSections(section) : [section]}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('library.noMatchTitle')}
            message={t('library.noMatchMessage')}
            action={{
              label: t('library.clearFilters'),
              onPress: () => changeFilter({ query: '' }),
            }}
          />
        }
      />
    </>
  );
}
