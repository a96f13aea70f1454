import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveEditedWorkout, type WorkoutDetails } from '@/application/finishedWorkoutEditing';
import { DetailScreen } from '@/components/DetailScreen';
import { useDiscardPrompt } from '@/components/useDiscardPrompt';
import { useSave } from '@/components/useSave';
import { ExerciseCardList } from '@/components/workout-editor/ExerciseCardList';
import { useHasInvalidInput } from '@/components/workout-editor/setDrafts';
import { useDraftWorkoutEditor } from '@/components/workout-editor/useDraftWorkoutEditor';
import { useEditorSelector, WorkoutEditorContext } from '@/components/workout-editor/workoutEditor';
import { MINUTE_MS } from '@/domain/calendar';
import type { FinishedWorkout } from '@/domain/workout';
import { useApplication } from '@/hooks/useApplication';
import { useStoreSelector } from '@/hooks/useStoreValue';
import { formatDuration } from '@/i18n/formatDates';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/inputs/TextField';
import { useToast } from '@/ui/overlays/useToast';
import { Text } from '@/ui/Text';
import { ScheduleFields } from './ScheduleFields';
import { useSetProblem } from './useSetProblem';

type WorkoutFormProps = { title: string; workout: FinishedWorkout };

/** Edits a copy of `workout`. Nothing is stored until Save. */
export function WorkoutForm({ title, workout }: WorkoutFormProps): ReactElement {
  const { name, note, localDate, startedAt, endedAt } = workout;
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  const { showToast } = useToast();
  const editor = useDraftWorkoutEditor(workout);
  const { control, formState, getValues, setValue } = useForm<WorkoutDetails>({
    mode: 'onChange',
    defaultValues: { name, note, schedule: { localDate, startedAt, endedAt } },
  });
  const schedule = useWatch({ control, name: 'schedule' });
  const durationMs = schedule.endedAt - schedule.startedAt;
  // An end that a clock change put in the future is accepted while it is unchanged.
  const endsInFuture = useStoreSelector(
    'time',
    now => schedule.endedAt > now && schedule.endedAt !== endedAt,
  );
  const setProblem = useSetProblem(editor);
  const hasInvalidSet = useHasInvalidInput(editor);
  const hasSetChanges = useEditorSelector(editor, draft => draft.exercises !== workout.exercises);
  const { discardDialog, leaveScreen } = useDiscardPrompt(
    formState.isDirty || hasSetChanges || hasInvalidSet,
  );
  const scheduleError = endsInFuture ? t('log.editor.futureEnd') : undefined;
  const problem = formState.errors.name?.message ?? scheduleError ?? setProblem;

  function saveWorkout(): void {
    const edits = { ...getValues(), exercises: editor.getContent().exercises };
    if (save(() => saveEditedWorkout(application, workout, edits))) {
      leaveScreen();

      showToast({ message: t('log.editor.saved') });
    }
  }

  return (
    <WorkoutEditorContext value={editor}>
      <DetailScreen
        title={title}
        caption={durationMs >= MINUTE_MS ? formatDuration(durationMs) : undefined}
        footer={
          <>
            {problem ? (
              <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
                {problem}
              </Text>
            ) : null}
            <Button label={t('common.save')} disabled={Boolean(problem)} onPress={saveWorkout} />
          </>
        }
      >
        <Controller
          control={control}
          name="name"
          rules={{ validate: text => text.trim() !== '' || t('log.editor.noName') }}
          render={({ field, fieldState }) => (
            <TextField
              label={t('log.editor.name')}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <ScheduleFields
          schedule={schedule}
          error={scheduleError}
          onChange={value => setValue('schedule', value, { shouldDirty: true })}
        />
        <ExerciseCardList />
        <Controller
          control={control}
          name="note"
          render={({ field }) => (
            <TextField
              label={t('log.summary.note')}
              value={field.value}
              onChangeText={field.onChange}
              multiline
            />
          )}
        />
        {discardDialog}
      </DetailScreen>
    </WorkoutEditorContext>
  );
}
