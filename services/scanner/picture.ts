import { scanFromURLAsync } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { crossCheck, type Lens, type Located } from '@/domain/scanner/crossCheck';
import { fromPng, toBmp } from '@/domain/scanner/greyFiles';
import { readCopies } from '@/domain/scanner/picture';
import type { Grey } from '@/domain/scanner/pixels';
import { newId } from '../ids';
import { SYMBOLS, toRead } from './nativeRead';

/** The iOS decoder for pictures finds nothing but QR codes. */
export const picturesReadBars = () => Platform.OS !== 'ios';

/** Widths of the copies in which codes are looked for; `undefined` is the picture's own. */
const WIDTHS = [undefined, 1600, 1000, 2400, 640, 1300];

const decode = async (uri: string): Promise<Located[]> =>
  (await scanFromURLAsync(uri, SYMBOLS)).map((found) => ({
    ...toRead(found),
    corners: found.cornerPoints,
  }));

type Drawn = { uri: string; width: number; height: number };

/** Lends `read` the drawing as a file in the cache. */
async function withFile<T>(
  drawing: ImageManipulatorContext,
  format: SaveFormat,
  read: (file: Drawn) => Promise<T>,
) {
  const image = await drawing.renderAsync();
  const file = await image.saveAsync({ format, compress: 0.95 });
  image.release();
  drawing.release();
  try {
    return await read(file);
  } finally {
    new File(file.uri).delete();
  }
}

async function decodeGrey(picture: Grey) {
  const file = new File(Paths.cache, `${newId()}.bmp`);
  await file.write(toBmp(picture));
  try {
    return await decode(file.uri);
  } finally {
    file.delete();
  }
}

const lensOn = ({ uri, width, height }: Drawn): Lens => ({
  width,
  height,
  closeUp: ({ x: originX, y: originY, ...size }, scaledTo) =>
    withFile(
      ImageManipulator.manipulate(uri)
        .crop({ originX, originY, ...size })
        .resize(scaledTo),
      SaveFormat.PNG,
      async (closeUp) => fromPng(await new File(closeUp.uri).bytes()),
    ),
  decode: decodeGrey,
});

/** Rejects when the picture cannot be opened. */
export const readPicture = (uri: string) =>
  readCopies(picturesReadBars() ? WIDTHS : WIDTHS.slice(0, 2), (width) => {
    const drawing = ImageManipulator.manipulate(uri);
    return withFile(width ? drawing.resize({ width }) : drawing, SaveFormat.JPEG, async (copy) =>
      crossCheck(await decode(copy.uri), lensOn(copy)),
    );
  });
