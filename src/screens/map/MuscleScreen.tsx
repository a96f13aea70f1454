import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ExerciseType } from '@/domain/exercise';
import { rankExercises } from '@/domain/ranking';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useTrainingState } from '@/hooks/useTrainingState';
import type { ScreenProps } from '@/navigation/routes';
import { EmptyState } from '@/ui/EmptyState';
import { Stack } from '@/ui/layout/Stack';
import { useListContentStyle } from '@/ui/layout/useListContentStyle';
import { ListGroupItem } from '@/ui/ListGroupItem';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { ExerciseTypeFilter } from './components/ExerciseTypeFilter';
import { FatigueSources } from './components/FatigueSources';
import { MuscleHeader } from './components/MuscleHeader';
import { MuscleSummary } from './components/MuscleSummary';
import { RankedExerciseRow } from './components/RankedExerciseRow';
import { SheetFrame } from './components/SheetFrame';

export function MuscleScreen({ navigation, route }: ScreenProps<'Muscle'>): ReactElement {
  const { muscleId } = route.params;
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const trainingState = useTrainingState();
  const { exercises } = useStoreValue('catalog');
  const [type, setType] = useState<ExerciseType>();
  const rankedExercises = useMemo(
    () => rankExercises(exercises, muscleId, type),
    [exercises, muscleId, type],
  );
  const closeSheet = () => navigation.goBack();

  return (
    <SheetFrame
      onClose={closeSheet}
      header={
        <MuscleHeader
          muscleId={muscleId}
          readiness={trainingState.readiness[muscleId]}
          onClose={closeSheet}
        />
      }
    >
      <FlashList
        data={rankedExercises}
        keyExtractor={exercise => exercise.id}
        // Otherwise a filter change scrolls to wherever the first visible row has moved.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === rankedExercises.length - 1}
            separatorInset="thumbnail"
          >
            <RankedExerciseRow
              exercise={item}
              muscleId={muscleId}
              onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: item.id })}
            />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <Stack gap="sm" style={styles.listHeader}>
            <MuscleSummary muscleId={muscleId} trainingState={trainingState} />
            <FatigueSources muscleId={muscleId} readinessInput={trainingState.readinessInput} />
            <SectionHeader
              title={t('muscleSheet.bestExercises')}
              caption={t('muscleSheet.scoreCaption')}
            />
            <ExerciseTypeFilter value={type} onChange={setType} />
          </Stack>
        }
        ListEmptyComponent={
          type && (
            <EmptyState
              icon={SearchX}
              title={t('muscleSheet.noMatchTitle', {
                type: t(`terms.exerciseType.${type}`).toLowerCase(),
              })}
              message={t('muscleSheet.noMatchMessage')}
              action={{ label: t('muscleSheet.showAll'), onPress: () => setType(undefined) }}
            />
          )
        }
        ListFooterComponent={
          rankedExercises.length > 0 ? (
            <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
              {t('muscleSheet.scoreNote')}
            </Text>
          ) : null
        }
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  note: { padding: spacing.lg },
});
