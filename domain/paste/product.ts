import type { Language } from '../../types/fields';
import { parseGiftText, type TextGift } from '../giftText';

/** More than a keyboard adds at once with ".com" or a completed word's ending. */
const SHORTEST_PASTE = 8;

/** Whether a field's text changed by a paste, not by typing. */
export function isPaste(before: string, after: string): boolean {
  const most = Math.min(before.length, after.length);
  let kept = 0;
  while (kept < most && before[kept] === after[kept]) kept++;
  for (let end = 1; kept < most && before.at(-end) === after.at(-end); end++) kept++;
  const added = after.length - kept;
  return added >= SHORTEST_PASTE || (added > 2 && /\S\s*[\n\r]\s*\S/.test(after));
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
