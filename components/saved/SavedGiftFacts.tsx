import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { GiftFacts } from '../gifts/GiftFacts';
import { Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';

/** A gift that is taken by the user themselves must not look lost to someone else. */
export function SavedGiftFacts({ gift, isMine }: { gift: SharedGift; isMine: boolean }) {
  const { guest } = useTexts();
  const shown = isMine && gift.taken ? { ...gift, taken: false, quantity: undefined } : gift;
  return (
    <>
      <GiftFacts gift={shown} group={gift.group} />
      {isMine && (
        <Row>
          <Tag tone="success" icon="gift" label={guest.gift.yours} />
        </Row>
      )}
    </>
  );
}
