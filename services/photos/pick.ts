import * as ImagePicker from 'expo-image-picker';
import { fail, ok, type Result } from '@/types/result';
import { photos } from '.';
import { discardCached } from './cache';
import { shrink } from './shrink';

export type PhotoSource = 'camera' | 'gallery';
/** The stored photo's name, or null when the user backed out. */
export type PickedPhoto = Result<string | null, 'cameraDenied' | 'photoUnreadable'>;

const LONGEST_SIDE = 1024;

/** Stores a picture that a camera or picker gave, and deletes their copy, which may hold GPS. */
export async function keepPhoto(uri: string): Promise<string> {
  try {
    return await photos.addBase64(await shrink(uri, LONGEST_SIDE));
  } finally {
    discardCached(uri);
  }
}

async function keep(result: ImagePicker.ImagePickerResult): Promise<PickedPhoto> {
  const asset = result.assets?.[0];
  return ok(asset ? await keepPhoto(asset.uri) : null);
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
