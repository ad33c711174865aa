import { act, screen, waitFor } from '@testing-library/react-native';
import { contents } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { device } from '@/services/files/device';
import { photos } from '@/services/photos';
import { shrink } from '@/services/photos/shrink';
import { aGift, aList, times } from '@/testing/records';
import { renderApp, tap } from '@/testing/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  ...jest.requireActual('expo-sharing'),
  shareAsync: jest.fn(async () => undefined),
}));
jest.mock('@/services/photos/shrink', () => ({ shrink: jest.fn() }));
// As on a phone, a capture lies outside the app's cache folder until it is released.
jest.mock('react-native-view-shot', () => {
  const { File } = require('expo-file-system');
  return {
    async captureRef() {
      const file = new File('file:///tmp/ReactNative/capture.png');
      file.write('PNG');
      return file.uri;
    },
    releaseCapture: (uri) => new File(uri).delete(),
  };
});

const isFlagged = () => screen.queryByText(/changed since you last shared/i) !== null;
const pictures = () => [...contents.keys()].filter((uri) => uri.endsWith('.png'));

/** Opens the share sheet of a list that has changed since it was shared. */
async function openShare(giftFields = [{}]) {
  const list = aList({ version: 2, sharedVersion: 1 });
  const gifts = giftFields.map((fields) => aGift(list, fields));
  await renderApp({ lists: [list], gifts, preferences: { ownerName: 'Ana' } });
  await tap(/Aniversário/);
  await tap('Share');
}

test('a cancelled share does not count as shared, and is no error', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await openShare();
  await tap('Send');
  expect(share).toHaveBeenCalledTimes(1);
  expect(isFlagged()).toBe(true);
  expect(screen.queryByText(/Could not share/)).toBeNull();

  share.mockResolvedValue({ action: Share.sharedAction });
  await tap('Send');
  await waitFor(() => expect(isFlagged()).toBe(false));
});

test('a QR code counts as shared once it has been on screen long enough to scan', async () => {
  await openShare();
  await tap('QR code', 'tab');
  expect(isFlagged()).toBe(true);
  await waitFor(() => expect(isFlagged()).toBe(false), { timeout: 10_000, interval: 500 });
});

test('an image counts as shared once every page is out, and leaves no capture behind', async () => {
  await openShare(times(20, () => ({})));
  await tap('Image', 'tab');
  await tap('Send page 1');
  await screen.findByRole('button', { name: 'Send page 2' });
  expect(isFlagged()).toBe(true);
  await tap('Send page 2');
  await waitFor(() => expect(isFlagged()).toBe(false));
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(pictures()).toEqual([shareAsync.mock.lastCall[0]]);
});

test('an erase finds the image of a share that never returned, as when the app is killed', async () => {
  shareAsync.mockClear().mockReturnValueOnce(new Promise(() => undefined));
  await openShare(times(20, () => ({})));
  await tap('Image', 'tab');
  await tap('Send page 1');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(contents.get(shareAsync.mock.lastCall[0]).toString()).toBe('PNG');
  await device.clearCache();
  expect(pictures()).toEqual([]);
});

test('printing is on A4 with margins, and a closed dialog counts for nothing', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await openShare([{ quantity: 20 }]);
  await tap('Image', 'tab');
  await tap('Print');
  expect(printAsync.mock.lastCall[0]).toEqual({
    html: expect.stringMatching(/20 of 20/),
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
  expect(isFlagged()).toBe(true);
  expect(screen.queryByText(/Could not share/)).toBeNull();
  await tap('Print');
  await waitFor(() => expect(isFlagged()).toBe(false));
});

test('printing shows its progress, and Cancel stops it', async () => {
  const pending = [];
  shrink.mockImplementation(() => new Promise((resolve) => pending.push(resolve)));
  const finishPending = () => act(async () => pending.splice(0).forEach((done) => done('AAAA')));
  const photoPath = await photos.addBase64('AAAA');
  printAsync.mockClear();
  await openShare(times(20, () => ({ photoPath })));
  await tap('Image', 'tab');
  await tap('Print');
  await finishPending();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 20 });
  await tap('Cancel');
  await finishPending();
  expect(shrink).toHaveBeenCalledTimes(8);
  expect(printAsync).not.toHaveBeenCalled();
  expect(screen.queryByRole('progressbar')).toBeNull();
});
