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

/** What the phone's own records say about a code. */
export type Knowledge = {
  /** The gift on the list in hand that already has it. */
  duplicate?: Gift;
  /** What to fill in, and the name of the list that it comes from. */
  suggestion?: Pick<Gift, 'name' | 'price' | 'photoPath'> & { listName: string };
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
  const friends = Object.values(records.savedLists).flatMap((savedList) => {
    const gift = savedList.payload.gifts.find(matches);
    return gift ? [{ savedList, gift }] : [];
  });

  // The newest own gift comes first, and each field is taken from the first source that has it.
  const sources = [
    ...own.map((gift) => ({ ...gift, listName: records.lists[gift.listId]?.name ?? '' })),
    ...friends.map(({ savedList, gift }) => ({ ...gift, listName: savedList.payload.name })),
  ];
  // A name that holds the code is the default that nobody edited.
  const named = sources.find(({ name }) => !name.includes(barcode)) ?? sources[0];

  return {
    duplicate: own.find((gift) => gift.listId === listId),
    suggestion: named && {
      name: named.name,
      listName: named.listName,
      price: sources.find(({ price }) => price !== undefined)?.price,
      photoPath: own.find(({ photoPath }) => photoPath)?.photoPath,
    },
    friends,
  };
}
