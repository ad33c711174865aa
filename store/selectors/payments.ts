import { createSelector } from '@reduxjs/toolkit';
import { groupsOf, totalsOf } from '@/domain/payments/ledger';
import { where } from '@/domain/records/tables';
import type { RootState } from '..';
import { giftsOf } from './gifts';

export const contributionsOf = (state: RootState, giftId: string) =>
  where(state.records.contributions, 'giftId', giftId);

const allContributions = (state: RootState) => state.records.contributions;

export const groupsOfList = createSelector([giftsOf, allContributions], groupsOf);

export const totalsOfList = createSelector([giftsOf, allContributions], totalsOf);
