import { progressOf } from '@/domain/groupGift';
import type { Group } from '@/domain/payments/ledger';
import type { PixAccount } from '@/types/wishList';
import { NoKeyNotice } from '../payments/NoKeyNotice';
import { PixCharge } from '../payments/PixCharge';
import { Sheet } from '../ui/Sheet';

type Props = { group: Group; account: PixAccount | undefined; onClose(): void };

/** The owner's Pix code for a gift's suggested share. */
export function ChargeSheet({ group: { gift, sums }, account, onClose }: Props) {
  return (
    <Sheet title={gift.name} onClose={onClose}>
      {account ? (
        <PixCharge account={account} suggested={progressOf(sums).suggested} />
      ) : (
        <NoKeyNotice listId={gift.listId} />
      )}
    </Sheet>
  );
}
