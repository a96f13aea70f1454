import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import { createExerciseSearch } from '@/domain/exerciseSearch';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/inputs/SearchField';
import { layout, spacing } from '@/ui/theme/tokens';

type ExerciseSearch = {
  matches: Exercise[];
  searchField: ReactElement;
  noMatchState: ReactElement;
};

/** Searches the exercises that the user has logged. The caller renders both elements. */
export function useExerciseSearch(exercises: readonly Exercise[]): ExerciseSearch {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useMemo(() => createExerciseSearch(exercises), [exercises]);
  const matches = useMemo(() => search(query), [search, query]);
  return {
    matches,
    searchField: (
      <View style={styles.field}>
        <SearchField
          label={t('progress.search.label')}
          clearLabel={t('progress.search.clear')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
    ),
    noMatchState: (
      <EmptyState
        icon={SearchX}
        title={t('progress.search.noMatch')}
        message={t('progress.search.noMatchMessage')}
      />
    ),
  };
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.sm },
});
