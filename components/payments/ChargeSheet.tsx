import { progressOf } from '@/domain/payments/groupGift';
import type { Group } from '@/domain/payments/ledger';
import type { PixAccount } from '@/types/wishList';
import { NoKeyNotice } from './NoKeyNotice';
import { PixCharge } from './PixCharge';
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
