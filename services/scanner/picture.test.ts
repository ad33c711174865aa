import { scanFromURLAsync } from 'expo-camera';
import { Platform } from 'react-native';
import { readPicture } from './picture';

const mockFiles = new Set();
jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    this.delete = () => mockFiles.delete(uri);
  },
}));
jest.mock('expo-image-manipulator', () => {
  const image = (uri) => ({ release() {}, saveAsync: async () => (mockFiles.add(uri), { uri }) });
  const resize = ({ width }) => ({ renderAsync: async () => image(`copy-${width}`) });
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => ({ resize }) } };
});

afterEach(() => {
  jest.restoreAllMocks();
  scanFromURLAsync.mockReset();
});

test('Android: resized copies outvote a misread of the original, and are deleted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  scanFromURLAsync.mockImplementation(async (uri) => [
    { type: 32, data: uri === 'photo' ? '7891000318607' : '7891000315507' },
  ]);
  expect(await readPicture('photo')).toMatchObject([{ kind: 'product', text: '7891000315507' }]);
  expect([...mockFiles]).toEqual([]);
});

test('iOS: a QR code is read in one pass', async () => {
  scanFromURLAsync.mockResolvedValue([
    { type: 'qr', data: 'https://id.gs1.org/01/07891000315507' },
  ]);
  expect(await readPicture('photo')).toMatchObject([{ text: '7891000315507' }]);
  expect(scanFromURLAsync).toHaveBeenCalledTimes(1);
});

test('a failing decoder rejects and leaves no copy behind', async () => {
  scanFromURLAsync.mockResolvedValueOnce([]).mockRejectedValue(new Error('no decoder'));
  await expect(readPicture('photo')).rejects.toThrow('no decoder');
  expect([...mockFiles]).toEqual([]);
});
