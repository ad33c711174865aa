import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { discardCached } from './cache';
import { isTransparent, onWhite } from './onWhite';

const PROBE_SIDE = 32;
const IS_JPEG = /^data:image\/jpeg|\.jpe?g$/i;

/** A base64 JPEG of bounded size. Drawing it anew turns it upright and leaves EXIF and HEIC behind. */
export async function shrink(uri: string, longestSide: number): Promise<string> {
  const held: { release(): void }[] = [];
  const written: string[] = [];

  async function draw(source: string | ImageRef, size?: { width?: number; height?: number }) {
    const drawing = ImageManipulator.manipulate(source);
    held.push(drawing);
    const image = await (size ? drawing.resize(size) : drawing).renderAsync();
    held.push(image);
    return image;
  }

  async function pngOf(image: ImageRef) {
    const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
    written.push(file.uri);
    return { file, bytes: await file.bytes() };
  }

  /** Android encodes transparency as black, and only the web's manipulator can paint behind it. */
  async function opaque(image: ImageRef) {
    const probe = await pngOf(await draw(image, { width: PROBE_SIDE, height: PROBE_SIDE }));
    if (!isTransparent(probe.bytes)) return image;
    const { file, bytes } = await pngOf(image);
    const bitmap = onWhite(bytes);
    if (!bitmap) return image;
    // Both phones tell a picture's format by its bytes.
    await file.write(bitmap);
    return draw(file.uri);
  }

  try {
    const whole = await draw(uri);
    const side = whole.width > whole.height ? 'width' : 'height';
    const bounded = whole[side] > longestSide ? await draw(whole, { [side]: longestSide }) : whole;
    const image = IS_JPEG.test(uri) ? bounded : await opaque(bounded);
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    written.push(saved.uri);
    if (!saved.base64) throw new Error('The photo could not be encoded.');
    return saved.base64;
  } finally {
    for (const native of held) native.release();
    written.forEach(discardCached);
  }
}
