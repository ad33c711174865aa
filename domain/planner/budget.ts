import type { Person, PlannedGift } from '../../types/planner';

export type Totals = { budget: number; spent: number; remaining: number };

/** Only bought gifts count as spent. `remaining` is negative past the budget. */
export function totalsOf(
  { budget }: Pick<Person, 'budget'>,
  gifts: readonly PlannedGift[],
): Totals {
  const spent = gifts.reduce((total, gift) => total + (gift.bought ? gift.price : 0), 0);
  return { budget, spent, remaining: budget - spent };
}

/** Names a gift on a friend's list in a way that lasts through that list's later versions. */
export const savedGiftRef = (shareId: string, giftNumber: number) => `${shareId}:${giftNumber}`;
