import type { Contribution } from '@/types/contribution';
import { useAppSelector } from '@/store/hooks';
import { useTexts } from '../useTexts';

/** Names what money is for. The list is named too, unless it is `openListId`. */
export function usePurposeName(openListId?: string) {
  const { t } = useTexts();
  const gifts = useAppSelector((state) => state.records.gifts);
  const lists = useAppSelector((state) => state.records.lists);
  return ({ giftId = '', listId = '' }: Pick<Contribution, 'giftId' | 'listId'>) => {
    const gift = gifts[giftId];
    const list = lists[gift?.listId ?? listId];
    const name = gift?.name ?? t('statement.wholeList');
    return !list || list.id === openListId ? name : `${name} · ${list.name}`;
  };
}
