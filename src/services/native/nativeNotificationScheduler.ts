import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  NotificationPermission,
  NotificationScheduler,
} from '@/services/notificationScheduler';

/** Scheduling under an identifier that is pending replaces that notification. */
const NOTIFICATION_ID = 'rest-timer';
const CHANNEL = { id: 'rest-timer', name: 'Rest timer' };
/** Android 12, which introduced SCHEDULE_EXACT_ALARM. */
const EXACT_ALARM_API_LEVEL = 31;

function toPermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL.id, {
      name: CHANNEL.name,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

const needsExactAlarmPermission =
  Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;

/** No notification handler is set, so the library shows nothing while the app is in front. */
export const nativeNotificationScheduler: NotificationScheduler = {
  getPermission: async () => toPermission(await getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createChannel();
    return toPermission(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} }),
    );
  },

  async schedule({ time, title, body }) {
    // Before Android 13 the permission needs no request, so the channel may not exist yet.
    await createChannel();
    await scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL.id },
    });
  },

  async cancel() {
    await cancelScheduledNotificationAsync(NOTIFICATION_ID);
    await dismissNotificationAsync(NOTIFICATION_ID);
  },

  openSettings: () => Linking.openSettings(),

  openExactAlarmSettings: needsExactAlarmPermission
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,
};
