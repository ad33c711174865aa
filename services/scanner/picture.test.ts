import { scanFromURLAsync } from 'expo-camera';
import { contents } from 'expo-file-system';
import { Platform } from 'react-native';
import { readPicture } from './picture';

const [RIGHT, WRONG] = ['7891000315507', '7891000318607'];

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('@/testing/fakeFileSystem'));
// Every drawing is a row of eight pixels with a bar two wide.
jest.mock('expo-image-manipulator', () => {
  const { PNG } = require('pngjs');
  const { contents } = require('@/testing/fakeFileSystem');
  const data = Buffer.from([255, 255, 255, 0, 0, 255, 255, 255].flatMap((v) => [v, v, v, 255]));
  async function saveAsync({ format }) {
    const uri = `file:///cache/${contents.size}.${format}`;
    contents.set(uri, PNG.sync.write({ width: 8, height: 1, data }));
    return { uri, width: 8, height: 1 };
  }
  const drawing = {
    crop: () => drawing,
    resize: () => drawing,
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
  return {
    SaveFormat: { JPEG: 'jpg', PNG: 'png' },
    ImageManipulator: { manipulate: () => drawing },
  };
});

/** A decoder whose answer depends on how wide the bar in its file is. */
function decodeBy(answerFor) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const cornerPoints = [0, 8].map((x) => ({ x, y: 0 }));
  scanFromURLAsync.mockImplementation(async (uri) => {
    const row = uri.endsWith('.bmp') && [...contents.get(uri).subarray(-8)];
    const width = row ? row.reduce((ink, level) => ink + 1 - level / 255, 0) : 2;
    const data = answerFor(width);
    return data ? [{ type: 32, data, cornerPoints }] : [];
  });
}

afterEach(() => {
  expect([...contents.keys()]).toEqual([]);
  jest.restoreAllMocks();
  scanFromURLAsync.mockReset();
});

test('Android: a well-inked print is taken', async () => {
  decodeBy((width) => width > 0.9 && width < 3.1 && RIGHT);
  expect(await readPicture('photo')).toMatchObject({ code: { text: RIGHT } });
});

test.each([
  ['too little', (width) => (width > 2.3 ? RIGHT : width > 1.3 && WRONG)],
  ['too much', (width) => (width < 1.7 ? RIGHT : width < 2.7 && WRONG)],
])('Android: with %s ink every resized copy is wrong, so it asks', async (_, answerFor) => {
  decodeBy(answerFor);
  const { choices } = await readPicture('photo');
  expect(choices.map(({ text }) => text).sort()).toEqual([RIGHT, WRONG]);
});

test('iOS: a QR code is read in one pass', async () => {
  scanFromURLAsync.mockResolvedValue([{ type: 'qr', data: `https://id.gs1.org/01/0${RIGHT}` }]);
  expect(await readPicture('photo')).toMatchObject({ code: { text: RIGHT } });
  expect(scanFromURLAsync).toHaveBeenCalledTimes(1);
});

test('a failing decoder rejects and leaves no copy behind', async () => {
  decodeBy((width) => {
    if (width > 3) throw new Error('no decoder');
    return RIGHT;
  });
  await expect(readPicture('photo')).rejects.toThrow('no decoder');
});
