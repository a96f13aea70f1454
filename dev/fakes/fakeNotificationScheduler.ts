import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '@/services/notificationScheduler';

export type FakeNotificationScheduler = NotificationScheduler & {
  permission: NotificationPermission;
  /** The permission after the user has answered the system's prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  pendingNotification: LocalNotification | undefined;
  openedSettingsCount: number;
};

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const scheduler: FakeNotificationScheduler = {
    permission: 'requestable',
    promptAnswer: 'granted',
    promptCount: 0,
    pendingNotification: undefined,
    openedSettingsCount: 0,
    getPermission: () => Promise.resolve(scheduler.permission),
    requestPermission() {
      scheduler.promptCount += 1;
      scheduler.permission = scheduler.promptAnswer;
      return scheduler.getPermission();
    },
    schedule(notification) {
      scheduler.pendingNotification = notification;
      return Promise.resolve();
    },
    cancel() {
      scheduler.pendingNotification = undefined;
      return Promise.resolve();
    },
    openSettings() {
      scheduler.openedSettingsCount += 1;
      return Promise.resolve();
    },
  };
  return scheduler;
}
