import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkoutReport } from '@/application/workoutLog';
import { DetailScreen } from '@/components/DetailScreen';
import { useSave } from '@/components/useSave';
import { useUndoToast } from '@/components/useUndoToast';
import { MINUTE_MS } from '@/domain/calendar';
import { groupSupersets } from '@/domain/supersets';
import { toPlannedExercises } from '@/domain/workoutPlan';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import { formatRelativeDate, formatTimeOfDay } from '@/i18n/formatDates';
import type { ScreenProps } from '@/navigation/routes';
import { IconButton } from '@/ui/IconButton';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { ActionSheet } from '@/ui/overlays/ActionSheet';
import { FiguresCard } from './components/FiguresCard';
import { LoggedExerciseCard } from './components/LoggedExerciseCard';
import { MissingWorkoutScreen } from './components/MissingWorkoutScreen';
import { MusclesWorkedCard } from './components/MusclesWorkedCard';
import { NoteCard } from './components/NoteCard';
import { useWorkoutReport } from './useWorkoutReport';

export function WorkoutDetailScreen({
  route,
  navigation,
}: ScreenProps<'WorkoutDetail'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const history = useStoreValue('history');
  const save = useSave();
  const showUndoToast = useUndoToast();
  const { launchWorkout } = useWorkoutLauncher();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Keeps the content of a deleted workout on screen during the closing transition.
  const [deletedReport, setDeletedReport] = useState<WorkoutReport>();
  const report = useWorkoutReport(route.params.workoutId) ?? deletedReport;
  if (!report) {
    return <MissingWorkoutScreen />;
  }
  const { workout, totals, records, muscles } = report;
  const supersets = groupSupersets(workout.exercises).filter(group => group.length > 1);
  const plan = { name: workout.name, exercises: toPlannedExercises(workout) };
  const startTime = formatTimeOfDay(workout.startedAt);
  const timeRange =
    totals.durationMs < MINUTE_MS
      ? startTime
      : `${startTime} – ${formatTimeOfDay(workout.endedAt)}`;

  function repeatWorkout(): void {
    // Intervals run on the HIIT clock, and a workout does not store its circuit's rest time.
    if (totals.isIntervalWorkout) {
      navigation.navigate('HiitCircuits');
    } else {
      launchWorkout({ ...plan, source: 'free' });
    }
  }

  function deleteWorkout(): void {
    if (save(() => history.removeWorkouts([workout.id]))) {
      setDeletedReport(report);
      navigation.goBack();
      showUndoToast(t('log.detail.deleted'), () => history.saveWorkouts([workout]));
    }
  }

  return (
    <DetailScreen
      title={workout.name}
      caption={`${formatRelativeDate(workout.localDate, today)}, ${timeRange}`}
      actions={
        <IconButton
          icon={Ellipsis}
          label={t('log.detail.options')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={
        <ButtonRow
          buttons={[
            {
              label: t('common.edit'),
              icon: Pencil,
              variant: 'secondary',
              onPress: () => navigation.navigate('WorkoutEditor', { workoutId: workout.id }),
            },
            {
              label: t('log.detail.repeat'),
              icon: Repeat,
              onPress: repeatWorkout,
            },
          ]}
        />
      }
    >
      <FiguresCard totals={totals} />
      <NoteCard note={workout.note} />
      {workout.exercises.map(workoutExercise => (
        <LoggedExerciseCard
          key={workoutExercise.id}
          workoutExercise={workoutExercise}
          supersetNumber={supersets.findIndex(group => group.includes(workoutExercise)) + 1}
          records={records}
        />
      ))}
      <MusclesWorkedCard muscles={muscles} isIntervalWorkout={totals.isIntervalWorkout} />
      <ActionSheet
        visible={isMenuOpen}
        title={workout.name}
        cancelLabel={t('common.cancel')}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('log.detail.saveAsRoutine'),
            icon: ListPlus,
            onPress: () => navigation.navigate('RoutineEditor', { draft: plan }),
          },
          { label: t('log.detail.delete'), icon: Trash, onPress: deleteWorkout },
        ]}
      />
    </DetailScreen>
  );
}
