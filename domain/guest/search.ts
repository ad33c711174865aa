import type { SharedGift } from '../../types/sharedList';
import { fold } from '../text';

type Searchable = Pick<SharedGift, 'name' | 'category' | 'store' | 'notes' | 'barcode'>;

// Folding is the cost of a keystroke, and a gift never changes in place.
const texts = new WeakMap<Searchable, string>();

function textOf(gift: Searchable) {
  let text = texts.get(gift);
  if (text === undefined) {
    const folded = fold([gift.name, gift.category, gift.store, gift.notes, gift.barcode].join(' '));
    // So that "220V" finds "220 V", and "microondas" finds "micro-ondas".
    text = `${folded} ${folded.replace(/(\d) |-/g, '$1')}`;
    texts.set(gift, text);
  }
  return text;
}

/** The gifts that have every word, in any order. A plural finds its singular. */
export function searchGifts<T extends Searchable>(gifts: readonly T[], search: string): T[] {
  const words = (fold(search).match(/[^\s,;:!?()"“”-]+/g) ?? []).map((word) =>
    word.replace(/(...)s$/, '$1'),
  );
  return gifts.filter((gift) => words.every((word) => textOf(gift).includes(word)));
}
