import type { SharedGift } from '../../types/sharedList';
import { progressOf } from '../payments/groupGift';

type Standing = Pick<SharedGift, 'taken' | 'group'>;

/** Taken by someone, or fully paid for: nothing is left for a guest to do. */
export const isSettled = ({ taken, group }: Standing) =>
  taken || (group !== undefined && progressOf(group).funded);

/** A group gift without a price costs its goal. */
export const costOf = ({ price, group }: Pick<SharedGift, 'price' | 'group'>) =>
  price ?? group?.goal;

/** A group gift's shares ("cotas"): the size of one, how many make the goal, and how many are left. */
export function sharesOf({ group, shareAmount }: Pick<SharedGift, 'group' | 'shareAmount'>) {
  if (!group || !shareAmount) return undefined;
  const count = (centavos: number) => Math.ceil(centavos / shareAmount);
  return {
    amount: shareAmount,
    total: count(group.goal),
    left: count(progressOf(group).remaining),
  };
}

/** `R$ 100,00` as a chip says it: `R$ 100`. */
export const withoutZeroCentavos = (money: string) => money.replace(/\D00$/, '');
