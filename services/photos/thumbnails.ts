import type { Gift } from '@/types/gift';
import { photos } from '.';
import { shrink } from './shrink';

const SIDE = 160;
/** Decoding is native, so a few photos at a time use the other cores and little memory. */
const AT_ONCE = 4;

type Watch = { signal: AbortSignal; onProgress(done: number, total: number): void };

/** Small base64 JPEGs by gift number. A missing photo is left out, and an abort stops early. */
export async function thumbnailsOf(gifts: readonly Gift[], { signal, onProgress }: Watch) {
  const waiting = gifts.flatMap(({ number, photoPath }) =>
    photoPath ? { number, photoPath } : [],
  );
  const total = waiting.length;
  const thumbnails = new Map<number, string>();
  let done = 0;

  async function work() {
    for (let next; !signal.aborted && (next = waiting.pop());) {
      const uri = await photos.uriOf(next.photoPath);
      const thumbnail = uri && (await shrink(uri, SIDE).catch(() => undefined));
      if (thumbnail) thumbnails.set(next.number, thumbnail);
      onProgress(++done, total);
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return thumbnails;
}
