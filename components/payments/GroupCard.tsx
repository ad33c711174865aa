import { memo } from 'react';
import { progressOf } from '@/domain/payments/groupGift';
import type { Group } from '@/domain/payments/ledger';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { ReadOnlyNotice } from '../ui/ReadOnlyNotice';
import { Txt } from '../ui/Txt';
import { GiftProgress } from './GiftProgress';

type Props = { group: Group; onCharge(giftId: string): void };

export const GroupCard = memo(function GroupCard({ group: { gift, sums }, onCharge }: Props) {
  const stack = useStack();
  const { t } = useTexts();
  const limit = useReadOnly('gifts', gift.id);
  const { funded } = progressOf(sums);
  const giftId = gift.id;
  return (
    <Card>
      <Txt kind="subtitle">{gift.name}</Txt>
      <GiftProgress sums={sums} />
      <ReadOnlyNotice limit={limit} />
      <Row wrap>
        {!funded && (
          <PillButton
            grow
            small
            icon="qr-code-outline"
            label={t('payments.code.title')}
            onPress={() => onCharge(giftId)}
          />
        )}
        {!limit && (
          <PillButton
            grow
            small
            look="soft"
            label={t('payments.add')}
            onPress={() => stack.navigate('ContributionEditor', { giftId })}
          />
        )}
        {!limit && !funded && (
          <PillButton
            grow
            small
            look="soft"
            label={t('payments.split.action')}
            onPress={() => stack.navigate('SplitEditor', { giftId })}
          />
        )}
      </Row>
    </Card>
  );
});
