import { useState } from 'react';
import { progressOf } from '@/domain/payments/groupGift';
import { groupMessage } from '@/domain/payments/groupMessage';
import type { Group } from '@/domain/payments/ledger';
import { atGift } from '@/domain/share/giftAddress';
import { useListLink } from '@/hooks/share/useListLink';
import { useTexts } from '@/hooks/useTexts';
import type { WishList } from '@/types/wishList';
import { SwitchRow } from '../form/SwitchRow';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Quote } from '../ui/Quote';
import { Sheet } from '../ui/Sheet';
import { KeyNotice } from './KeyNotice';

type Props = { list: WishList; group: Group; onClose(): void };

const SHOWN_OF_LINK = 36;

/** The one place where names leave the phone, so the text is shown whole before its buttons. */
export function GroupMessageSheet({ list, group, onClose }: Props) {
  const { t, money } = useTexts();
  const link = useListLink(list.id);
  const [withNames, setWithNames] = useState(true);
  const { gift, sums } = group;
  const { funded, percent } = progressOf(sums);
  const words = {
    title: t('payments.group.heading', { gift: gift.name }),
    progress: t('payments.group.progress', {
      paid: money(sums.paid),
      goal: money(sums.goal),
      percent,
    }),
    share: (amount: number) => t('payments.group.share', { amount: money(amount) }),
    suggested: (amount: number) => t('payments.suggested', { amount: money(amount) }),
    paid: (count: number) => t('payments.group.paid', { count }),
    pending: (count: number) => t('payments.group.pending', { count }),
    pay: t(list.pixKey ? 'payments.group.pay' : 'payments.group.see'),
    thanks: t('payments.group.thanks'),
    money,
  };
  const write = (url: string) => groupMessage(group, atGift(url, gift.number), words, withNames);
  const shortLink = `${link.url()?.slice(0, SHOWN_OF_LINK) ?? ''}…`;

  return (
    <Sheet title={t('payments.group.title')} onClose={onClose}>
      {!funded && <KeyNotice list={list} />}
      <Quote selectable={false}>{groupMessage(group, shortLink, words, withNames)}</Quote>
      {group.entries.length > 0 && (
        <SwitchRow
          label={t('payments.group.withNames')}
          hint={t('payments.group.namesHint')}
          value={withNames}
          onChange={setWithNames}
        />
      )}
      <Row wrap>
        <PillButton
          grow
          look="soft"
          icon="copy-outline"
          label={t('payments.group.copy')}
          onPress={() => link.copy(write, t('payments.group.copied'))}
        />
        <PillButton
          grow
          icon="paper-plane-outline"
          label={t('payments.remind.send')}
          onPress={() => link.send(write)}
        />
      </Row>
    </Sheet>
  );
}
