import { toCalendarDate } from '@/domain/calendar';
import { isWrapUpDue } from '@/domain/lists/nextYear';
import { planTransfer, type Destination, type Transfer } from '@/domain/lists/transfer';
import { byId } from '@/domain/records/tables';
import { newId } from '@/services/ids';
import { pixOf, type WishList } from '@/types/wishList';
import type { Command } from '..';
import { giftsOf } from '../selectors/gifts';
import { commit, MISSING, patch, remove, type Outcome } from './commit';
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
    const stored: Omit<WishList, 'name' | 'occasion'> = getState().records.lists[id] ?? {
      id,
      archived: false,
      shareId: newId(),
      version: 1,
      lastGiftNumber: 0,
      createdAt: now,
      updatedAt: now,
    };
    const list = { ...stored, ...fields };
    // A list that is used again gets its offer again.
    if (list.eventDate !== stored.eventDate) delete list.wrapUpAnswered;
    const outcome = dispatch(commit({ lists: { [id]: list } }));
    const lastPix = pixOf(list);
    if (outcome.ok && lastPix) dispatch(updatePreferences({ lastPix }));
    return outcome;
  };

/** Either way it answers the offer to archive, for a list whose date is past. */
export const setArchived =
  (id: string, archived: boolean): Command<Outcome> =>
  (dispatch, getState) => {
    const list = getState().records.lists[id];
    const isDue = list && isWrapUpDue({ ...list, archived: false }, toCalendarDate(new Date()));
    return dispatch(patch('lists', id, { archived, ...(isDue && { wrapUpAnswered: true }) }));
  };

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

export const transferGifts =
  (transfer: Transfer, to: Destination): Command<Outcome> =>
  (dispatch, getState) => {
    const change = planTransfer(getState().records, transfer, to, { newId, now: new Date() });
    return change ? dispatch(commit(change)) : MISSING;
  };

export const setCategory =
  (giftIds: readonly string[], category: string | undefined): Command<Outcome> =>
  (dispatch, getState) => {
    const gifts = giftIds.flatMap((id) => getState().records.gifts[id] ?? []);
    return dispatch(commit({ gifts: byId(gifts.map((gift) => ({ ...gift, category }))) }));
  };

export const deleteGifts = (giftIds: readonly string[]) =>
  commit({ gifts: Object.fromEntries(giftIds.map((id) => [id, null])) });
