import type { Gift } from '@/types/gift';
import type { Command } from '..';
import { commit, MISSING, patch, type Outcome } from './commit';

export type GiftFields = Omit<Gift, 'id' | 'listId' | 'number' | 'currency' | 'createdAt'>;

export const saveGift =
  (listId: string, id: string, fields: GiftFields): Command<Outcome> =>
  (dispatch, getState) => {
    const { lists, gifts } = getState().records;
    if (gifts[id]) return dispatch(patch('gifts', id, fields));
    const list = lists[listId];
    if (!list) return MISSING;
    const number = list.lastGiftNumber + 1;
    const createdAt = new Date().toISOString();
    return dispatch(
      commit({
        lists: { [listId]: { ...list, lastGiftNumber: number } },
        gifts: {
          [id]: { id, listId, number, currency: 'BRL', createdAt, ...fields },
        },
      }),
    );
  };
