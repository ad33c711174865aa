import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { fail, ok, type Result } from '@/types/result';
import { photos } from '.';

export type PhotoSource = 'camera' | 'gallery';
/** The stored photo's name, or null when the user backed out. */
export type PickedPhoto = Result<string | null, 'cameraDenied' | 'photoUnreadable'>;

const LONGEST_SIDE = 1024;

/** Drawing the picture anew turns it upright, and leaves EXIF, GPS and HEIC behind. */
async function keep(result: ImagePicker.ImagePickerResult): Promise<PickedPhoto> {
  const asset = result.assets?.[0];
  if (!asset) return ok(null);
  const drawing = ImageManipulator.manipulate(asset.uri);
  let image = await drawing.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const side = image.width > image.height ? 'width' : 'height';
    image = await drawing.resize({ [side]: LONGEST_SIDE }).renderAsync();
  }
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
    base64: true,
  });
  image.release();
  drawing.release();
  return base64 ? ok(await photos.addBase64(base64)) : fail('photoUnreadable');
}

export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  try {
    if (source === 'gallery') return await keep(await ImagePicker.launchImageLibraryAsync());
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? await keep(await ImagePicker.launchCameraAsync()) : fail('cameraDenied');
  } catch {
    return fail('photoUnreadable');
  }
}

/** The photo that was being picked when Android killed the app. */
export async function recoverPickedPhoto(): Promise<PickedPhoto> {
  try {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && 'assets' in pending ? await keep(pending) : ok(null);
  } catch {
    return fail('photoUnreadable');
  }
}
