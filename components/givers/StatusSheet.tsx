import { useMemo } from 'react';
import { quantityOf, stillWanted } from '@/domain/givers/quantity';
import { isSettled } from '@/domain/guest/gift';
import { inWishOrder } from '@/domain/order';
import { progressOf } from '@/domain/payments/groupGift';
import { toSharedList } from '@/domain/share';
import { shareInputOf } from '@/domain/share/shareInput';
import { useListLink } from '@/hooks/share/useListLink';
import { useTexts, type Texts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import type { SharedGift, SharedList } from '@/types/sharedList';
import type { WishList } from '@/types/wishList';
import { PillButton } from '../ui/PillButton';
import { Quote } from '../ui/Quote';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

/** Chats cut long messages, and the link comes last. */
const MAX_LINES = 20;

/** It is made from what a link carries, so it can hold no giver's name. */
function statusText({ name, gifts }: SharedList, { t, guest, money }: Texts) {
  const wanted = inWishOrder(gifts.filter((gift) => !isSettled(gift)));
  if (wanted.length === 0) return `🎁 ${name}\n${t('givers.status.complete')}`;
  const lack = (gift: SharedGift) =>
    gift.group
      ? t('givers.status.toGo', { amount: money(progressOf(gift.group).remaining) })
      : quantityOf(gift) > 1 && guest.gift.stillWanted(stillWanted(gift), quantityOf(gift));
  const lines = wanted
    .slice(0, MAX_LINES)
    .map((gift) => [`• ${gift.name}`, lack(gift)].filter(Boolean).join(' – '));
  const count = wanted.length - lines.length;
  if (count > 0) lines.push(t('givers.status.more', { count }));
  return [`🎁 ${name}`, t('givers.status.wanted'), ...lines, '', t('givers.status.choose')].join(
    '\n',
  );
}

/** A message for the group: what is still wanted, with the current link. */
export function StatusSheet({ list, onClose }: { list: WishList; onClose(): void }) {
  const texts = useTexts();
  const { t } = texts;
  const link = useListLink(list.id);
  const records = useAppSelector((state) => state.records);
  const message = useMemo(
    () => statusText(toSharedList(shareInputOf(records, list, undefined)), texts),
    [records, list, texts],
  );

  async function send() {
    if (await link.send((url) => `${message}\n${url}`)) onClose();
  }

  return (
    <Sheet title={t('givers.status.action')} onClose={onClose}>
      <Txt kind="note" tone="inkSoft">
        {t('givers.status.hint')}
      </Txt>
      <PillButton icon="paper-plane-outline" label={t('givers.send')} onPress={send} />
      <Quote>{message}</Quote>
    </Sheet>
  );
}
