import type { WishList } from '@/types/wishList';
import type { Command } from '..';
import type { Outcome } from './commit';
import { markShared } from './lists';
import { updatePreferences } from './settings';

/** Notes that guests were given the list as it stood in `given`. */
export const noteShared =
  (given: WishList): Command<Outcome> =>
  (dispatch) => {
    if (given.pixKey) dispatch(updatePreferences({ pixNoticeSeen: true }));
    return dispatch(markShared(given.id, given.version));
  };
