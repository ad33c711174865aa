import { createSelector } from '@reduxjs/toolkit';
import { soonestFirst } from '@/domain/dates/specialDates';
import type { RootState } from '..';

export const sortedDates = createSelector(
  [(state: RootState) => state.records.specialDates, (_: RootState, today: string) => today],
  (dates, today) => soonestFirst(Object.values(dates), today),
);
