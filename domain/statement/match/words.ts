import { fold } from '../../text';

/** `D'Ávila` is one word, and `Ana-Clara` two. */
export const wordsOf = (text: string): string[] =>
  fold(text)
    .replace(/['’`´]/g, '')
    .replace(/\bjr\b/g, 'junior')
    .match(/[a-z]+/g) ?? [];
