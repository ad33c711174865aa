import { inCategory } from '../domain/lists/categories';
import { costOf, isSettled } from '../domain/guest/gift';
import { inWishOrder } from '../domain/order';
import { fold } from '../domain/text';
import type { SharedGift } from '../types/sharedList';

export const ORDERS = ['priority', 'cheapest', 'dearest'] as const;

export type Arrangement = { category: string; search: string; order: (typeof ORDERS)[number] };

function byCost(a: SharedGift, b: SharedGift, direction: number) {
  const [first, second] = [costOf(a), costOf(b)];
  if (first !== undefined && second !== undefined) return (first - second) * direction;
  return Number(first === undefined) - Number(second === undefined);
}

/** The gifts to show. By priority, settled gifts come last; by price, those without one do. */
export function arrangeGifts(gifts: SharedGift[], { category, search, order }: Arrangement) {
  const wanted = fold(search);
  const matches = (gift: SharedGift) =>
    !wanted || fold([gift.name, gift.store, gift.barcode].join(' ')).includes(wanted);
  const compare = (a: SharedGift, b: SharedGift) =>
    order === 'priority'
      ? Number(isSettled(a)) - Number(isSettled(b))
      : byCost(a, b, order === 'cheapest' ? 1 : -1);
  return inWishOrder(category ? inCategory(gifts, category) : gifts)
    .filter(matches)
    .sort(compare);
}
