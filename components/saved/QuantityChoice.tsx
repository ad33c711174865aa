import { valueOf } from '@/domain/guest/amounts';
import type { Choice } from '@/domain/share/choices';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { Chips } from '../ui/Chips';
import { CountBox } from './CountBox';

type Props = {
  gift: SharedGift;
  choice: Choice;
  most: number;
  /** Whether the list has a Pix key to take the gift's value. */
  takesPix: boolean;
  onChange(choice: Choice): void;
};

/** How many to give, and whether to buy them or send their value. */
export function QuantityChoice({ gift, choice, most, takesPix, onChange }: Props) {
  const { choose: words } = useTexts().guest;
  const { quantity = 1, amount } = choice;
  const offersPix = amount !== undefined || (takesPix && valueOf(gift, quantity) !== undefined);
  const set = (count: number, isByPix: boolean) =>
    onChange({ ...choice, quantity: count, amount: isByPix ? valueOf(gift, count) : undefined });
  return (
    <>
      {most > 1 && (
        <CountBox
          label={words.quantity}
          count={quantity}
          most={most}
          onChange={(count) => set(count, amount !== undefined)}
        />
      )}
      {offersPix && (
        <Chips
          label={words.how}
          choices={[
            { value: 'buy', label: words.buy },
            { value: 'pix', label: words.sendValue },
          ]}
          value={amount === undefined ? 'buy' : 'pix'}
          onChange={(how) => set(quantity, how === 'pix')}
        />
      )}
    </>
  );
}
