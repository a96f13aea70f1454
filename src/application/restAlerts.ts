import type { LocalNotification, NotificationScheduler } from '@/services/notificationScheduler';

export type RestAlerts = {
  /** Makes `notification` the only pending one. Undefined cancels it. */
  updateAlert: (notification: LocalNotification | undefined) => void;
};

/**
 * Asks for permission at the first rest after launch, for as long as the system still prompts.
 * Updates run one at a time, so that a rest skipped during the prompt leaves nothing scheduled.
 */
export function createRestAlerts(
  scheduler: NotificationScheduler,
  onPermissionGranted: () => void,
): RestAlerts {
  let queue = Promise.resolve();
  let hasPrompted = false;

  async function ensurePermission(): Promise<boolean> {
    const permission = await scheduler.getPermission();
    if (permission !== 'requestable' || hasPrompted) {
      return permission === 'granted';
    }
    hasPrompted = true;
    const isGranted = (await scheduler.requestPermission()) === 'granted';
    if (isGranted) {
      onPermissionGranted();
    }
    return isGranted;
  }

  async function applyAlert(notification: LocalNotification | undefined): Promise<void> {
    if (notification && (await ensurePermission())) {
      await scheduler.schedule(notification);
    } else {
      await scheduler.cancel();
    }
  }

  return {
    updateAlert(notification) {
      // The timer in the app works without the alert, so a failure is only logged.
      queue = queue.then(() => applyAlert(notification)).catch(console.warn);
    },
  };
}
