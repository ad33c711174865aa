import { createSelector } from '@reduxjs/toolkit';
import { accountsOf, ledgerOf } from '@/domain/payments/ledger';
import { totalsOf } from '@/domain/payments/totals';
import { where } from '@/domain/records/tables';
import type { RootState } from '..';
import { giftsOf } from './gifts';

export const contributionsOf = (state: RootState, giftId: string) =>
  where(state.records.contributions, 'giftId', giftId);

const theList = (_: RootState, listId: string) => listId;
const allContributions = (state: RootState) => state.records.contributions;

export const accountsOfList = createSelector([theList, giftsOf, allContributions], accountsOf);

export const ledgerOfList = createSelector([accountsOfList], (accounts) => ledgerOf(accounts));

export const totalsOfList = createSelector([theList, giftsOf, allContributions], totalsOf);
