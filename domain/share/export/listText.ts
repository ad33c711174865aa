import type { SharedGift, SharedList } from '../../../types/sharedList';
import { inWishOrder } from '../../order';
import { tidy } from '../../text';
import { priceLine, type ListWords } from './listWords';
import { TEXT_MARKS } from './textMarks';

// A text on several lines would read as further gifts.
const marked = (kind: keyof typeof TEXT_MARKS, text: string | undefined) =>
  text && `${TEXT_MARKS[kind]} ${tidy(text)}`;

function giftLines(gift: SharedGift, position: number, words: ListWords) {
  const title = [gift.name, priceLine(gift, words)].filter(Boolean).join(' – ');
  const facts = words.facts(gift).map(({ kind, text }) => `${TEXT_MARKS[kind]} ${text}`);
  return [`${position}. ${title}`, facts.join(' · '), marked('notes', gift.notes), gift.link];
}

/** The list as a chat message, with each link on a line of its own. */
export function listAsText(list: SharedList, words: ListWords): string {
  const gifts = inWishOrder(list.gifts);
  const blocks = [
    [marked('list', list.name), words.subtitle, marked('description', list.description)],
    ...gifts.map((gift, index) => giftLines(gift, index + 1, words)),
    [words.pix],
  ];
  return blocks
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
