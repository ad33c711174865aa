import { photos } from '@/services/photos';
import type { Command } from '..';

type Names = readonly (string | undefined)[];

/** The photos of deleted gifts that an Undo can still bring back. Copies of a gift share its photo. */
const held = new Set<Names>();

/** Deletes those of the photos that no gift shows, once the records that say so are saved. */
export const releasePhotos =
  (names: Names): Command<Promise<void>> =>
  async (_dispatch, getState, { flush }) => {
    const candidates = names.filter((name) => name !== undefined);
    if (candidates.length === 0 || !(await flush())) return;
    const { records, device } = getState();
    const inUse = new Set(Object.values(records.gifts).map((gift) => gift.photoPath));
    inUse.add(device.giftDraft?.values.photoPath);
    for (const name of [...held].flat()) inUse.add(name);
    // A file that will not go now goes at the next launch.
    await Promise.allSettled(candidates.filter((name) => !inUse.has(name)).map(photos.remove));
  };

/** Keeps the photos until the function that this gives is called, and then releases them. */
export const holdPhotos =
  (names: Names): Command<() => Promise<void>> =>
  (dispatch) => {
    held.add(names);
    return () => {
      held.delete(names);
      return dispatch(releasePhotos(names));
    };
  };

/** Only while no gift form is open, since its photo belongs to no record yet. */
export const sweepPhotos = (): Command<Promise<void>> => async (dispatch) =>
  dispatch(releasePhotos(await photos.names().catch(() => [])));
