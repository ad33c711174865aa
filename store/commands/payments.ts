import { toCalendarDate } from '@/domain/calendar';
import { deletionOf, savingOf, type MoneyFields } from '@/domain/payments/editMoney';
import { changeOf, planSplit, type SplitRequest } from '@/domain/payments/split';
import { newId } from '@/services/ids';
import type { Command } from '..';
import { contributionsOf } from '../selectors/payments';
import { commit, INVALID, MISSING, patch, type Outcome } from './commit';

const today = () => toCalendarDate(new Date());

export const saveContribution =
  (fields: MoneyFields): Command<Outcome> =>
  (dispatch, getState) => {
    const stamp = { id: newId(), createdAt: new Date().toISOString() };
    return dispatch(commit(savingOf(getState().records, fields, stamp)));
  };

export const deleteContribution =
  (id: string): Command<Outcome> =>
  (dispatch, getState) =>
    dispatch(commit(deletionOf(getState().records, id)));

export const markPaid = (id: string) =>
  patch('contributions', id, { status: 'paid', date: today() });

/** Plans from the records as they are now, so the same request twice adds nobody twice. */
export const splitAmong =
  (giftId: string, request: SplitRequest): Command<Outcome> =>
  (dispatch, getState) => {
    const gift = getState().records.gifts[giftId];
    if (!gift) return MISSING;
    const plan = planSplit(gift, contributionsOf(getState(), giftId), request);
    if (!plan.isEnough) return INVALID;
    return dispatch(commit(changeOf(gift, plan, { today: today(), newId })));
  };
