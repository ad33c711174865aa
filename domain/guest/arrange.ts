import type { SharedGift } from '../../types/sharedList';
import { inCategory } from '../lists/categories';
import { inWishOrder } from '../order';
import { costOf, isSettled } from './gift';
import { searchGifts } from './search';

export const ORDERS = ['priority', 'cheapest', 'dearest'] as const;

export type Arrangement = {
  search: string;
  /** Blank for all. */
  category: string;
  /** Centavos, or 0 for any price. */
  cap: number;
  groupOnly: boolean;
  order: (typeof ORDERS)[number];
};

export const UNFILTERED = { search: '', category: '', cap: 0, groupOnly: false };

/** A shorter list is quicker to read than to narrow. */
export const CHIPS_FROM = 4;
export const SEARCH_FROM = 8;

/** The budgets that people think in, likeliest first. */
const CAPS = [100, 50, 200, 500, 30, 1000, 20, 2000, 5000, 10].map((reais) => reais * 100);
const MAX_CAPS = 3;

/** A gift with shares fits the budget of whoever can pay one. */
const fits = (gift: SharedGift, cap: number) =>
  (gift.shareAmount ?? costOf(gift) ?? cap + 1) <= cap;

/** Price chips for this list, lowest first. Each keeps some open gifts, and a different number. */
export function priceCaps(gifts: readonly SharedGift[]): number[] {
  const open = gifts.filter((gift) => !isSettled(gift));
  const counts = new Set([0, open.length]);
  return CAPS.filter((cap) => {
    const count = open.filter((gift) => fits(gift, cap)).length;
    return !counts.has(count) && counts.add(count);
  })
    .slice(0, MAX_CAPS)
    .sort((a, b) => a - b);
}

/** Whether a chip for group gifts would narrow the list. */
export const mixesGroupGifts = (gifts: readonly SharedGift[]) =>
  gifts.some(({ group }) => group) && gifts.some(({ group }) => !group);

function byCost(a: SharedGift, b: SharedGift, direction: number) {
  const [first, second] = [costOf(a), costOf(b)];
  if (first !== undefined && second !== undefined) return (first - second) * direction;
  return Number(first === undefined) - Number(second === undefined);
}

/** The gifts to show. Settled gifts come last, and by price so do those without one. */
export function arrangeGifts(gifts: readonly SharedGift[], arrangement: Arrangement) {
  const { search, category, cap, groupOnly, order } = arrangement;
  const direction = { priority: 0, cheapest: 1, dearest: -1 }[order];
  const kept = searchGifts(category ? inCategory(gifts, category) : gifts, search).filter(
    (gift) => (!cap || fits(gift, cap)) && (!groupOnly || gift.group),
  );
  return inWishOrder(kept).sort(
    (a, b) => Number(isSettled(a)) - Number(isSettled(b)) || (direction && byCost(a, b, direction)),
  );
}
