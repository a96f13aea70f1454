import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRestAlerts } from '@/application/restAlerts';
import { formatCurrentSet } from '@/features/runner/formatRunner';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToast } from '@/ui/overlays/useToast';

/** Mirrors the stored rest deadline in a notification, so that no operation has to remember to. */
export function useRestAlerts(): void {
  const { t } = useTranslation();
  const { clock, notificationScheduler } = useApplication().services;
  const { showToast } = useToast();
  const { getExercise } = useStoreValue('catalog');

  function offerExactAlarms(): void {
    const { openExactAlarmSettings } = notificationScheduler;
    if (openExactAlarmSettings) {
      showToast({
        message: t('runner.alerts.exactAlarms'),
        actionLabel: t('runner.alerts.settings'),
        onAction: () => void openExactAlarmSettings().catch(console.warn),
      });
    }
  }

  const [restAlerts] = useState(() => createRestAlerts(notificationScheduler, offerExactAlarms));
  const notification = useActiveWorkout(workout => {
    if (!workout.restTimer) {
      return undefined;
    }
    const nextSet = formatCurrentSet(workout, getExercise);
    return {
      time: workout.restTimer.deadline,
      title: t('runner.timer.restOver'),
      body: nextSet ? t('runner.alerts.nextSet', { set: nextSet }) : t('runner.bar.allDone'),
    };
  });

  useEffect(() => {
    const isUpcoming = notification !== undefined && notification.time > clock.getTime();
    restAlerts.updateAlert(isUpcoming ? notification : undefined);
  }, [restAlerts, clock, notification]);
}
