import { useState } from 'react';
import { useBillingCall } from '@/hooks/premium/useBillingCall';
import { useTexts } from '@/hooks/useTexts';
import { restorePurchases, type BillingReply } from '@/store/commands/premium';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { MenuRow } from '../ui/Menu';
import { StoreStatus } from './StoreStatus';

export function RestorePurchasesRow() {
  const dispatch = useAppDispatch();
  const { t } = useTexts();
  const restoring = useBillingCall<BillingReply>();
  const isPremium = useAppSelector((state) => state.device.isPremium);
  const { call } = restoring;
  // A reply is dropped for good once a later purchase or lapse has overtaken it.
  const [outdated, setOutdated] = useState<typeof call>();
  const isOvertaken = call.phase === 'done' && call.reply === (isPremium ? 'none' : 'active');
  if (isOvertaken && outdated !== call) setOutdated(call);
  return (
    <>
      <MenuRow
        icon="refresh-outline"
        label={t('premium.restore')}
        onPress={() => restoring.start(() => dispatch(restorePurchases()))}
      />
      {call !== outdated && <StoreStatus {...restoring} />}
    </>
  );
}
