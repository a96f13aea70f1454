import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { completeHold, skipRest } from '@/domain/activeWorkout';
import { SECOND_MS, type Timestamp } from '@/domain/calendar';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { useApplication } from '@/hooks/useApplication';
import { useKeepAwake } from '@/hooks/useKeepAwake';

/** A deadline that passed longer ago than this, while the app was away, ends silently. */
const ALERT_TOLERANCE_MS = 2 * SECOND_MS;

/** Calls `onExpire` at `deadline`, or at once if it has passed. */
function useDeadline(deadline: Timestamp | undefined, onExpire: (isOnTime: boolean) => void): void {
  const { clock } = useApplication().services;
  const handleTimeout = useEffectEvent((time: Timestamp) =>
    onExpire(clock.getTime() - time < ALERT_TOLERANCE_MS),
  );
  useEffect(() => {
    if (deadline === undefined) {
      return undefined;
    }
    const timeout = setTimeout(
      () => handleTimeout(deadline),
      Math.max(deadline - clock.getTime(), 0),
    );
    return () => clearTimeout(timeout);
  }, [clock, deadline]);
}

/**
 * Ends the rest and the timed set at their stored deadlines, on whichever screen is open. It waits
 * for the foreground, because ending the rest in the background would cancel its notification.
 */
export function useWorkoutTimers(isInForeground: boolean): void {
  const { t } = useTranslation();
  const { services, stores } = useApplication();
  const restDeadline = useActiveWorkout(workout => workout.restTimer?.deadline);
  const holdDeadline = useActiveWorkout(workout => workout.holdTimer?.deadline);

  useKeepAwake('rest-timer', restDeadline !== undefined || holdDeadline !== undefined);

  useDeadline(isInForeground ? restDeadline : undefined, isOnTime => {
    stores.activeWorkout.updateWorkout(skipRest);
    if (isOnTime) {
      services.haptics.play('phaseChange');
      AccessibilityInfo.announceForAccessibility(t('runner.timer.restOver'));
    }
  });

  useDeadline(isInForeground ? holdDeadline : undefined, isOnTime => {
    stores.activeWorkout.updateWorkout(workout => completeHold(workout, services.clock.getTime()));
    if (isOnTime) {
      services.haptics.play('phaseChange');
    }
  });
}
