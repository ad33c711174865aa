import { fold } from '../text';

const TITLES = new Set(
  'tia tio titia titio vo vovo avo dona seu sr sra dr dra prima primo madrinha padrinho dinda dindo prof profa da de do das dos e'.split(
    ' ',
  ),
);

/** Common short forms. Any other is known only if it is the start of the name. */
const NICKNAMES = new Map(
  Object.entries({
    bia: 'beatriz',
    beto: 'roberto',
    cadu: 'carlos',
    chico: 'francisco',
    cida: 'aparecida',
    duda: 'eduarda',
    dudu: 'eduardo',
    edu: 'eduardo',
    guto: 'augusto',
    malu: 'maria',
    nanda: 'fernanda',
    nando: 'fernando',
    tiao: 'sebastiao',
    toninho: 'antonio',
    ze: 'jose',
    zeca: 'jose',
  }),
);

const wordsIn = (text: string) => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Names with one key are one person. Case, accents, punctuation and emoji do not count. */
export const personKey = (name: string) => wordsIn(name).join(' ') || name;

/** Luiza and Luisa, Thiago and Tiago, Isabella and Isabela. */
const asSpoken = (word: string) =>
  word
    .replace(/ph/g, 'f')
    .replace(/h/g, '')
    .replace(/z/g, 's')
    .replace(/y/g, 'i')
    .replace(/k/g, 'c')
    .replace(/w/g, 'v')
    .replace(/(\D)\1/g, '$1');

export type NameParts = { first: string; rest: string[] };

/** A name without its titles and its notes in brackets. */
export function partsOf(name: string): NameParts {
  const words = wordsIn(name.replace(/\([^()]*\)/g, ' '));
  const proper = words.filter((word) => !TITLES.has(word));
  const [first = name, ...rest] = proper.length > 0 ? proper : words;
  return { first: asSpoken(NICKNAMES.get(first) ?? first), rest: rest.map(asSpoken) };
}

const shortens = (short: string, long: string) =>
  short === long || (short.length >= 2 && long.startsWith(short));

const isWithin = (few: string[], many: string[]) =>
  few.every((word) => many.some((other) => other === word || other[0] === word));

export const arePartsAlike = (a: NameParts, b: NameParts) =>
  (shortens(a.first, b.first) || shortens(b.first, a.first)) &&
  (isWithin(a.rest, b.rest) || isWithin(b.rest, a.rest));

/** `alike` (Edu and Eduardo, Tia Lúcia and Lúcia Souza) is a reason to ask, never to assume. */
export function compareNames(a: string, b: string): 'same' | 'alike' | 'different' {
  if (personKey(a) === personKey(b)) return 'same';
  return arePartsAlike(partsOf(a), partsOf(b)) ? 'alike' : 'different';
}

/** A name as one would greet the person: without a note in brackets, or a namesake's number. */
export const greetingName = (name: string) => name.replace(/\s?\([^()]*\)$/, '') || name;
