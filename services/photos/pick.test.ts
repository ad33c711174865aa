import { contents } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { PNG } from 'pngjs';
import { photos } from '.';
import { pickPhoto } from './pick';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => require('@/testing/fakeManipulator'));

const inCache = () => [...contents.keys()].filter((uri) => uri.startsWith('file:///cache'));

function pick(uri, bytes) {
  contents.set(uri, bytes);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri }] });
  return pickPhoto('gallery');
}

test('a pick leaves nothing in the cache, whether it works or not', async () => {
  const { value } = await pick('file:///cache/ImagePicker/a.jpg', Buffer.from('jpeg'));
  expect(atob(await photos.readBase64(value))).toBe('jpeg');
  expect((await pick('file:///cache/ImagePicker/b.jpg', Buffer.alloc(0))).ok).toBe(false);
  expect(inCache()).toEqual([]);
});

test('a file outside the cache is never deleted', async () => {
  await pick('file:///gallery/a.jpg', Buffer.from('jpeg'));
  expect(contents.has('file:///gallery/a.jpg')).toBe(true);
});

test('a transparent picture reaches the JPEG encoder on white', async () => {
  const clear = PNG.sync.write({ width: 1, height: 1, data: Buffer.alloc(4) });
  const { value } = await pick('file:///cache/ImagePicker/c.png', clear);
  expect(Buffer.from(await photos.readBase64(value), 'base64').toString('hex', 54, 57)).toBe(
    'ffffff',
  );
  expect(inCache()).toEqual([]);
});
