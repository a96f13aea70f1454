import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailScreen } from '@/components/DetailScreen';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import { useStoreValue } from '@/hooks/useStoreValue';
import type { ScreenProps } from '@/navigation/routes';
import { EmptyState } from '@/ui/EmptyState';
import { Stack } from '@/ui/layout/Stack';
import { useListContentStyle } from '@/ui/layout/useListContentStyle';
import { SectionHeader } from '@/ui/SectionHeader';
import { layout } from '@/ui/theme/tokens';
import { PerformanceCard } from './components/PerformanceCard';
import { RecordCards } from './components/RecordCards';
import { useAddToWorkout } from './useAddToWorkout';

const PAGE_SIZE = 20;
const EMPTY_PICTURE_SIZE = 96;

export function ExerciseHistoryScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseHistory'>): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const { exerciseId } = route.params;
  const exercise = useStoreValue('catalog').getExercise(exerciseId);
  const history = useStoreValue('history');
  const addButton = useAddToWorkout(exercise);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const performances = useMemo(
    () => history.listLatestPerformances(exerciseId, limit),
    [history, exerciseId, limit],
  );
  const records = history.findExerciseSummary(exerciseId)?.records ?? [];
  const isEmpty = performances.length === 0;
  const openWorkout = (workoutId: string) => navigation.navigate('WorkoutDetail', { workoutId });

  return (
    <DetailScreen title={t('exerciseHistory.title')} caption={exercise.name} scroll={isEmpty}>
      {isEmpty ? (
        <EmptyState
          illustration={<ExerciseThumbnail exercise={exercise} size={EMPTY_PICTURE_SIZE} />}
          title={t('exerciseHistory.emptyTitle')}
          message={t('exerciseHistory.emptyMessage')}
          action={exercise.isArchived ? undefined : addButton}
        />
      ) : (
        <FlashList
          testID="exercise-history"
          data={performances}
          keyExtractor={performance => performance.workoutId}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <PerformanceCard
                exercise={exercise}
                workoutId={item.workoutId}
                onOpen={openWorkout}
              />
            </View>
          )}
          ListHeaderComponent={
            <Stack gap="sm">
              <RecordCards
                exercise={exercise}
                records={records}
                onOpen={openWorkout}
                onOpenCharts={() =>
                  navigation.navigate('ExerciseProgress', { exerciseId }, { pop: true })
                }
              />
              <SectionHeader variant="label" title={t('exerciseHistory.workouts')} />
            </Stack>
          }
          onEndReached={() => setLimit(performances.length + PAGE_SIZE)}
          contentContainerStyle={contentStyle}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: layout.listGap } });
