import { byId } from '@/domain/records/tables';
import type { Gift } from '@/types/gift';
import type { Command } from '..';
import { commit, MISSING, patch, type Outcome } from './commit';

export type GiftFields = Omit<Gift, 'id' | 'listId' | 'number' | 'currency' | 'createdAt'>;

/** Adds new gifts in one change. An id that is stored already is left alone. */
export const addGifts =
  (listId: string, gifts: readonly (GiftFields & { id: string })[]): Command<Outcome> =>
  (dispatch, getState) => {
    const { records } = getState();
    const list = records.lists[listId];
    if (!list) return MISSING;
    const createdAt = new Date().toISOString();
    const added = gifts
      .filter(({ id }) => !records.gifts[id])
      .map((fields, index): Gift => {
        const number = list.lastGiftNumber + index + 1;
        return { listId, number, currency: 'BRL', createdAt, ...fields };
      });
    const lastGiftNumber = list.lastGiftNumber + added.length;
    return dispatch(
      commit({ lists: { [listId]: { ...list, lastGiftNumber } }, gifts: byId(added) }),
    );
  };

export const saveGift =
  (listId: string, id: string, fields: GiftFields): Command<Outcome> =>
  (dispatch, getState) =>
    dispatch(
      getState().records.gifts[id]
        ? patch('gifts', id, fields)
        : addGifts(listId, [{ id, ...fields }]),
    );

/** Saves only what a form changed since it opened on `opened`, so that later saves survive. */
export function editGift(opened: Gift, fields: GiftFields) {
  const changed = Object.entries(fields).filter(
    ([name, value]) => value !== opened[name as keyof GiftFields],
  );
  return patch('gifts', opened.id, Object.fromEntries(changed));
}
