import { MAX_CENTAVOS, MAX_LENGTH, MAX_QUANTITY, type Language } from '../../types/fields';
import { fail, ok, type Result } from '../../types/result';
import { readLines } from '../pasted';
import { placeholderName } from '../scanner/finding';
import { shopNameOf } from '../shops';
import { tidy } from '../text';
import { readFreeText } from './freeText';
import { wordsOfLink } from './linkWords';
import { readOwnText } from './ownText';
import { readTable } from './table';
import type { Draft, GiftText, TextGift } from './types';

export const MAX_PASTED = { lines: 20_000, characters: 1_000_000 };

/** Never through the middle of an emoji. */
const clip = (text: string | undefined, max: number) =>
  text
    ?.slice(0, max)
    .replace(/[\ud800-\udbff]$/, '')
    .trim() || undefined;

/** "mantas" becomes "Mantas", and "iPhone" stays. */
const capitalised = (name: string) =>
  name.replace(/^[a-zà-öø-þ](?=[^\sA-Z]*(?: |$))/, (letter) => letter.toUpperCase());

/** "COZINHA" becomes "Cozinha", and "RN" stays. */
const asCategory = (heading: string) =>
  capitalised(
    heading.length > 3 && heading === heading.toUpperCase() ? heading.toLowerCase() : heading,
  );

/** A draft within the limits of a stored gift, with only the fields that it has. */
function finished(draft: Draft, position: number, isLiteral: boolean): TextGift | undefined {
  const link = draft.link && draft.link.length <= MAX_LENGTH.link ? draft.link : undefined;
  const words = tidy(draft.name ?? (link && wordsOfLink(link)) ?? '');
  const name =
    clip(isLiteral ? words : capitalised(words), MAX_LENGTH.name) ??
    placeholderName({ link: draft.link });
  if (!name) return undefined;
  const overflow = words.length > MAX_LENGTH.name && words;
  const gift: TextGift = {
    ...draft,
    name,
    link,
    position,
    quantity: Math.min(draft.quantity || 1, MAX_QUANTITY),
    price: draft.price !== undefined && draft.price <= MAX_CENTAVOS ? draft.price : undefined,
    groupGoal: draft.groupGoal || undefined,
    shareAmount: (draft.groupGoal && draft.shareAmount) || undefined,
    store:
      clip(draft.store, MAX_LENGTH.label) ?? (link && !isLiteral ? shopNameOf(link) : undefined),
    category: clip(draft.category && asCategory(draft.category), MAX_LENGTH.label),
    notes: clip([overflow, draft.notes].filter(Boolean).join('\n'), MAX_LENGTH.notes),
    ticked: draft.ticked || undefined,
    unread: clip(draft.unread ?? (link ? undefined : draft.link), MAX_LENGTH.label),
  };
  return Object.fromEntries(
    Object.entries(gift).filter(([, value]) => value !== undefined),
  ) as TextGift;
}

/** Reads gifts from a list, a table, a chat or a shop's message, in time linear in its length. */
export function parseGiftText(text: string, language: Language): Result<GiftText, 'tooLong'> {
  if (text.length > MAX_PASTED.characters) return fail('tooLong');
  if (text.split(/\r\n?|\n/).length > MAX_PASTED.lines) return fail('tooLong');
  const lines = readLines(text);
  const own = readOwnText(lines, language);
  const entries = own ?? readTable(text, language) ?? readFreeText(lines, language);

  const found: GiftText = { gifts: [], skipped: [] };
  entries.forEach(({ draft, skipped }, position) => {
    const gift = finished(draft, position, own !== undefined);
    if (gift && skipped)
      found.skipped.push({ text: clip(skipped, MAX_LENGTH.name) ?? gift.name, gift });
    else if (gift) found.gifts.push(gift);
  });
  // Ticks on every line are bullets.
  if (!own && found.gifts.every(({ ticked }) => ticked))
    found.gifts.forEach((gift) => delete gift.ticked);
  return ok(found);
}
