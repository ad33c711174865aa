import { createSelector } from '@reduxjs/toolkit';
import { readOnlyLimit } from '@/domain/limits';
import { byName, oldestFirst } from '@/domain/order';
import { where } from '@/domain/records/tables';
import { pairRules } from '@/domain/santa/group';
import type { RootState } from '..';

export const sortedSantas = createSelector([(state: RootState) => state.records.santas], (santas) =>
  Object.values(santas).sort((a, b) => oldestFirst(b, a)),
);

export const participantsOf = createSelector(
  [(state: RootState, santaId: string) => where(state.records.participants, 'santaId', santaId)],
  (participants) => [...participants].sort(byName),
);

export const exclusionsOf = (state: RootState, santaId: string) =>
  where(state.records.exclusions, 'santaId', santaId);

export const pairRulesOf = createSelector([participantsOf, exclusionsOf], pairRules);

/** After a lapse, the limit that makes the event or any of its participants read-only. */
export function groupLimit(state: RootState, santaId: string) {
  const { records, device } = state;
  return (
    readOnlyLimit(records, device.isPremium, 'santas', santaId) ??
    participantsOf(state, santaId)
      .map(({ id }) => readOnlyLimit(records, device.isPremium, 'participants', id))
      .find(Boolean)
  );
}
