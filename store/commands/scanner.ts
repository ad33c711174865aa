import type { Command } from '..';
import type { Outcome } from './commit';
import { saveGift, type GiftFields } from './gifts';
import { updatePreferences } from './settings';

/** Saves a gift found in a shop, and remembers the shop for the next one. */
export const saveScannedGift =
  (listId: string, id: string, fields: GiftFields): Command<Outcome> =>
  (dispatch, getState) => {
    const outcome = dispatch(saveGift(listId, id, fields));
    if (outcome.ok && fields.store !== getState().preferences.lastStore) {
      dispatch(updatePreferences({ lastStore: fields.store }));
    }
    return outcome;
  };
