import { inWishOrder } from '../../order';
import { tidy } from '../../text';
import type { SharedGift, SharedList } from '../../../types/sharedList';

/** The translated lines that the text, the image and the printed card share. */
export type ListWords = {
  /** Owner, occasion and date. */
  subtitle: string;
  pix: string | undefined;
  price(gift: SharedGift): string | undefined;
  /** Store, priority, taken state and group progress. */
  facts(gift: SharedGift): string;
};

function giftLines(gift: SharedGift, position: number, words: ListWords) {
  const title = [gift.name, words.price(gift)].filter(Boolean).join(' – ');
  // A note on several lines would read as further gifts.
  return [`${position}. ${title}`, words.facts(gift), gift.notes && tidy(gift.notes), gift.link];
}

/** The list as a chat message, with each link on a line of its own. */
export function listAsText(list: SharedList, words: ListWords): string {
  const gifts = inWishOrder(list.gifts);
  const blocks = [
    [`🎁 ${list.name}`, words.subtitle, list.description],
    ...gifts.map((gift, index) => giftLines(gift, index + 1, words)),
    [words.pix],
  ];
  return blocks
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
