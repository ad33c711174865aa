import { createSelector } from '@reduxjs/toolkit';
import { readOnlyLimit } from '@/domain/limits';
import { byName, oldestFirst } from '@/domain/order';
import { where } from '@/domain/records/tables';
import type { RootState } from '..';

export const sortedPeople = createSelector([(state: RootState) => state.records.people], (people) =>
  Object.values(people).sort(byName),
);

/** Those who can be given a gift: after a lapse, the others are read-only. */
export const editablePeople = createSelector(
  [sortedPeople, (state: RootState) => state.records, (state: RootState) => state.device.isPremium],
  (people, records, isPremium) =>
    people.filter(({ id }) => !readOnlyLimit(records, isPremium, 'people', id)),
);

export const plannedGiftsOf = createSelector(
  [(state: RootState, personId: string) => where(state.records.plannedGifts, 'personId', personId)],
  (gifts) => [...gifts].sort(oldestFirst),
);
