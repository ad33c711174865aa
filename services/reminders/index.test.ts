import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { aSpecialDate } from '@/testing/plannerRecords';
import { storeWith } from '@/testing/store';
import { syncReminders } from '@/store/commands/dates';
import { reminderStatus } from './status';

jest.mock('@/services/reminders', () => jest.requireActual('@/services/reminders'));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getPermissionsAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', canAskAgain: true };

async function syncOnAndroid(permission, makeChannel = async () => null) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  Notifications.setNotificationChannelAsync.mockImplementation(makeChannel);
  const store = await storeWith({ specialDates: [aSpecialDate({ title: 'Ana' })] });
  await store.dispatch(syncReminders('Datas especiais', ({ title }) => ({ title, body: 'Hoje' })));
  return Notifications.scheduleNotificationAsync.mock.calls[0]?.[0];
}

test('a notification holds only its two texts, on the channel that Android was given', async () => {
  const request = await syncOnAndroid(GRANTED);
  const [[channelId, channel]] = Notifications.setNotificationChannelAsync.mock.calls;
  expect(channel.name).toBe('Datas especiais');
  expect(request.content).toEqual({ title: 'Ana', body: 'Hoje', sound: true });
  expect(request.trigger).toEqual({ type: 'date', date: expect.any(Date), channelId });
});

test('in Expo Go, where making a channel throws, reminders go without one', async () => {
  const request = await syncOnAndroid(GRANTED, () => Promise.reject(new Error('No channels')));
  expect(request.trigger).toEqual({ type: 'date', date: expect.any(Date) });
  expect(reminderStatus.get()).toBe('granted');
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('Android 13’s "denied" with canAskAgain %s is %s', async (canAskAgain, status) => {
  expect(await syncOnAndroid({ status: 'denied', canAskAgain })).toBeUndefined();
  expect(reminderStatus.get()).toBe(status);
});
