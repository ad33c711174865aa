import type { WishList } from '@/types/wishList';
import type { Command } from '..';
import { markShared } from './lists';
import { updatePreferences } from './settings';

/** Notes that guests were given the list as it stood in `given`. */
export const noteShared =
  (given: WishList): Command =>
  (dispatch) => {
    dispatch(markShared(given.id, given.version));
    if (given.pixKey) dispatch(updatePreferences({ pixNoticeSeen: true }));
  };
