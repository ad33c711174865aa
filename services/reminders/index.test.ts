import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const { reminders } = jest.requireActual('.');

test("a notification holds only the date's title, on the channel that Android was given", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const fireAt = new Date(2027, 4, 2, 9);
  await reminders.prepare('Datas especiais');
  await reminders.schedule('id', fireAt, 'Ana');

  const [[channelId, channel]] = Notifications.setNotificationChannelAsync.mock.calls;
  expect(channel.name).toBe('Datas especiais');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: 'Ana', sound: true },
    trigger: { type: 'date', date: fireAt, channelId },
  });
});
