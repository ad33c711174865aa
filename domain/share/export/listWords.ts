import type { SharedGift } from '../../../types/sharedList';

export type Fact = {
  kind: 'taken' | 'quantity' | 'group' | 'share' | 'store' | 'high' | 'low';
  text: string;
};

/** The translated lines that the text, the image and the printed card share. */
export type ListWords = {
  /** Owner, occasion and date. */
  subtitle: string;
  pix: string | undefined;
  price(gift: SharedGift): string | undefined;
  /** Follows a price that buys one of several. */
  each?: string;
  facts(gift: SharedGift): Fact[];
};

/** A gift's facts on one line, for the image and the printed card. */
export const factsLine = (gift: SharedGift, words: ListWords) =>
  words
    .facts(gift)
    .map(({ kind, text }) => (kind === 'taken' ? `✓ ${text}` : text))
    .join(' · ');

export function priceLine(gift: SharedGift, words: ListWords) {
  const price = words.price(gift);
  return price && words.each && gift.quantity && !gift.group ? `${price} ${words.each}` : price;
}
