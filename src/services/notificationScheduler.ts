import type { Timestamp } from '@/domain/calendar';

/** `requestable` means that the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export type LocalNotification = { time: Timestamp; title: string; body: string };

/** Holds at most one local notification, which shows only while the app is not in front. */
export type NotificationScheduler = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces the pending notification. */
  schedule: (notification: LocalNotification) => Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancel: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Defined where the system delays notifications until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
};
