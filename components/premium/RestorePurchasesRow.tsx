import { useStoreCall } from '@/hooks/useStoreCall';
import { useTexts } from '@/hooks/useTexts';
import { restorePurchases, type StoreReply } from '@/store/commands/premium';
import { useAppDispatch } from '@/store/hooks';
import { MenuRow } from '../ui/Menu';
import { StoreStatus } from './StoreStatus';

export function RestorePurchasesRow() {
  const dispatch = useAppDispatch();
  const { t } = useTexts();
  const restoring = useStoreCall<StoreReply>();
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
