import type { Language } from '../../types/fields';
import { parseGiftText, type TextGift } from '../giftText';
import { parseStoreLink } from '../storeLink';

/** More than a keyboard adds at once with ".com" or a completed word's ending. */
const SHORTEST_PASTE = 8;
/** A swipe or a keyboard's suggestion adds a whole word at once. */
const ONE_WORD = /^ ?[\p{L}-]+ ?$/u;

/** Whether a field's text changed by a paste, not by typing. */
export function isPaste(before: string, after: string): boolean {
  const most = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < most && before[start] === after[start]) start++;
  while (start + end < most && before.at(-end - 1) === after.at(-end - 1)) end++;
  const added = after.slice(start, after.length - end);
  if (ONE_WORD.test(added)) return false;
  return added.length >= SHORTEST_PASTE || (added.length > 2 && /[\n\r]/.test(after.trim()));
}

/** A link that is pasted beside the one in the field takes its place, and is not glued to it. */
export function withoutOldLink(before: string, after: string): string {
  const added = after.replace(before, '');
  return parseStoreLink(before).ok && parseStoreLink(added).ok ? added : after;
}

/** What text pasted into a gift's form holds: several gifts, one product, or just words. */
export function readPaste(text: string, language: Language): 'list' | TextGift | undefined {
  const hasLines = /[\n\r]/.test(text.trim());
  const read = parseGiftText(text, language);
  if (!read.ok) return 'list';
  const { gifts } = read.value;
  const linked = gifts.filter(({ link }) => link);
  if (linked.length > 1 || (hasLines && gifts.length > 1)) return 'list';
  const gift = linked[0] ?? (gifts.length === 1 ? gifts[0] : undefined);
  return gift && (hasLines || gift.link || gift.price !== undefined) ? gift : undefined;
}
