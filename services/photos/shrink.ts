import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A base64 JPEG of bounded size. Drawing it anew turns it upright and leaves EXIF and HEIC behind. */
export async function shrink(uri: string, longestSide: number): Promise<string> {
  const drawing = ImageManipulator.manipulate(uri);
  const whole = await drawing.renderAsync();
  const side = whole.width > whole.height ? 'width' : 'height';
  const image =
    whole[side] > longestSide ? await drawing.resize({ [side]: longestSide }).renderAsync() : whole;
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
    base64: true,
  });
  for (const held of new Set([whole, image, drawing])) held.release();
  if (!base64) throw new Error('The photo could not be encoded.');
  return base64;
}
