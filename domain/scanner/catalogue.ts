import type { Gift } from '../../types/gift';
import type { Records } from '../../types/records';
import type { SavedList } from '../../types/savedList';
import type { SharedGift } from '../../types/sharedList';
import { fold } from '../text';
import { parseBarcode } from '../barcode/parse';

/** Equal for every way of writing one product, and for a shop's code in either case. */
function keyOf(barcode: string): string {
  if (/^\d{12,14}$/.test(barcode)) return barcode.padStart(14, '0');
  const parsed = parseBarcode(barcode, 'typed');
  return parsed.ok ? parsed.value.gtin14 : fold(barcode);
}

/** A gift with the code, on the list named. */
export type Source = Pick<Gift, 'name' | 'barcode' | 'price' | 'store' | 'photoPath'> & {
  listName: string;
};

/** What the phone's own records say about a code. */
export type Knowledge = {
  /** The gift on the list in hand that already has it. */
  duplicate?: Gift;
  /** What can fill in a form: own gifts, newest first, then friends'. */
  sources: Source[];
  friends: { savedList: SavedList; gift: SharedGift }[];
};

/** `giftId` is the gift being edited, which is no duplicate of itself. */
export function lookUpBarcode(
  records: Pick<Records, 'lists' | 'gifts' | 'savedLists'>,
  barcode: string,
  { listId, giftId }: { listId?: string; giftId?: string } = {},
): Knowledge {
  const key = keyOf(barcode);
  const matches = (gift: { barcode?: string }) => !!gift.barcode && keyOf(gift.barcode) === key;

  const own = Object.values(records.gifts)
    .filter((gift) => gift.id !== giftId && matches(gift))
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  const friends = Object.values(records.savedLists).flatMap((savedList) =>
    savedList.payload.gifts.filter(matches).map((gift) => ({ savedList, gift })),
  );

  return {
    duplicate: own.find((gift) => gift.listId === listId),
    sources: [
      ...own.map((gift) => ({ ...gift, listName: records.lists[gift.listId]?.name ?? '' })),
      ...friends.map(({ savedList, gift }) => ({ ...gift, listName: savedList.payload.name })),
    ],
    friends,
  };
}

/** The saved lists that may hold a product although no code matched, and why. */
export const blindSpotsOf = (savedLists: readonly SavedList[]) =>
  savedLists
    .map((savedList) => ({
      savedList,
      withoutCode: savedList.payload.gifts.filter(({ barcode }) => !barcode).length,
      leftOut: savedList.payload.omitted.gifts,
    }))
    .filter(({ withoutCode, leftOut }) => withoutCode + leftOut > 0);
