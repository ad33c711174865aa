import { hasArrived } from '@/domain/givers/entry';
import { sumOf } from '@/domain/payments/listMoney';
import { useAppStore } from '@/store/hooks';
import { contributionsOf } from '@/store/selectors/payments';
import type { Gift } from '@/types/gift';
import { useDialogs } from '../useDialogs';
import { useTexts } from '../useTexts';
import { inWords, someOf } from './giverWords';

/** Asks before a gift that holds money is deleted, and names the money. Gives whether to go on. */
export function useMoneyWarning() {
  const store = useAppStore();
  const { confirm } = useDialogs();
  const texts = useTexts();
  const { t } = texts;
  return async ({ id, name }: Gift) => {
    const rows = contributionsOf(store.getState(), id);
    if (rows.length === 0) return true;
    const paid = sumOf(rows.filter(hasArrived));
    const sums = (['paid', 'pledged'] as const).flatMap((status) => {
      const sum = status === 'paid' ? paid : sumOf(rows) - paid;
      return sum > 0 ? t(`givers.deletion.${status}`, { amount: texts.money(sum) }) : [];
    });
    const names = someOf([...new Set(rows.map(({ contributor }) => contributor))], texts);
    return confirm({
      title: t('givers.deletion.title', { name }),
      body: t('givers.deletion.money', { money: inWords(sums, texts), names }),
      confirm: t('common.delete'),
      destructive: true,
    });
  };
}
