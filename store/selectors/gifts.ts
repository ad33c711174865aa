import { createSelector } from '@reduxjs/toolkit';
import { inWishOrder } from '@/domain/order';
import { where } from '@/domain/records/tables';
import type { RootState } from '..';

/** In no particular order. */
export const giftsOf = (state: RootState, listId: string) =>
  where(state.records.gifts, 'listId', listId);

export const sortedGiftsOf = createSelector([giftsOf], (gifts) => inWishOrder(gifts));
