import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useHasInvalidInput } from '@/components/workout-editor/setDrafts';
import { useWorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { hasDoneSets, isWorkoutIdle } from '@/domain/activeWorkout';
import { findCurrentSet } from '@/domain/setSequence';
import { useApplication } from '@/hooks/useApplication';
import { Button, type ButtonProps } from '@/ui/Button';
import { FinishDialog, type FinishRequest } from './FinishDialog';
import { useWorkoutEnding } from './useWorkoutEnding';

type FinishButtonProps = Pick<ButtonProps, 'label' | 'variant' | 'size'>;

/** Finishes at once when every set is ticked, and otherwise asks first. */
export function FinishButton(buttonProps: FinishButtonProps): ReactElement {
  const { services, stores } = useApplication();
  const { finishAndShowSummary } = useWorkoutEnding();
  const hasInvalidInput = useHasInvalidInput(useWorkoutEditor());
  const [request, setRequest] = useState<FinishRequest>();

  function requestFinish(): void {
    const { workout } = stores.activeWorkout.getValue();
    const now = services.clock.getTime();
    Keyboard.dismiss();
    if (
      workout &&
      (!hasDoneSets(workout) || findCurrentSet(workout) || isWorkoutIdle(workout, now))
    ) {
      setRequest({ workout, now });
    } else {
      finishAndShowSummary();
    }
  }

  return (
    <>
      <Button {...buttonProps} disabled={hasInvalidInput} onPress={requestFinish} />
      {request && <FinishDialog {...request} onClose={() => setRequest(undefined)} />}
    </>
  );
}
