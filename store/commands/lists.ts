import { newId } from '@/services/ids';
import { pixOf, type WishList } from '@/types/wishList';
import type { Command } from '..';
import { giftsOf } from '../selectors/gifts';
import { commit, patch, remove, type Outcome } from './commit';
import { releasePhotos } from './photos';
import { updatePreferences } from './settings';

export type ListFields = Pick<
  WishList,
  'name' | 'occasion' | 'eventDate' | 'description' | 'pixKey' | 'pixName' | 'pixCity'
>;

export const saveList =
  (id: string, fields: ListFields): Command<Outcome> =>
  (dispatch, getState) => {
    const now = new Date().toISOString();
    const stored = getState().records.lists[id] ?? {
      id,
      archived: false,
      shareId: newId(),
      version: 1,
      lastGiftNumber: 0,
      createdAt: now,
      updatedAt: now,
    };
    const list = { ...stored, ...fields };
    const outcome = dispatch(commit({ lists: { [id]: list } }));
    const lastPix = pixOf(list);
    if (outcome.ok && lastPix) dispatch(updatePreferences({ lastPix }));
    return outcome;
  };

export const setArchived = (id: string, archived: boolean) => patch('lists', id, { archived });

export const markShared = (id: string, sharedVersion: number) =>
  patch('lists', id, { sharedVersion });

export const deleteList =
  (id: string): Command<Outcome> =>
  (dispatch, getState) => {
    const photos = giftsOf(getState(), id).map((gift) => gift.photoPath);
    const outcome = dispatch(remove('lists', id));
    void dispatch(releasePhotos(photos));
    return outcome;
  };
