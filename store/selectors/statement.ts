import { createSelector } from '@reduxjs/toolkit';
import { readOnlyLimit } from '@/domain/limits';
import { where } from '@/domain/records/tables';
import type { Credit } from '@/domain/statement/credit';
import { reviewStatement } from '@/domain/statement/review';
import type { Collection } from '@/types/records';
import type { RootState } from '..';

const editableIn =
  ({ records, device }: Pick<RootState, 'records' | 'device'>, collection: Collection) =>
  ({ id }: { id: string }) =>
    !readOnlyLimit(records, device.isPremium, collection, id);

/** A statement is of an account, not of a list, so it is held against the money of every list. */
export const reviewOf = (state: RootState, credits: readonly Credit[]) =>
  reviewStatement(
    credits,
    Object.values(state.records.contributions),
    editableIn(state, 'contributions'),
  );

const recordsOf = (state: RootState) => state.records;
const deviceOf = (state: RootState) => state.device;

export const openPledges = createSelector([recordsOf, deviceOf], (records, device) =>
  where(records.contributions, 'status', 'pledged').filter(
    editableIn({ records, device }, 'contributions'),
  ),
);

/** What new money can be recorded for: a list's group gifts, and the list. Without one, every active list's. */
export const purposesOf = createSelector(
  [recordsOf, deviceOf, (_: RootState, listId?: string) => listId],
  (records, device, listId): { giftId?: string; listId?: string }[] =>
    Object.values(records.lists)
      .filter((list) => (listId ? list.id === listId : !list.archived))
      .filter(editableIn({ records, device }, 'lists'))
      .flatMap((list) => [
        ...where(records.gifts, 'listId', list.id)
          .filter(({ groupGoal }) => groupGoal)
          .filter(editableIn({ records, device }, 'gifts'))
          .map(({ id }) => ({ giftId: id })),
        { listId: list.id },
      ]),
);
