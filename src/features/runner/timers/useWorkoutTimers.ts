import { useEffect, useEffectEvent, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { completeHold, skipRest } from '@/domain/activeWorkout';
import { SECOND_MS, type Timestamp } from '@/domain/calendar';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { useApplication } from '@/hooks/useApplication';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useKeepAwake } from '@/hooks/useKeepAwake';

/** A deadline that passed longer ago than this, while the app was away, ends silently. */
const ALERT_TOLERANCE_MS = 2 * SECOND_MS;

/** Calls `onExpire` at `deadline`, or on return to the app if it passed in the background. */
function useDeadline(deadline: Timestamp | undefined, onExpire: (isOnTime: boolean) => void): void {
  const { clock } = useApplication().services;
  const handleTimeout = useEffectEvent((time: Timestamp) =>
    onExpire(clock.getTime() - time < ALERT_TOLERANCE_MS),
  );
  // Timers stop in the background, so each return to the app sets a new one.
  const [activationCount, countActivation] = useReducer((count: number) => count + 1, 0);
  useAppStateChange(isActive => isActive && countActivation());
  useEffect(() => {
    if (deadline === undefined) {
      return undefined;
    }
    const timeout = setTimeout(
      () => handleTimeout(deadline),
      Math.max(deadline - clock.getTime(), 0),
    );
    return () => clearTimeout(timeout);
  }, [clock, deadline, activationCount]);
}

/** Ends the rest and the timed set at their stored deadlines, on whichever screen is open. */
export function useWorkoutTimers(): void {
  const { t } = useTranslation();
  const { services, stores } = useApplication();
  const restDeadline = useActiveWorkout(workout => workout.restTimer?.deadline);
  const holdDeadline = useActiveWorkout(workout => workout.holdTimer?.deadline);

  useKeepAwake('rest-timer', restDeadline !== undefined || holdDeadline !== undefined);

  useDeadline(restDeadline, isOnTime => {
    stores.activeWorkout.updateWorkout(skipRest);
    if (isOnTime) {
      services.haptics.play('phaseChange');
      AccessibilityInfo.announceForAccessibility(t('runner.timer.restOver'));
    }
  });

  useDeadline(holdDeadline, isOnTime => {
    stores.activeWorkout.updateWorkout(workout => completeHold(workout, services.clock.getTime()));
    if (isOnTime) {
      services.haptics.play('phaseChange');
    }
  });
}
