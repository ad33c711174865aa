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

const UNSAFE = /[^A-Za-z0-9 .,'/-]/g;

const toAscii = (character: string) =>
  SPELLINGS[character] ??
  stripInvisible(character)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNSAFE, ' ');

function toBankText(text: string, maxLength: number): string {
  const ascii = text.replace(UNSAFE, toAscii).replace(/ {2,}/g, ' ').trim();
  const cut = ascii.slice(0, maxLength).trimEnd();
  return /[A-Za-z0-9]/.test(cut) ? cut : '';
}

/** The holder's name as a Pix code carries it: ASCII, at most 25. Empty if nothing is left. */
export const toBankName = (text: string) => toBankText(text, 25);

/** The city as a Pix code carries it: ASCII, at most 15. Empty if nothing is left. */
export const toBankCity = (text: string) => toBankText(text, 15);
