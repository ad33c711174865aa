import { fold } from '../text';
import { firstNamesFor, PARTICLES, soundOf, TITLES } from './nameWords';

const wordsIn = (text: string) => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Names with one key are one person. Case, accents, punctuation and emoji do not count. */
export const personKey = (name: string) => wordsIn(name).join(' ') || name;

/** `firsts` holds all that the `written` first name may stand for, and `first` the likeliest. */
export type NameParts = { written: string; first: string; firsts: string[]; rest: string[] };

/** A name without its titles and its notes in brackets. */
export function partsOf(name: string): NameParts {
  const words = wordsIn(name.replace(/\([^()]*\)/g, ' '));
  const proper = words.filter((word) => !TITLES.has(word) && !PARTICLES.has(word));
  const [first = name, ...rest] = proper.length > 0 ? proper : words;
  const firsts = firstNamesFor(first);
  return { written: soundOf(first), first: firsts[0] ?? first, firsts, rest: rest.map(soundOf) };
}

/** Maria is no short form of Mariana, nor Gabriel of Gabriela. */
const isOwnName = (short: string, long: string) =>
  /^.{3,}i[ao]$/.test(short) || (long === `${short}a` && /[^aeiou]$/.test(short));

const shortens = (short: string, long: string) =>
  short.length >= 2 && long.startsWith(short) && !isOwnName(short, long);

const isWithin = (few: string[], many: string[]) =>
  few.every((word) => many.some((other) => other === word || other[0] === word));

export const arePartsAlike = (a: NameParts, b: NameParts) =>
  (shortens(a.written, b.written) ||
    shortens(b.written, a.written) ||
    a.firsts.some((first) => b.firsts.includes(first))) &&
  (isWithin(a.rest, b.rest) || isWithin(b.rest, a.rest));

/** `alike` (Edu and Eduardo, Tia Lúcia and Lúcia Souza) is a reason to ask, never to assume. */
export function compareNames(a: string, b: string): 'same' | 'alike' | 'different' {
  if (personKey(a) === personKey(b)) return 'same';
  return arePartsAlike(partsOf(a), partsOf(b)) ? 'alike' : 'different';
}

/** A name as one would greet the person: without notes in brackets, or a namesake's number. */
export const greetingName = (name: string) => name.replace(/\s?\([^()]*\)/g, '').trim() || name;
