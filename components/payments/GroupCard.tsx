import { memo } from 'react';
import { progressOf, shareCountOf } from '@/domain/payments/groupGift';
import type { Group } from '@/domain/payments/ledger';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { ReadOnlyNotice } from '../ui/ReadOnlyNotice';
import { Txt } from '../ui/Txt';
import { GiftProgress } from './GiftProgress';

type Props = { group: Group; onCharge(giftId: string): void; onTell(giftId: string): void };

function ShareLine({ goal, share }: { goal: number; share: number }) {
  const { t, guest, money } = useTexts();
  const count = shareCountOf(goal, share);
  const amount = money(share);
  return (
    <Txt kind="note" tone="inkSoft">
      {count ? guest.gift.shares(count, amount) : t('payments.shareOf', { amount })}
    </Txt>
  );
}

/** It keeps all its buttons once funded, so that the last tick does not move the rows below. */
export const GroupCard = memo(function GroupCard({ group, onCharge, onTell }: Props) {
  const { gift, sums } = group;
  const { id: giftId, listId } = gift;
  const stack = useStack();
  const { t } = useTexts();
  const limit = useReadOnly('gifts', giftId);
  return (
    <Card>
      <Column>
        <Txt kind="subtitle">{gift.name}</Txt>
        {gift.shareAmount && <ShareLine goal={sums.goal} share={gift.shareAmount} />}
      </Column>
      <GiftProgress sums={sums} />
      <ReadOnlyNotice limit={limit} />
      <Row wrap>
        <PillButton
          grow
          small
          icon="qr-code-outline"
          label={t('payments.code.title')}
          disabled={progressOf(sums).funded}
          onPress={() => onCharge(giftId)}
        />
        {!limit && (
          <>
            <PillButton
              grow
              small
              look="soft"
              label={t('payments.add')}
              onPress={() => stack.navigate('ContributionEditor', { listId, giftId })}
            />
            <PillButton
              grow
              small
              look="soft"
              label={t('payments.split.action')}
              onPress={() => stack.navigate('SplitEditor', { giftId })}
            />
          </>
        )}
        <PillButton
          grow
          small
          look="soft"
          icon="chatbubbles-outline"
          label={t('payments.group.action')}
          onPress={() => onTell(giftId)}
        />
      </Row>
    </Card>
  );
});
