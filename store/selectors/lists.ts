import { createSelector } from '@reduxjs/toolkit';
import { compareText, oldestFirst } from '@/domain/order';
import type { RootState } from '..';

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
