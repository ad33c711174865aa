import type { Gift } from '@/types/gift';
import { photos } from '.';
import { shrink } from './shrink';

const SIDE = 160;

/** Small base64 JPEGs by gift number, made one at a time. A missing photo is left out. */
export async function thumbnailsOf(gifts: readonly Gift[]): Promise<Map<number, string>> {
  const thumbnails = new Map<number, string>();
  for (const { number, photoPath } of gifts) {
    const uri = photoPath && (await photos.uriOf(photoPath));
    const thumbnail = uri && (await shrink(uri, SIDE).catch(() => undefined));
    if (thumbnail) thumbnails.set(number, thumbnail);
  }
  return thumbnails;
}
