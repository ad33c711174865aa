import type { Claim } from '../../types/claim';
import type { Complete } from '../../types/complete';
import type { Contribution } from '../../types/contribution';
import type { Gift } from '../../types/gift';
import type { SharedGift, SharedList } from '../../types/sharedList';
import { pixOf, type WishList } from '../../types/wishList';
import { toCalendarDate } from '../calendar';
import { standingOf } from '../givers/quantity';
import { tally } from '../payments/groupGift';
import { where } from '../records/tables';
import { receiptOf } from './receipt';
import { shortenStoreLink } from './shortenStoreLink';

/** A gift without a number is numbered by its place. */
type GiftToShare = Omit<Gift, 'number'> & Partial<Gift>;

/** Claims and contributions of other lists are ignored. */
export type ShareInput = {
  list: Omit<WishList, 'lastGiftNumber'>;
  gifts: readonly GiftToShare[];
  claims?: readonly Claim[];
  contributions: readonly Contribution[];
  ownerName?: string | undefined;
  premium?: boolean;
};

const asTable = <T>(rows: readonly T[]) => Object.fromEntries(rows.entries());

function totalsOf(goal: number, contributions: readonly Contribution[]): SharedGift['group'] {
  const { paid, pending } = tally(goal, contributions);
  return { goal, paid, pending };
}

/** Sorted, so that their order tells nothing of who came first. */
function receiptsOf(records: readonly (Claim | Contribution)[]) {
  const receipts = records.flatMap((record) =>
    record.reply ? receiptOf(record.reply, 'quantity' in record ? record.quantity : 0) : [],
  );
  return receipts.length > 0 ? [...new Set(receipts)].sort() : undefined;
}

/** All that leaves the phone, field by field: no photos, record ids or givers' names. */
export function toSharedList(input: ShareInput): Complete<SharedList> {
  const { list } = input;
  const [allClaims, allMoney] = [asTable(input.claims ?? []), asTable(input.contributions)];
  const gifts = input.gifts.map((gift, index): Complete<SharedGift> => {
    const claims = where(allClaims, 'giftId', gift.id);
    const money = where(allMoney, 'giftId', gift.id);
    return {
      number: gift.number ?? index + 1,
      name: gift.name,
      priority: gift.priority,
      price: gift.price,
      store: gift.store,
      link: gift.link && shortenStoreLink(gift.link),
      category: gift.category,
      barcode: gift.barcode,
      notes: gift.notes,
      quantity: gift.quantity === 1 ? undefined : gift.quantity,
      ...standingOf(gift, claims),
      group: gift.groupGoal ? totalsOf(gift.groupGoal, money) : undefined,
      shareAmount: gift.groupGoal ? gift.shareAmount : undefined,
      receipts: receiptsOf([...claims, ...money]),
    };
  });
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
    receipts: receiptsOf(where(allMoney, 'listId', list.id)),
  };
}
