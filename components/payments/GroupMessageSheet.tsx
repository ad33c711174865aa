import { useState } from 'react';
import { progressOf } from '@/domain/payments/groupGift';
import { groupMessage } from '@/domain/payments/groupMessage';
import type { Group } from '@/domain/payments/ledger';
import { atGift } from '@/domain/share/giftAddress';
import { useListLink } from '@/hooks/share/useListLink';
import { useHandOff } from '@/hooks/useHandOff';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import type { WishList } from '@/types/wishList';
import { SwitchRow } from '../form/SwitchRow';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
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
  const handOff = useHandOff();
  const [withNames, setWithNames] = useState(true);
  const wasWarned = useAppSelector((state) => state.preferences.pixNoticeSeen);
  // This may be the first link that carries the key.
  const [warnsOfPix] = useState(!wasWarned && list.pixKey !== undefined);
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
  const preview = groupMessage(group, shortLink, words, withNames);
  const copied = t('payments.group.copied');
  // Thanks for a funded gift carry no link, so they do not count as sharing the list.
  const copy = () => (funded ? handOff.copy(preview, copied) : link.copy(write, copied));
  const send = () => (funded ? handOff.send(preview) : link.send(write));

  return (
    <Sheet title={t('payments.group.title')} onClose={onClose}>
      {!funded && <KeyNotice list={list} />}
      {warnsOfPix && !funded && <Notice kind="warning" text={t('share.pixWarning')} />}
      <Quote selectable={false}>{preview}</Quote>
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
          onPress={copy}
        />
        <PillButton
          grow
          icon="paper-plane-outline"
          label={t('payments.remind.send')}
          onPress={send}
        />
      </Row>
    </Sheet>
  );
}
