import { createSelector } from '@reduxjs/toolkit';
import { giversOf } from '@/domain/givers/byPerson';
import { where } from '@/domain/records/tables';
import type { RootState } from '..';

export const claimsOf = (state: RootState, giftId: string) =>
  where(state.records.claims, 'giftId', giftId);

export const giversOfList = createSelector(
  [
    (state: RootState) => state.records.gifts,
    (state: RootState) => state.records.claims,
    (state: RootState) => state.records.contributions,
    (_: RootState, listId: string) => listId,
  ],
  (gifts, claims, contributions, listId) => giversOf({ gifts, claims, contributions }, listId),
);
