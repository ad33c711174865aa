import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { contents } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { sampleList } from '@/bench/sampleList';
import { encodeShareLink, toAppLink } from '@/domain/share';
import { appLock } from '@/services/appLock';
import { system } from '@/services/reminders';
import { aList } from '@/testing/records';
import { moveAppTo, relaunchApp, renderApp, storedState, tap } from '@/testing/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const VIEWER = 'https://viewer.invalid/';

test("a backup goes through the phone's picker, files and share sheet", async () => {
  const sample = readFileSync('testing/released/backup-1.json');
  const uri = 'file:///cache/picked';
  contents.set(uri, sample);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });
  system.status = 'granted';
  await renderApp();
  await tap('More', 'tab');
  await tap(/Backup/);
  await tap('Restore a backup');
  await tap('Replace all');
  await screen.findByText('The backup was restored.');
  expect(Object.keys((await storedState()).records.lists)).toHaveLength(5);
  expect(contents.has(uri)).toBe(false);
  await waitFor(() =>
    expect([...system.scheduled.values()]).toContainEqual(
      expect.objectContaining({ title: 'Aniversário da mãe' }),
    ),
  );

  await tap('Export a backup');
  await screen.findByText(/Check that the file arrived/);
  const [shared] = shareAsync.mock.lastCall;
  const photosIn = (bytes) => JSON.parse(bytes.toString()).photos.map(({ base64 }) => base64);
  expect(shared).toMatch(/\/gift-wish-list-[\d-]{10}\.json$/);
  expect(photosIn(contents.get(shared))).toEqual(photosIn(sample));
});

test('with a PIN the app is covered in the background, and a reinstall drops the PIN', async () => {
  await appLock.setPin('2468');
  await renderApp({ lists: [aList({ name: 'Festa surpresa' })] });
  expect(await screen.findByText('Festa surpresa')).toBeVisible();
  expect(preventScreenCaptureAsync).toHaveBeenCalledWith('lock');
  await moveAppTo('background');
  expect(screen.queryByText('Festa surpresa')).toBeNull();
  await moveAppTo('active');
  expect(screen.getByText('Festa surpresa')).toBeVisible();
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();

  screen.unmount();
  await AsyncStorage.clear();
  contents.clear();
  await relaunchApp();
  await tap('More', 'tab');
  expect(await screen.findByText('Off')).toBeVisible();
});

test('a link that arrives while locked opens after the PIN', async () => {
  await appLock.setPin('2468');
  await renderApp();
  await moveAppTo('background');
  const clock = jest.useFakeTimers({ now: Date.now() + 60_000 });
  await moveAppTo('active');
  clock.useRealTimers();
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => onUrl({ url: toAppLink(encodeShareLink(sampleList(2), VIEWER).url) }));
  const listName = /Casamento Lia e Téo/;
  expect(screen.queryByText(listName, { includeHiddenElements: true })).toBeNull();

  for (const key of ['2', '4', '6', '8', 'Confirm']) await tap(key);
  expect(await screen.findAllByText(listName)).not.toHaveLength(0);
});
