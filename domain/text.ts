/** Zero-width and direction marks that ride along when text is copied from chats and contacts. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\u00ad]/g;

/** Anything but spaces, controls, marks with no letter under them, and fillers that draw nothing. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

const SHORT = 500;

/** Normalising is quadratic in a run of accents. Unicode's stream-safe form allows 30. */
const unpiled = (text: string) =>
  text.length > SHORT ? text.replace(/(\p{M}{30})\p{M}+/gu, '$1') : text;

/** Any spacing but one plain space, which needs no replacing. */
const ODD_SPACES = /\s{2,}|[^\S ]/g;

/** For codes, numbers and addresses. Not for names: emoji are joined by one of these marks. */
export const stripInvisible = (text: string) => text.replace(INVISIBLE, '');

/** Whether the text would show nothing. */
export const isBlank = (text: string) => !VISIBLE.test(text);

/** One line with single spaces, as names are stored. Empty if it would show nothing. */
export const tidy = (text: string) =>
  isBlank(text) ? '' : unpiled(text).normalize('NFC').replace(ODD_SPACES, ' ').trim();

/** The form in which texts are compared and searched: no case, accents or extra spaces. */
export const fold = (text: string) =>
  unpiled(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(ODD_SPACES, ' ')
    .trim()
    .toLowerCase();

/** Drops the last characters that match `one`. A pattern like `/x+$/` would be quadratic. */
export function trimEnd(text: string, one: RegExp): string {
  let end = text.length;
  while (end > 0) {
    const size = (text.codePointAt(end - 2) ?? 0) > 0xffff ? 2 : 1;
    if (!one.test(text.slice(end - size, end))) break;
    end -= size;
  }
  return text.slice(0, end);
}
