import { stripInvisible } from '../text';

/** What removing accents does not turn into ASCII. */
const SPELLINGS: Record<string, string> = {
  '&': ' e ',
  '’': "'",
  '‘': "'",
  '´': "'",
  '`': "'",
  '–': '-',
  '—': '-',
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  đ: 'd',
  Đ: 'D',
  ł: 'l',
  Ł: 'L',
  ı: 'i',
};

const PLAIN_WORDS = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

const spellOut = (character: string) =>
  SPELLINGS[character] ??
  stripInvisible(character)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9 .,'/-]/g, ' ');

/** Spellings by character code, filled as they are met: normalising is the slow part of a code. */
const latinSpellings = new Array<string | undefined>(256);

function toAscii(text: string): string {
  if (PLAIN_WORDS.test(text)) return text;
  let ascii = '';
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    ascii +=
      code < 256
        ? (latinSpellings[code] ??= spellOut(text.charAt(index)))
        : spellOut(text.charAt(index));
  }
  return ascii.replace(/ {2,}/g, ' ').trim();
}

function toBankText(text: string, maxLength: number): string {
  const cut = toAscii(text).slice(0, maxLength).trimEnd();
  return /[A-Za-z0-9]/.test(cut) ? cut : '';
}

/** The holder's name as a Pix code carries it: ASCII, at most 25. Empty if nothing is left. */
export const toBankName = (text: string) => toBankText(text, 25);

/** The city as a Pix code carries it: ASCII, at most 15. Empty if nothing is left. */
export const toBankCity = (text: string) => toBankText(text, 15);
