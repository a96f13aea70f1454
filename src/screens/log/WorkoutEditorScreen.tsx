import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createPastWorkout } from '@/application/finishedWorkoutEditing';
import { useApplication } from '@/hooks/useApplication';
import type { ScreenProps } from '@/navigation/routes';
import { MissingWorkoutScreen } from './components/MissingWorkoutScreen';
import { WorkoutForm } from './editor/WorkoutForm';

export function WorkoutEditorScreen({ route }: ScreenProps<'WorkoutEditor'>): ReactElement {
  const { params } = route;
  const { t } = useTranslation();
  const application = useApplication();
  const [workout] = useState(() =>
    'workoutId' in params
      ? application.stores.history.getValue().findWorkout(params.workoutId)
      : createPastWorkout(application, t('common.freeWorkoutName'), params.date),
  );
  if (!workout) {
    return <MissingWorkoutScreen />;
  }
  const title = t('workoutId' in params ? 'log.editor.title' : 'log.logPastWorkout');
  return <WorkoutForm title={title} workout={workout} />;
}
