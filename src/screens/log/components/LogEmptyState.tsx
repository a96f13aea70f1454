import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { ExercisePicture } from '@/components/exercise/ExercisePicture';
import type { LocalDate } from '@/domain/calendar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import { formatDate } from '@/i18n/formatDates';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { layout, spacing } from '@/ui/theme/tokens';

/** On a shorter screen the picture would push the buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 780;

type LogEmptyStateProps = {
  hasWorkouts: boolean;
  selectedDate?: LocalDate;
  onShowLatest: () => void;
};

function NoWorkoutsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { launchFreeWorkout } = useWorkoutLauncher();
  const hasRoom = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  const exercise = useStoreValue('catalog').getExercise('barbell-bench-press');
  return (
    <>
      <EmptyState
        illustration={hasRoom && <ExercisePicture exercise={exercise} kind="start" size={160} />}
        title={t('log.empty.title')}
        message={t('log.empty.message')}
        action={{
          label: t('log.empty.build'),
          onPress: () => navigation.navigate('SessionBuilder'),
        }}
        secondaryAction={{ label: t('log.empty.startEmpty'), onPress: () => launchFreeWorkout() }}
      />
      <Button
        label={t('log.empty.import')}
        icon={FileInput}
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('ImportWorkouts')}
        style={styles.importButton}
      />
    </>
  );
}

export function LogEmptyState({
  hasWorkouts,
  selectedDate,
  onShowLatest,
}: LogEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const showLatestAction = { label: t('log.empty.showLatest'), onPress: onShowLatest };

  function renderState(): ReactElement {
    if (selectedDate) {
      return (
        <EmptyState
          title={t('log.empty.dayTitle', { date: formatDate(selectedDate, today) })}
          message={t('log.empty.dayMessage')}
          action={{
            label: t('log.empty.addWorkout'),
            onPress: () => navigation.navigate('WorkoutEditor', { date: selectedDate }),
          }}
          secondaryAction={showLatestAction}
        />
      );
    }
    return hasWorkouts ? (
      <EmptyState
        title={t('log.empty.earlierTitle')}
        message={t('log.empty.earlierMessage')}
        action={showLatestAction}
      />
    ) : (
      <NoWorkoutsState />
    );
  }

  return <ScrollView contentContainerStyle={styles.content}>{renderState()}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: layout.screenPadding },
  importButton: { marginTop: -spacing.xl, marginBottom: spacing.sm },
});
