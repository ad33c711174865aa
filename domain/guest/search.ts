import type { SharedGift } from '../../types/sharedList';
import { shopNameOf } from '../shops';
import { fold } from '../text';

type Searchable = Pick<SharedGift, 'name' | 'category' | 'store' | 'link' | 'notes' | 'barcode'>;

// Folding is the cost of a keystroke, and a gift never changes in place.
const texts = new WeakMap<Searchable, string>();

function textOf(gift: Searchable) {
  let text = texts.get(gift);
  if (text === undefined) {
    const { name, category, store, link, notes, barcode } = gift;
    const shop = link && shopNameOf(link);
    const folded = fold([name, category, store, shop, notes, barcode].join(' '));
    // So that "220V" finds "220 V", and "microondas" finds "micro-ondas".
    text = `${folded} ${folded.replace(/(\d) |-/g, '$1')}`;
    texts.set(gift, text);
  }
  return text;
}

/** Leaves what a plural shares with its singular: colheres, lençóis, fogões, edredons, pratos. */
const PLURAL = /(...[rz])es$|(...[aeo])is$|(...)(?:oe|n)?s$/;

/** The gifts that have every word, in any order. A plural finds its singular. */
export function searchGifts<T extends Searchable>(gifts: readonly T[], search: string): T[] {
  const words = (fold(search).match(/[^\s.,;:!?()"“”-]+/g) ?? []).map((word) =>
    word.replace(PLURAL, '$1$2$3'),
  );
  return gifts.filter((gift) => words.every((word) => textOf(gift).includes(word)));
}
