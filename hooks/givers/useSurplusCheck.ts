import { givenBy, quantityOf, surplusOf } from '@/domain/givers/quantity';
import { useAppStore } from '@/store/hooks';
import { claimsOf } from '@/store/selectors/givers';
import { useDialogs } from '../useDialogs';
import { useTexts } from '../useTexts';

/** The gift's new quantity, or an entry's. */
type Edit = { quantity: number | undefined } | { claim: { id: string; quantity: number } };

/** Asks before an edit leaves a gift with more givers than are wanted. Gives whether to go on. */
export function useSurplusCheck() {
  const store = useAppStore();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  return async (giftId: string, edit: Edit) => {
    const gift = store.getState().records.gifts[giftId];
    const claims = claimsOf(store.getState(), giftId);
    if (!gift) return true;
    const wanted = 'claim' in edit ? gift : edit;
    const given =
      'claim' in edit ? [...claims.filter(({ id }) => id !== edit.claim.id), edit.claim] : claims;
    if (surplusOf(wanted, given) <= surplusOf(gift, claims)) return true;
    return confirm({
      title: t('givers.surplus.title'),
      body: t('givers.surplus.body', {
        name: gift.name,
        given: givenBy(given),
        wanted: quantityOf(wanted),
      }),
      confirm: t('givers.surplus.confirm'),
    });
  };
}
