import { photos } from '@/services/photos';
import type { Command } from '..';

/** Deletes those of the photos that no gift shows, once the records that say so are saved. */
export const releasePhotos =
  (names: readonly (string | undefined)[]): Command<Promise<void>> =>
  async (_dispatch, getState, { flush }) => {
    const candidates = names.filter((name) => name !== undefined);
    if (candidates.length === 0 || !(await flush())) return;
    const { records, device } = getState();
    const inUse = new Set(Object.values(records.gifts).map((gift) => gift.photoPath));
    inUse.add(device.giftDraft?.values.photoPath);
    // A file that will not go now goes at the next launch.
    await Promise.allSettled(candidates.filter((name) => !inUse.has(name)).map(photos.remove));
  };

/** Only while no gift form is open, since its photo belongs to no record yet. */
export const sweepPhotos = (): Command<Promise<void>> => async (dispatch) =>
  dispatch(releasePhotos(await photos.names().catch(() => [])));
