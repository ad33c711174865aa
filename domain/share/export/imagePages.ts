import type { SharedGift } from '../../../types/sharedList';

/** A page's height in rows: any taller, and chat apps shrink its text past reading. */
const ROWS_PER_PAGE = 10;
const ROWS_OF_QR = 6;
/** A row has room for two short lines; each further line of this many characters adds a third. */
const LINE_LENGTH = 24;

export type ImagePage = { gifts: SharedGift[]; hasQr: boolean };

const rowsOf = ({ name, store = '' }: SharedGift) =>
  1 +
  Math.max(0, Math.ceil(name.length / LINE_LENGTH) + Math.floor(store.length / LINE_LENGTH) - 2) /
    3;

/** Spreads gifts over pages. The QR code joins the last page if there is room, or gets its own. */
export function imagePages(gifts: readonly SharedGift[], withQr: boolean): ImagePage[] {
  let page: ImagePage = { gifts: [], hasQr: false };
  const pages = [page];
  let used = 0;
  function makeRoom(rows: number) {
    if (used > 0 && used + rows > ROWS_PER_PAGE) {
      page = { gifts: [], hasQr: false };
      pages.push(page);
      used = 0;
    }
    used += rows;
  }
  for (const gift of gifts) {
    makeRoom(rowsOf(gift));
    page.gifts.push(gift);
  }
  if (withQr) {
    makeRoom(ROWS_OF_QR);
    page.hasQr = true;
  }
  return pages;
}
