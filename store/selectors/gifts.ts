import { createSelector } from '@reduxjs/toolkit';
import { isStillWanted } from '@/domain/lists/wanted';
import { inWishOrder } from '@/domain/order';
import { where } from '@/domain/records/tables';
import type { RootState } from '..';

/** In no particular order. */
export const giftsOf = (state: RootState, listId: string) =>
  where(state.records.gifts, 'listId', listId);

export const sortedGiftsOf = createSelector([giftsOf], (gifts) => inWishOrder(gifts));

/** The ids of a list's gifts that are taken in full or paid for. */
export const takenGiftIdsOf = createSelector(
  [
    giftsOf,
    ({ records }: RootState) => records.claims,
    ({ records }: RootState) => records.contributions,
  ],
  (gifts, claims, contributions) =>
    new Set(
      gifts.filter((gift) => !isStillWanted({ claims, contributions }, gift)).map(({ id }) => id),
    ),
);
