import type { SharedGift } from '../../types/sharedList';
import { progressOf } from '../payments/groupGift';

type Standing = Pick<SharedGift, 'taken' | 'group'>;

/** Taken by someone, or fully paid for: nothing is left for a guest to do. */
export const isSettled = ({ taken, group }: Standing) =>
  taken || (group !== undefined && progressOf(group).funded);

/** A group gift without a price costs its goal. */
export const costOf = ({ price, group }: Pick<SharedGift, 'price' | 'group'>) =>
  price ?? group?.goal;
