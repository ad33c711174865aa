import { progressOf } from '@/domain/payments/groupGift';
import type { Group } from '@/domain/payments/ledger';
import { pixOf, type WishList } from '@/types/wishList';
import { Sheet } from '../ui/Sheet';
import { KeyNotice } from './KeyNotice';
import { PixCharge } from './PixCharge';

type Props = { list: WishList; group: Group; onClose(): void };

/** The owner's Pix code for a gift's suggested share. */
export function ChargeSheet({ list, group: { gift, sums }, onClose }: Props) {
  const account = pixOf(list);
  const { suggested, remaining } = progressOf(sums);
  return (
    <Sheet title={gift.name} onClose={onClose}>
      <KeyNotice list={list} />
      {account && (
        <PixCharge
          account={account}
          suggested={suggested}
          share={gift.shareAmount}
          remaining={remaining}
        />
      )}
    </Sheet>
  );
}
