import { scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Code } from '@/domain/scanner/identify';
import { readCopies } from '@/domain/scanner/picture';
import { SYMBOLS, toRead } from './nativeRead';

/** The iOS decoder for pictures finds nothing but QR codes. */
export const picturesReadBars = () => Platform.OS !== 'ios';

/** Widths of the copies that must agree; `undefined` is the picture as it is. */
const WIDTHS = [undefined, 1600, 1000, 2400, 640, 1300];

const decode = async (uri: string) => (await scanFromURLAsync(uri, SYMBOLS)).map(toRead);

async function decodeResized(uri: string, width: number) {
  const image = await ImageManipulator.manipulate(uri).resize({ width }).renderAsync();
  const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
  image.release();
  try {
    return await decode(copy.uri);
  } finally {
    new File(copy.uri).delete();
  }
}

/** Rejects when the picture cannot be opened. */
export const readPicture = (uri: string): Promise<Code[]> =>
  readCopies(picturesReadBars() ? WIDTHS : WIDTHS.slice(0, 2), (width) =>
    width ? decodeResized(uri, width) : decode(uri),
  );
