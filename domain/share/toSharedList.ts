import type { Complete } from '../../types/complete';
import type { Contribution } from '../../types/contribution';
import type { Gift } from '../../types/gift';
import type { SharedGift, SharedList } from '../../types/sharedList';
import { pixOf, type WishList } from '../../types/wishList';
import { toCalendarDate } from '../calendar';
import { tally } from '../payments/groupGift';
import { shortenStoreLink } from './shortenStoreLink';

/** A gift without a number is numbered by its place. */
type GiftToShare = Omit<Gift, 'number' | 'taken'> & Partial<Gift>;

export type ShareInput = {
  list: Omit<WishList, 'lastGiftNumber'>;
  gifts: readonly GiftToShare[];
  /** Those of other lists' gifts are ignored. */
  contributions: readonly Contribution[];
  ownerName?: string | undefined;
  premium?: boolean;
};

function byGift(contributions: readonly Contribution[]) {
  const groups = new Map<string, Contribution[]>();
  for (const contribution of contributions) {
    const group = groups.get(contribution.giftId) ?? [];
    group.push(contribution);
    groups.set(contribution.giftId, group);
  }
  return groups;
}

function totalsOf(goal: number, contributions: Contribution[] = []): SharedGift['group'] {
  const { paid, pending } = tally(goal, contributions);
  return { goal, paid, pending };
}

/** All that leaves the phone, field by field: no photos, record ids or contributors' names. */
export function toSharedList(input: ShareInput): Complete<SharedList> {
  const { list } = input;
  const contributions = byGift(input.contributions);
  const gifts = input.gifts.map((gift, index): Complete<SharedGift> => ({
    number: gift.number ?? index + 1,
    name: gift.name,
    priority: gift.priority,
    price: gift.price,
    store: gift.store,
    link: gift.link && shortenStoreLink(gift.link),
    category: gift.category,
    barcode: gift.barcode,
    notes: gift.notes,
    taken: gift.taken ?? false,
    group: gift.groupGoal ? totalsOf(gift.groupGoal, contributions.get(gift.id)) : undefined,
  }));
  return {
    shareId: list.shareId,
    version: list.version,
    name: list.name,
    occasion: list.occasion,
    ownerName: input.ownerName || undefined,
    eventDate: list.eventDate,
    description: list.description,
    asOf: toCalendarDate(new Date(list.updatedAt)),
    pix: pixOf(list),
    premium: input.premium ?? false,
    omitted: { notes: false, links: false, gifts: 0 },
    gifts: gifts.sort((a, b) => a.number - b.number),
  };
}
