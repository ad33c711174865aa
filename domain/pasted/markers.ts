import { trimEnd } from '../text';

/** Emoji, arrows and shapes, with the marks that join and colour them. */
const PICTURE = String.raw`\u2190-\u2bff\u{1f000}-\u{1faff}\u{e0020}-\u{e007f}\u203c\u2049\ufe0f\u200d`;
const LEADING_PICTURES = new RegExp(`^[${PICTURE}][${PICTURE} ]*`, 'u');
const TRAILING = new RegExp(`[${PICTURE}\\s;,]`, 'u');

const TICK = /[✅✔✓☑☒🗸🗹]\ufe0f?|\[[xX]\]|^\([xX]\)/u;
const BULLET =
  /^(?:(?:[•·‣⁃∙◦▪▫■□●○☐❏❑◻◽⬜➢➤►\uf0b7\uf0a7]\ufe0f?|\[ ?\]|\( ?\)|[-=]?>|[-–—]+|[*+](?= |$)|\*(?=[^*]*$)|\.(?= ))\s*)+/;
const LETTER = /^[a-z]\)\s+/;

const KEYCAPS = /^(?:\d\ufe0f?\u20e3|🔟)+\s*[-–—.):]?\s*/u;
/** Not `1.5 L`, `2–3 toucas`, `10:00` or `3-em-1`. */
const PUNCTUATED =
  /^[(#]?(\d{1,4})[º°ª]?(?:\s*(?:\.?\)|\.-|[.:–—-])(?!\d|(?:em|in)-\d)|\)|[º°ª](?= ))\s*(?:[-–—]\s+)?/;
/** A Secret Santa's wishes: `Opção 1: Caneca`, `2ª opção - Livro`. */
const OPTION = /^(?:(?:op[çc][ãa]o|sugest[ãa]o|option) ?(\d)|(\d)[ªaº°]? op[çc][ãa]o) ?[:.)–—-] ?/i;
const BARE = /^#?(\d{1,4})(?:\s+|$)/;

export type Numbering = {
  value: number;
  /** `2 - Toalhas`, `(2) Toalhas` and `2 Toalhas` may be counts; `2. Toalhas` is not. */
  style: 'plain' | 'loose' | 'bare';
  rest: string;
};

export function readNumbering(text: string): Numbering | undefined {
  const keycaps = KEYCAPS.exec(text)?.[0];
  if (keycaps) {
    const value = Number(keycaps.replace(/🔟/gu, '10').replace(/\D/g, ''));
    return { value, style: 'plain', rest: text.slice(keycaps.length) };
  }
  const option = OPTION.exec(text);
  if (option) {
    const value = Number(option[1] ?? option[2]);
    return { value, style: 'plain', rest: text.slice(option[0].length) };
  }
  const punctuated = PUNCTUATED.exec(text);
  const [marker, digits] = punctuated ?? BARE.exec(text) ?? [];
  if (!marker) return undefined;
  const style = !punctuated ? 'bare' : /^\(|^\d+\s*[:–—-]/.test(marker) ? 'loose' : 'plain';
  return { value: Number(digits), style, rest: text.slice(marker.length) };
}

/** Takes a bullet, a box or leading emoji off. */
export function readBullet(text: string): { marker?: 'bullet' | 'emoji'; rest: string } {
  const afterBullet = text.replace(BULLET, '').replace(LETTER, '');
  const rest = afterBullet.replace(LEADING_PICTURES, '').replace(BULLET, '');
  return { marker: afterBullet !== text ? 'bullet' : rest !== text ? 'emoji' : undefined, rest };
}

/** Takes a tick off. Words after a tick that follows the item ("Ana ✅ pago") are a remark. */
export function readTick(text: string): { ticked: boolean; rest: string; remark?: string } {
  const tick = TICK.exec(text);
  if (!tick) return { ticked: false, rest: text };
  const before = text.slice(0, tick.index);
  const after = text.slice(tick.index).split(TICK).join('').trim();
  if (!/\p{L}/u.test(before)) return { ticked: true, rest: `${before}${after}` };
  const remark = withoutTrailing(readBullet(after).rest) || undefined;
  return { ticked: true, rest: trimEnd(before, /[\s(:–—-]/), remark };
}

export const withoutTrailing = (text: string) => trimEnd(text, TRAILING);

const WRAPPED = /^([*_~`]{1,3})([^*_~`\s].*?)[*_~`]{1,3}(:?)$/;
/** Emphasis on some words. Marks inside a word or an address are left alone. */
const INLINE = /(^|[\s(])(\*{1,2}|_{1,2})([^*_\s][^*_]{0,200})\2(?=$|[\s.,:;!?)])/g;

/** Takes a chat's `*bold*`, `_italics_` and `~strike~` off, and tells how the whole was wrapped. */
export function readEmphasis(text: string): { wrapper?: string; rest: string } {
  const [, wrapper, inner = '', colon = ''] = WRAPPED.exec(text) ?? [];
  const isWhole = wrapper !== undefined && !/[*~]/.test(inner);
  const rest = (isWhole ? inner.trim() + colon : text).replace(INLINE, '$1$3');
  return { wrapper: isWhole ? wrapper : undefined, rest };
}
