import { fold } from '../../text';

export const setOf = (words: string) => new Set(words.trim().split(/\s+/));

export const PARTICLES = setOf('de da do das dos e di del van von');

/** `D'Ávila` is one word, and `Ana-Clara` two. */
export const wordsOf = (text: string): string[] =>
  fold(text)
    .replace(/['’`´]/g, '')
    .match(/[a-z]+/g) ?? [];

/** The same for spellings that sound alike: Luiz and Luís, Thaís and Taís, Isabella and Izabela. */
export const soundOf = (word: string) =>
  word
    .replace(/ph/g, 'f')
    .replace(/h/g, '')
    .replace(/y/g, 'i')
    .replace(/z/g, 's')
    .replace(/w/g, 'v')
    .replace(/k/g, 'c')
    .replace(/ct/g, 't')
    .replace(/(.)\1/g, '$1');
