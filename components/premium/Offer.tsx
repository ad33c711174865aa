import { useEffect, useEffectEvent, useState } from 'react';
import { useBillingCall, type BillingCall } from '@/hooks/premium/useBillingCall';
import { useTexts } from '@/hooks/useTexts';
import { billing } from '@/services/billing';
import type { Answer, Plan, PlanId } from '@/services/billing/types';
import { buyPlan, type BillingReply } from '@/store/commands/premium';
import { useAppDispatch } from '@/store/hooks';
import { PillButton } from '../ui/PillButton';
import { PlanPicker } from './PlanPicker';
import { StoreStatus } from './StoreStatus';

/** The store's plans and the button that buys one, as a call of `order`. */
export function Offer({ order }: { order: BillingCall<BillingReply> }) {
  const dispatch = useAppDispatch();
  const { t } = useTexts();
  const { call, start, retry } = useBillingCall<Answer<Plan[]>>();
  const [chosen, choose] = useState<PlanId>();
  const plans = call.phase === 'done' && call.reply.ok ? call.reply.value : [];
  const planId = chosen ?? plans[0]?.id;
  const hasOrderFailed = order.call.phase === 'done' && typeof order.call.reply !== 'string';
  const askForPlans = useEffectEvent(() => plans.length === 0 && start(billing.getPlans));
  // The order's failure speaks for the plans too, so they are asked for again when it is retried.
  useEffect(() => void askForPlans(), [hasOrderFailed]);

  if (!planId) return hasOrderFailed ? null : <StoreStatus call={call} retry={retry} />;
  return (
    <>
      <PlanPicker plans={plans} chosen={planId} onChoose={choose} />
      <PillButton
        label={t(billing.sandbox ? 'premium.test.subscribe' : 'premium.subscribe')}
        disabled={order.call.phase === 'waiting'}
        onPress={() => void order.start(() => dispatch(buyPlan(planId)))}
      />
    </>
  );
}
