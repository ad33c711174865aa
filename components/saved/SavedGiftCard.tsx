import { memo } from 'react';
import { progressOf } from '@/domain/payments/groupGift';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Txt } from '../ui/Txt';
import { SavedGiftFacts } from './SavedGiftFacts';

type Props = { gift: SharedGift; isMine: boolean; onOpen(gift: SharedGift): void };

export const SavedGiftCard = memo(function SavedGiftCard({ gift, isMine, onOpen }: Props) {
  const { t } = useTexts();
  return (
    <Card tight onPress={() => onOpen(gift)}>
      <Row>
        <Column fill gap="hair">
          <Txt kind="strong" numberOfLines={3}>
            {gift.name}
          </Txt>
          <SavedGiftFacts gift={gift} isMine={isMine} />
        </Column>
        <Icon name="chevron-forward" size={18} tone="inkHint" />
      </Row>
      {gift.group && (
        <Meter percent={progressOf(gift.group).percent} label={t('payments.progress')} />
      )}
    </Card>
  );
});
