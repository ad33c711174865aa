import { useState } from 'react';
import { ORDERS } from '@/domain/guest/arrange';
import type { GiftBrowsing } from '@/hooks/saved/useGiftBrowsing';
import { useTexts } from '@/hooks/useTexts';
import { Chips } from '../ui/Chips';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';

/** The top bar's button that sorts a friend's gifts. */
export function GiftOrder({ browsing: { order, sortBy } }: { browsing: GiftBrowsing }) {
  const words = useTexts().guest.gifts;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <RoundButton
        icon="swap-vertical"
        tone="onBrand"
        label={words.sort}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title={words.sort} onClose={() => setIsAsking(false)}>
          <Chips
            label={words.sort}
            choices={ORDERS.map((value) => ({ value, label: words.orders[value] }))}
            value={order}
            onChange={(chosen) => {
              sortBy(chosen);
              setIsAsking(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
