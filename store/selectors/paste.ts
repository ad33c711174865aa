import { LIMITS } from '@/domain/limits';
import type { RootState } from '..';
import { giftsOf } from './gifts';

/** How many more gifts fit on a list. */
export const roomOn = (state: RootState, listId: string) =>
  Math.max(
    0,
    LIMITS.gifts[state.device.isPremium ? 'premium' : 'free'] - giftsOf(state, listId).length,
  );
