import { useBillingCall } from '@/hooks/premium/useBillingCall';
import { useTexts } from '@/hooks/useTexts';
import { restorePurchases, type BillingReply } from '@/store/commands/premium';
import { useAppDispatch } from '@/store/hooks';
import { MenuRow } from '../ui/Menu';
import { StoreStatus } from './StoreStatus';

export function RestorePurchasesRow() {
  const dispatch = useAppDispatch();
  const { t } = useTexts();
  const restoring = useBillingCall<BillingReply>();
  return (
    <>
      <MenuRow
        icon="refresh-outline"
        label={t('premium.restore')}
        onPress={() => restoring.start(() => dispatch(restorePurchases()))}
      />
      <StoreStatus {...restoring} />
    </>
  );
}
