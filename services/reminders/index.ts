import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderPermission, Reminders } from './types';

const CHANNEL_ID = 'special-dates';

// Without a handler, a reminder that fires while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let channelId: string | undefined;

/** Android 13 says "denied" before it has ever asked. Only the user's last word is a refusal. */
const permissionOf = ({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission =>
  status === 'denied' && canAskAgain ? 'undetermined' : status;

export const reminders: Reminders = {
  async schedule(id, fireAt, title, body) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async scheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  askPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
  async prepare(name) {
    if (Platform.OS !== 'android') return;
    // Expo Go refuses to make a channel, and delivers on its own.
    channelId = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    }).then(
      () => CHANNEL_ID,
      () => undefined,
    );
  },
};
