import { memo } from 'react';
import { useStanding } from '@/hooks/givers/useStanding';
import { useGroupTally } from '@/hooks/payments/useGroupTally';
import { useReadOnly } from '@/hooks/useReadOnly';
import type { Gift } from '@/types/gift';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Txt } from '../ui/Txt';
import { GiftFacts } from './GiftFacts';
import { GiftPhoto } from './GiftPhoto';

type Props = {
  gift: Gift;
  /** Undefined unless gifts are being selected. A long press begins that. */
  checked: boolean | undefined;
  onOpen(giftId: string): void;
  onToggle(giftId: string): void;
};

export const GiftCard = memo(function GiftCard({ gift, checked, onOpen, onToggle }: Props) {
  const group = useGroupTally(gift);
  const standing = useStanding(gift);
  const isReadOnly = useReadOnly('gifts', gift.id) !== undefined;
  return (
    <Card
      tight
      testID="gift"
      checked={checked}
      onPress={() => (checked === undefined ? onOpen : onToggle)(gift.id)}
      onLongPress={() => onToggle(gift.id)}
    >
      <Row gap="cardGap">
        {gift.photoPath && <GiftPhoto name={gift.photoPath} />}
        <Column fill>
          <Txt kind="strong" numberOfLines={3}>
            {gift.name}
          </Txt>
          <GiftFacts gift={{ ...gift, ...standing }} group={group} isReadOnly={isReadOnly} isOwn />
        </Column>
      </Row>
    </Card>
  );
});
