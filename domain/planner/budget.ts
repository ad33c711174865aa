import type { Person, PlannedGift } from '../../types/planner';
import type { SavedList } from '../../types/savedList';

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

/** The friend's gift that a planned gift was copied from, as their latest link has it. */
export function wishFor(
  { savedListGiftRef = '' }: PlannedGift,
  savedLists: Record<string, SavedList>,
) {
  const [shareId, number] = savedListGiftRef.split(':');
  const list = Object.values(savedLists).find(({ payload }) => payload.shareId === shareId);
  return list?.payload.gifts.find((gift) => String(gift.number) === number);
}
