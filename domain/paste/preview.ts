import { MAX_QUANTITY } from '../../types/fields';
import type { Gift } from '../../types/gift';
import type { TextGift } from '../giftText';
import { isUnnamed } from '../scanner/unnamed';
import { shortenStoreLink } from '../share/shortenStoreLink';
import { fold } from '../text';

/** Why a row comes unticked. */
type Doubt = 'onList' | 'repeated' | 'ticked';

export type PreviewRow = {
  gift: TextGift;
  isIncluded: boolean;
  doubt?: Doubt;
  /** How many equal lines in a row it stands for, as in a baby shower's numbered slots. */
  lines: number;
};

type Named = Pick<Gift, 'name' | 'link'>;

/** Gifts are the same by their link, or by their name unless their links differ. */
function giftSet(first: readonly Named[] = []) {
  const links = new Set<string>();
  const names = new Set<string>();
  const unlinkedNames = new Set<string>();
  const add = ({ name, link }: Named) => {
    if (link) links.add(shortenStoreLink(link));
    if (!isUnnamed({ name }))
      [names, ...(link ? [] : [unlinkedNames])].forEach((set) => set.add(fold(name)));
  };
  const has = ({ name, link }: Named) =>
    link
      ? links.has(shortenStoreLink(link)) || unlinkedNames.has(fold(name))
      : names.has(fold(name));
  first.forEach(add);
  return { add, has };
}

const isSameLine = (a: TextGift, b: TextGift) =>
  !a.link &&
  !b.link &&
  fold(a.name) === fold(b.name) &&
  (['price', 'category', 'notes', 'ticked'] as const).every((field) => a[field] === b[field]);

/** One row for each gift. Those that the list or the text already has come unticked. */
export function previewOf(gifts: readonly TextGift[], onList: readonly Named[]): PreviewRow[] {
  const [listed, pasted] = [giftSet(onList), giftSet()];
  const rows: PreviewRow[] = [];
  for (const gift of gifts) {
    const above = rows.at(-1);
    if (above && isSameLine(above.gift, gift)) {
      const quantity = Math.min(above.gift.quantity + gift.quantity, MAX_QUANTITY);
      above.gift = { ...above.gift, quantity };
      above.lines++;
      continue;
    }
    const doubt = listed.has(gift)
      ? 'onList'
      : gift.ticked
        ? 'ticked'
        : pasted.has(gift)
          ? 'repeated'
          : undefined;
    if (!gift.ticked) pasted.add(gift);
    rows.push({ gift, doubt, isIncluded: !doubt, lines: 1 });
  }
  return rows;
}

/** A row that the user corrected or brought back. It is ticked, even if the list has it. */
export const chosenRow = (gift: TextGift, onList: readonly Named[]): PreviewRow => ({
  gift,
  doubt: giftSet(onList).has(gift) ? 'onList' : undefined,
  isIncluded: true,
  lines: 1,
});
