import { memo } from 'react';
import { progressOf } from '@/domain/payments/groupGift';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { GiftFacts } from '../gifts/GiftFacts';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Txt } from '../ui/Txt';

type Props = { gift: SharedGift; onOpen(gift: SharedGift): void };

export const SavedGiftCard = memo(function SavedGiftCard({ gift, onOpen }: Props) {
  const { t } = useTexts();
  return (
    <Card onPress={() => onOpen(gift)}>
      <Row>
        <Column fill>
          <Txt kind="strong" numberOfLines={3}>
            {gift.name}
          </Txt>
          <GiftFacts gift={gift} group={gift.group} />
        </Column>
        <Icon name="chevron-forward" size={18} tone="inkHint" />
      </Row>
      {gift.group && (
        <Meter percent={progressOf(gift.group).percent} label={t('payments.progress')} />
      )}
    </Card>
  );
});
