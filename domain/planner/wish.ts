import type { SavedList } from '../../types/savedList';
import { isSettled } from '../guest/gift';
import { commitmentsOf, ownGifts } from '../guest/status';

/** Names a gift on a friend's list in a way that lasts through that list's later versions. */
export const savedGiftRef = (shareId: string, giftNumber: number) => `${shareId}:${giftNumber}`;

/** What the friend's latest link says of the gift that a planned gift was copied from. */
export function newsOfWish(ref: string | undefined, savedLists: Record<string, SavedList>) {
  const [shareId, number] = ref?.split(':') ?? [];
  const saved = Object.values(savedLists).find(({ payload }) => payload.shareId === shareId);
  const gift = saved?.payload.gifts.find((each) => String(each.number) === number);
  if (!saved || !gift) return undefined;
  const own = saved.giving ? ownGifts(commitmentsOf(saved.giving, saved.payload)) : [];
  return { link: gift.link, isTaken: isSettled(gift) && !own.includes(gift.number) };
}
