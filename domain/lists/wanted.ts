import type { Gift } from '../../types/gift';
import type { Records } from '../../types/records';
import { standingOf, stillWanted } from '../givers/quantity';
import { isSettled } from '../guest/gift';
import { tally } from '../payments/groupGift';
import { where } from '../records/tables';

export type Giving = Pick<Records, 'claims' | 'contributions'>;

function givingOf({ claims, contributions }: Giving, gift: Gift) {
  const { id, groupGoal } = gift;
  return {
    ...standingOf(gift, where(claims, 'giftId', id)),
    group: groupGoal ? tally(groupGoal, where(contributions, 'giftId', id)) : undefined,
  };
}

/** Neither taken in full nor paid for. */
export const isStillWanted = (giving: Giving, gift: Gift) => !isSettled(givingOf(giving, gift));

/** A gift that is still wanted, less the units that were given and the money that was paid. */
export function restOf(giving: Giving, gift: Gift): Gift {
  const { group, ...standing } = givingOf(giving, gift);
  const quantity = stillWanted({ ...gift, ...standing });
  const rest = { ...gift, quantity: quantity > 1 ? quantity : undefined };
  if (!group) return rest;
  const groupGoal = group.goal - group.paid;
  const shareAmount = (gift.shareAmount ?? 0) <= groupGoal ? gift.shareAmount : undefined;
  return { ...rest, groupGoal, shareAmount };
}

/** What hangs on these gifts: their givers' entries, and the money paid or promised for them. */
export const tiesOf = ({ claims, contributions }: Giving, giftIds: readonly string[]) => ({
  claims: giftIds.flatMap((id) => where(claims, 'giftId', id)),
  contributions: giftIds.flatMap((id) => where(contributions, 'giftId', id)),
});
