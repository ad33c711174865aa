import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { contents } from 'expo-file-system';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { sampleList } from '@/bench/sampleList';
import { encodeShareLink, toAppLink } from '@/domain/share';
import { appLock } from '@/services/appLock';
import { system } from '@/services/reminders';
import { MAX_FILE_BYTES } from '@/domain/backup/format';
import { otherApps } from '@/testing/otherApps';
import { aList } from '@/testing/records';
import {
  moveAppTo,
  relaunchApp,
  renderApp,
  returnAfterAMinute,
  storedState,
  tap,
  typePin,
} from '@/testing/renderApp';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const VIEWER = 'https://viewer.invalid/';

const filesOutsideDocuments = () =>
  [...contents.keys()].filter((uri) => !uri.includes('///documents'));

async function restore(bytes) {
  otherApps.willPick(bytes);
  await tap('More', 'tab');
  await tap(/Backup/);
  await tap('Restore a backup');
}

afterEach(async () => {
  Platform.OS = 'ios';
  contents.clear();
  await act(appLock.removePin);
  allowScreenCaptureAsync.mockClear();
});

test("a backup goes through the phone's picker, files and share sheet", async () => {
  const sample = readFileSync('testing/released/backup-1.json');
  system.status = 'granted';
  await renderApp();
  await restore(sample);
  await tap('Replace all');
  await screen.findByText('The backup was restored.');
  expect(Object.keys((await storedState()).records.lists)).toHaveLength(5);
  expect(filesOutsideDocuments()).toEqual([]);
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

test("on Android a backup is copied only after its size is checked, and the user's file stays", async () => {
  await renderApp();
  Platform.OS = 'android';
  const write = jest.spyOn(contents, 'set');
  await restore({ length: MAX_FILE_BYTES + 1 });
  await screen.findByText(/2 GB/);
  expect(write.mock.calls.map(([uri]) => uri)).toEqual(['content://documents/1']);
  write.mockRestore();

  otherApps.willPick(readFileSync('testing/released/backup-1.json'));
  await tap('Restore a backup');
  await tap('Replace all');
  await screen.findByText('The backup was restored.');
  expect(filesOutsideDocuments()).toEqual(['content://documents/1']);
});

test("erasing everything leaves none of the libraries' files, among them originals with GPS", async () => {
  await appLock.setPin('2468');
  await renderApp({ lists: [aList()] });
  for (const path of [
    'ImagePicker/a.heic',
    'ImageManipulator/b.jpg',
    'ReactNative-snapshot-image1.png',
  ]) {
    contents.set(`file:///cache/${path}`, Buffer.from('photo'));
  }
  await returnAfterAMinute();
  await tap('I forgot my PIN');
  await tap('Erase everything');
  await tap('Yes, erase everything');
  await waitFor(() => expect(appLock.getState().status).toBe('off'));
  expect(filesOutsideDocuments()).toEqual([]);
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
  await returnAfterAMinute();
  await act(async () => otherApps.openLink(toAppLink(encodeShareLink(sampleList(2), VIEWER).url)));
  const listName = /Casamento Lia e Téo/;
  expect(screen.queryByText(listName, { includeHiddenElements: true })).toBeNull();

  await typePin('2468');
  expect(await screen.findAllByText(listName)).not.toHaveLength(0);
});
