import type { SharedGift, SharedList } from '../../../types/sharedList';
import { inWishOrder } from '../../order';
import { tidy } from '../../text';
import { factsLine, priceLine, type ListWords } from './listWords';

// Heights in points, on a card about 350 wide. They only choose the breaks: a page fits its content.
/** Any taller, and chat apps shrink a page's text past reading. */
const PAGE_HEIGHT = 600;
const QR_HEIGHT = 360;
const ROW_GAP = 12;
export const PICTURE_PHOTO_SIDE = 48;
const TEXT_WIDTH = 318;
const NAME = { line: 20, character: 7.5 };
const CAPTION = { line: 16, character: 6.2 };

export type ImagePage = { gifts: SharedGift[]; hasQr: boolean };

const heightOf = (text: string, font: typeof NAME, width = TEXT_WIDTH) =>
  Math.ceil((text.length * font.character) / width) * font.line;

function rowHeight(gift: SharedGift, words: ListWords, hasPhoto: boolean) {
  const photo = hasPhoto ? PICTURE_PHOTO_SIDE : 0;
  const width = TEXT_WIDTH - (hasPhoto ? photo + ROW_GAP : 0);
  const text =
    heightOf(`${gift.name} ${priceLine(gift, words) ?? ''}`, NAME, width) +
    heightOf(factsLine(gift, words), CAPTION, width) +
    heightOf(tidy(gift.notes ?? ''), CAPTION, width);
  return Math.max(photo, text) + ROW_GAP;
}

/**
 * Spreads gifts over pages, after the description. The QR code joins the last page if there is
 * room, or gets its own.
 */
export function imagePages(
  list: Pick<SharedList, 'gifts' | 'description'>,
  words: ListWords,
  extras: { hasPhoto(gift: SharedGift): boolean; withQr: boolean },
): ImagePage[] {
  let page: ImagePage = { gifts: [], hasQr: false };
  const pages = [page];
  let used = heightOf(list.description ?? '', CAPTION);
  function makeRoom(height: number) {
    if (used > 0 && used + height > PAGE_HEIGHT) {
      page = { gifts: [], hasQr: false };
      pages.push(page);
      used = 0;
    }
    used += height;
  }
  for (const gift of inWishOrder(list.gifts)) {
    makeRoom(rowHeight(gift, words, extras.hasPhoto(gift)));
    page.gifts.push(gift);
  }
  if (extras.withQr) {
    makeRoom(QR_HEIGHT);
    page.hasQr = true;
  }
  return pages;
}
