import { billing } from '@/services/billing';
import type { BillingFailure, PlanId } from '@/services/billing/types';
import type { Command } from '..';
import { setPremium } from './settings';

export type BillingReply = 'active' | 'pending' | 'cancelled' | 'none' | BillingFailure;

/** Lets a slow "no subscription" be dropped if Premium was granted while it was on its way. */
let grants = 0;

const grant = (): Command => (dispatch) => {
  grants++;
  dispatch(setPremium(true));
};

/** Asks the store. A failed query changes nothing. */
export const refreshEntitlement = (): Command<Promise<void>> => async (dispatch) => {
  const grantsBefore = grants;
  const answer = await billing.getEntitlement();
  if (answer.ok && answer.value) dispatch(grant());
  else if (answer.ok && grants === grantsBefore) dispatch(setPremium(false));
};

/** The purchase counts whenever it completes, even if the paywall has stopped waiting. */
export const buyPlan =
  (planId: PlanId): Command<Promise<BillingReply>> =>
  async (dispatch) => {
    const outcome = await billing.purchase(planId);
    if (outcome.status === 'active') dispatch(grant());
    return outcome.status === 'failed' ? outcome.failure : outcome.status;
  };

export const restorePurchases = (): Command<Promise<BillingReply>> => async (dispatch) => {
  const answer = await billing.restore();
  if (!answer.ok) return answer.reason === 'cancelled' ? 'cancelled' : answer;
  if (!answer.value) {
    await dispatch(refreshEntitlement());
    return 'none';
  }
  dispatch(grant());
  return 'active';
};
