import { FlashList } from '@shopify/flash-list';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listRecordHolderIds } from '@/application/progress';
import { DetailScreen } from '@/components/DetailScreen';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { useStoreValue } from '@/hooks/useStoreValue';
import type { ScreenProps } from '@/navigation/routes';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useListContentStyle } from '@/ui/layout/useListContentStyle';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { spacing } from '@/ui/theme/tokens';
import { RecordRows } from './components/RecordRows';
import { useExerciseSearch } from './components/useExerciseSearch';

export function RecordsScreen({ navigation }: ScreenProps<'Records'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const history = useStoreValue('history');
  const { getExercise } = useStoreValue('catalog');
  const exercises = useMemo(
    () => listRecordHolderIds(history).map(getExercise),
    [history, getExercise],
  );
  const { matches, searchField, noMatchState } = useExerciseSearch(exercises);
  const isEmpty = exercises.length === 0;
  return (
    <DetailScreen
      title={t('progress.records.title')}
      caption={isEmpty ? undefined : t('progress.records.caption', { count: exercises.length })}
      scroll={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon={Trophy}
          title={t('progress.records.emptyTitle')}
          message={t('progress.records.emptyMessage')}
          action={{
            label: t('log.empty.build'),
            onPress: () => navigation.navigate('SessionBuilder'),
          }}
        />
      ) : (
        <>
          {searchField}
          <FlashList
            data={matches}
            keyExtractor={exercise => exercise.id}
            renderItem={({ item }) => (
              <Card padding="none" style={styles.card}>
                <ExerciseRow
                  exercise={item}
                  onPress={() => navigation.navigate('ExerciseProgress', { exerciseId: item.id })}
                />
                <View style={styles.separator} />
                <RecordRows exercise={item} />
              </Card>
            )}
            ListEmptyComponent={noMatchState}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={contentStyle}
          />
        </>
      )}
    </DetailScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginVertical: spacing.xs, paddingBottom: spacing.xs },
  separator: { height: 1, backgroundColor: colors.border },
}));
