import { createSelector } from '@reduxjs/toolkit';
import { compareText, oldestFirst, reordered } from '@/domain/order';
import { groupsOf, totalsOf } from '@/domain/payments/ledger';
import { where } from '@/domain/records/tables';
import type { Gift } from '@/types/gift';
import type { RootState } from '.';

/** In no particular order. */
export const giftsOf = (state: RootState, listId: string) =>
  where(state.records.gifts, 'listId', listId);

export const contributionsOf = (state: RootState, giftId: string) =>
  where(state.records.contributions, 'giftId', giftId);

let lastSorted = { gifts: [] as readonly Gift[], order: [] as Gift[] };

export const sortedGiftsOf = createSelector([giftsOf], (gifts) => {
  lastSorted = { gifts, order: reordered(gifts, lastSorted) };
  return lastSorted.order;
});

/** Coming events first, soonest at the top; then the rest, newest first. */
export const sortedLists = createSelector(
  [(state: RootState) => state.records.lists, (_: RootState, today: string) => today],
  (lists, today) => {
    const due = (date = '') => (date >= today ? date : '~');
    return Object.values(lists).sort(
      (a, b) => compareText(due(a.eventDate), due(b.eventDate)) || oldestFirst(b, a),
    );
  },
);

const allContributions = (state: RootState) => state.records.contributions;

export const groupsOfList = createSelector([giftsOf, allContributions], groupsOf);

export const totalsOfList = createSelector([giftsOf, allContributions], totalsOf);

export const sortedSavedLists = createSelector(
  [(state: RootState) => state.records.savedLists],
  (savedLists) => Object.values(savedLists).sort((a, b) => compareText(b.importedAt, a.importedAt)),
);
