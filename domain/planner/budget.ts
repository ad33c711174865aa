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
