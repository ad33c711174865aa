import { quantityOf, stillWanted } from '@/domain/givers/quantity';
import { formatPixKey } from '@/domain/pix';
import type { Fact, ListWords } from '@/domain/share/export/listWords';
import type { SharedGift, SharedList } from '@/types/sharedList';
import type { Texts } from '../useTexts';

export function listWordsOf(
  { ownerName, occasion, eventDate, pix }: Omit<SharedList, 'gifts'>,
  { t, guest, money, date }: Pick<Texts, 't' | 'guest' | 'money' | 'date'>,
): ListWords {
  function howMany(gift: SharedGift) {
    const quantity = quantityOf(gift);
    if (quantity === 1) return undefined;
    return gift.taken
      ? t('share.facts.units', { quantity })
      : guest.gift.stillWanted(stillWanted(gift), quantity);
  }

  function facts(gift: SharedGift): Fact[] {
    const { group, shareAmount, priority } = gift;
    const texts: [Fact['kind'], string | false | 0 | undefined][] = [
      ['taken', gift.taken && guest.gift.taken],
      ['quantity', howMany(gift)],
      [
        'group',
        group && t('share.facts.group', { paid: money(group.paid), goal: money(group.goal) }),
      ],
      ['share', shareAmount && t('share.facts.share', { amount: money(shareAmount) })],
      ['store', gift.store],
      ['high', priority === 'high' && guest.gift.priorities.high],
      ['low', priority === 'low' && guest.gift.priorities.low],
    ];
    return texts.flatMap(([kind, text]) => (text ? { kind, text } : []));
  }

  return {
    subtitle: [
      ownerName && guest.listOf(ownerName),
      guest.occasions[occasion],
      eventDate && date(eventDate),
    ]
      .filter(Boolean)
      .join(' · '),
    pix: pix && `Pix: ${formatPixKey(pix.key)} (${pix.name})`,
    price: ({ price }) => (price === undefined ? undefined : money(price)),
    each: guest.gift.each,
    facts,
  };
}
