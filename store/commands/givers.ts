import { standingOf, stillWanted } from '@/domain/givers/quantity';
import { byId } from '@/domain/records/tables';
import { newId } from '@/services/ids';
import type { Command } from '..';
import { claimsOf } from '../selectors/givers';
import { commit, MISSING, type Outcome } from './commit';

/** Gives all that is still wanted to a giver without a name, or frees the gift of all its givers. */
export const setTaken =
  (giftId: string, taken: boolean): Command<Outcome> =>
  (dispatch, getState) => {
    const gift = getState().records.gifts[giftId];
    if (!gift) return MISSING;
    const claims = claimsOf(getState(), giftId);
    if (!taken)
      return dispatch(commit({ claims: Object.fromEntries(claims.map(({ id }) => [id, null])) }));
    const quantity = stillWanted({ ...gift, ...standingOf(gift, claims) });
    const claim = {
      id: newId(),
      giftId,
      quantity,
      received: false,
      thanked: false,
      createdAt: new Date().toISOString(),
    };
    return dispatch(commit({ claims: byId(quantity > 0 ? [claim] : []) }));
  };
