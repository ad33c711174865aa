import { sharesOf } from '@/domain/guest/gift';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { GiftFacts } from '../gifts/GiftFacts';
import { Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';

/** A gift's facts as a guest needs them. One that the user took must not look lost to another. */
export function SavedGiftFacts({ gift, isMine }: { gift: SharedGift; isMine: boolean }) {
  const { guest, money } = useTexts();
  const shown = isMine && gift.taken ? { ...gift, taken: false, quantity: undefined } : gift;
  const shares = sharesOf(gift);
  return (
    <>
      <GiftFacts gift={shown} group={gift.group} />
      {(isMine || shares) && (
        <Row wrap>
          {shares && (
            <Tag tone="ink" label={guest.gift.shares(shares.total, money(shares.amount))} />
          )}
          {isMine && <Tag tone="success" icon="gift" label={guest.gift.yours} />}
        </Row>
      )}
    </>
  );
}
