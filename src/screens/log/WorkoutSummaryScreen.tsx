import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextDialog } from '@/components/TextDialog';
import { useSave } from '@/components/useSave';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/formatDates';
import { joinDetails } from '@/i18n/formatTraining';
import type { ScreenProps } from '@/navigation/routes';
import { Icon } from '@/ui/Icon';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { Screen } from '@/ui/layout/Screen';
import { ScreenHeader } from '@/ui/layout/ScreenHeader';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, spacing } from '@/ui/theme/tokens';
import { FiguresCard } from './components/FiguresCard';
import { MissingWorkoutScreen } from './components/MissingWorkoutScreen';
import { MusclesWorkedCard } from './components/MusclesWorkedCard';
import { NewRecordsCard } from './components/NewRecordsCard';
import { NoteCard } from './components/NoteCard';
import { useWorkoutReport } from './useWorkoutReport';

export function WorkoutSummaryScreen({
  route,
  navigation,
}: ScreenProps<'WorkoutSummary'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const history = useStoreValue('history');
  const save = useSave();
  const report = useWorkoutReport(route.params.workoutId);
  const [isEditingNote, setIsEditingNote] = useState(false);
  if (!report) {
    return <MissingWorkoutScreen />;
  }
  const { workout, totals, records, muscles } = report;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('log.summary.title')}
          titleVariant="titleLarge"
          caption={joinDetails([workout.name, formatDate(workout.localDate, today, 'long')])}
          leading={
            <View style={styles.checkCircle}>
              <Icon icon={Check} color="textOnAccent" size={28} strokeWidth={2.5} />
            </View>
          }
        />
      }
      footer={
        <ButtonRow
          buttons={[
            {
              label: t(workout.note ? 'log.summary.editNote' : 'log.summary.addNote'),
              variant: 'secondary',
              onPress: () => setIsEditingNote(true),
            },
            {
              label: t('common.done'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Log', params: {} }),
            },
          ]}
        />
      }
    >
      <FiguresCard totals={totals} countsUp />
      <NoteCard note={workout.note} />
      <NewRecordsCard records={records} />
      <MusclesWorkedCard muscles={muscles} isIntervalWorkout={totals.isIntervalWorkout} />
      {isEditingNote && (
        <TextDialog
          kind="note"
          title={t('log.summary.noteTitle')}
          label={t('log.summary.note')}
          initialText={workout.note}
          onSave={note => save(() => history.saveWorkouts([{ ...workout, note }]))}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  checkCircle: {
    width: 60,
    height: 60,
    marginVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
