import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/exercise';
import { filterExercises, getExerciseOrder, isFilterEmpty } from '@/domain/exerciseFilter';
import { useStoreValue } from '@/hooks/useStoreValue';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import type { ListRowProps } from '@/ui/ListRow';
import { motion } from '@/ui/theme/tokens';
import { CustomExerciseMenu } from './custom/CustomExerciseMenu';
import { ExerciseFilterBar } from './ExerciseFilterBar';
import { ExerciseList, type ExerciseListRef, type ExerciseSection } from './ExerciseList';
import { ExerciseRow } from './ExerciseRow';
import { formatExerciseSummary } from './formatExerciseSummary';
import type { ExerciseBrowserState } from './useExerciseBrowser';

type ExerciseBrowserProps = {
  /** Without `startCreating`, a search with no match only offers to clear the filters. */
  browser: Pick<ExerciseBrowserState, 'filter' | 'setFilter'> & Partial<ExerciseBrowserState>;
  /** Limits the catalog. */
  isListed?: (exercise: Exercise) => boolean;
  /** Returns the sections to show while nothing is searched or filtered. */
  arrangeSections?: (catalogSection: ExerciseSection) => ExerciseSection[];
  getRowProps: (
    exercise: Exercise,
  ) => Pick<ListRowProps, 'onPress' | 'role' | 'aria-checked' | 'trailing'>;
};

/** The search field, filters and list of the Library and of every exercise picker. */
export function ExerciseBrowser({
  browser: { filter, setFilter, startCreating },
  isListed = () => true,
  arrangeSections = section => [section],
  getRowProps,
}: ExerciseBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { searchExercises } = useStoreValue('catalog');
  const listRef = useRef<ExerciseListRef>(null);
  const [menuExercise, setMenuExercise] = useState<Exercise>();

  // The first query builds the index, so one runs after the transition and before any keystroke.
  useEffect(() => {
    const timeout = setTimeout(() => searchExercises('press'), motion.durationMs.slow);
    return () => clearTimeout(timeout);
  }, [searchExercises]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const exercises = filterExercises(searchExercises, filter).filter(isListed);
  const section = {
    title: t('common.exerciseCount', { count: exercises.length }),
    caption: t(`library.order.${getExerciseOrder(filter)}`),
    exercises,
  };
  const clearAction = { label: t('library.clearFilters'), onPress: () => setFilter({ query: '' }) };
  const createAction = startCreating && { label: t('library.createOwn'), onPress: startCreating };

  return (
    <>
      <ExerciseFilterBar filter={filter} onChange={setFilter} />
      <ExerciseList
        ref={listRef}
        sections={isFilterEmpty(filter) ? arrangeSections(section) : [section]}
        renderRow={exercise => (
          <ExerciseRow
            exercise={exercise}
            subtitle={formatExerciseSummary(exercise)}
            action={
              exercise.isCustom && (
                <IconButton
                  icon={Ellipsis}
                  variant="plain"
                  label={t('customExercise.menu', { name: exercise.name })}
                  onPress={() => setMenuExercise(exercise)}
                />
              )
            }
            {...getRowProps(exercise)}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('library.noMatchTitle')}
            message={t('library.noMatchMessage')}
            action={clearAction}
            secondaryAction={createAction}
          />
        }
      />
      <CustomExerciseMenu exercise={menuExercise} onClose={() => setMenuExercise(undefined)} />
    </>
  );
}
