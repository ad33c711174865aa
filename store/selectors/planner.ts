import { createSelector } from '@reduxjs/toolkit';
import { byName, oldestFirst } from '@/domain/order';
import { where } from '@/domain/records/tables';
import type { RootState } from '..';

export const sortedPeople = createSelector([(state: RootState) => state.records.people], (people) =>
  Object.values(people).sort(byName),
);

export const plannedGiftsOf = createSelector(
  [(state: RootState, personId: string) => where(state.records.plannedGifts, 'personId', personId)],
  (gifts) => [...gifts].sort(oldestFirst),
);
