import { useMemo } from 'react';
import type { ListWords } from '@/domain/share/export/listText';
import { progressOf } from '@/domain/payments/groupGift';
import { formatPixKey } from '@/domain/pix';
import type { SharedList } from '@/types/sharedList';
import { useTexts } from '../useTexts';

const joined = (parts: unknown[]) => parts.filter(Boolean).join(' · ');

export function useListWords({ ownerName, occasion, eventDate, pix }: SharedList): ListWords {
  const { t, money, date } = useTexts();
  return useMemo(() => {
    // Looked up once, not once for each of thousands of gifts.
    const taken = t('gifts.taken');
    const mostWanted = t('gifts.priorityTags.high');
    return {
      subtitle: joined([
        ownerName && t('saved.listOf', { name: ownerName }),
        t(`lists.occasions.${occasion}`),
        eventDate && date(eventDate),
      ]),
      pix: pix && `Pix: ${formatPixKey(pix.key)} (${pix.name})`,
      price: ({ price }) => (price === undefined ? undefined : money(price)),
      facts: (gift) =>
        joined([
          gift.taken && `✓ ${taken}`,
          gift.store,
          gift.priority === 'high' && mostWanted,
          gift.group && t('gifts.groupGift', { percent: progressOf(gift.group).percent }),
        ]),
    };
  }, [t, money, date, ownerName, occasion, eventDate, pix]);
}
