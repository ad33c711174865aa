import type { PixAccount } from '../../types/wishList';
import { fold } from '../text';
import { toBankCity, toBankName } from './bankText';
import { kindOfPixKey } from './key';

// Banks ignore the name in a code, and show the one that is registered to its key.

const COMPANY = /\b(?:ltda|cia|me|mei|epp|eireli|s\.?a)\.?$/;
/** "Ana & Léo" or "Ana e Léo". In "Ana Costa e Silva" the "e" joins two surnames. */
const TWO_PEOPLE = /\S ?[&+] ?\S|^\S+ (?:e|and) \S/;

/** Whether a name is a couple's, which no bank has as the owner of a key. */
export function namesTwoPeople({ key, name }: Pick<PixAccount, 'key' | 'name'>) {
  const words = fold(name);
  return kindOfPixKey(key) !== 'cnpj' && !COMPANY.test(words) && TWO_PEOPLE.test(words);
}

/** What code generators put in the two fields that a code cannot go without. */
const PLACEHOLDER =
  /^(?:.{0,2}|(.)\1+|pix|nome|name|cidade|city|brasil|recebedor|naoinformad[oa]|null|none)$/;

function better(typed: string, inCode: string, asInCode: (text: string) => string) {
  const letters = (text: string) => fold(text).replace(/[^a-z]/g, '');
  // The code has the same text without its accents, and perhaps cut short.
  const isSame = letters(asInCode(typed)) === letters(inCode);
  return isSame || PLACEHOLDER.test(letters(inCode)) ? typed : inCode;
}

/** The details to keep when a code is pasted over what was typed. */
export const withPastedCode = (typed: Omit<PixAccount, 'key'>, code: PixAccount): PixAccount => ({
  key: code.key,
  name: better(typed.name, code.name, toBankName),
  city: better(typed.city, code.city, toBankCity),
});
