import { MAX_LENGTH } from '../../types/fields';
import { fail, ok, type Failure, type Result } from '../../types/result';
import { fold, tidy } from '../text';

export const MAX_SPLIT_PEOPLE = 1000;

/** Bullets, numbering and ticks, as lists are kept in chats and notes. */
const MARKER = /^(?:[^\p{L}\p{N}]|\d+\s*(?:[.)ºª°:–-]|\s(?=\p{L})|$))+/u;
const EDGE_PUNCTUATION = /[\s.\u200b-\u200f\u202a-\u202e]+$/;

function namesOnLine(line: string): string[] {
  const parts = line.split(/[,;\t]/).filter((part) => part.trim());
  // "Ana, Bia e Caio" is three people, but "Ana e Leo" on its own line is a couple paying as one.
  if (parts.length > 1) parts.push(...(parts.pop() ?? '').split(/ (?:e|and) /));
  return parts.map((part) => tidy(part).replace(MARKER, '').replace(EDGE_PUNCTUATION, ''));
}

type NameFault = Failure<'repeated' | 'nameTooLong'> & { name: string };

/** Reads a pasted list of people. */
export function parseNames(text: string): Result<string[], 'noNames' | 'tooMany'> | NameFault {
  if (text.length > MAX_SPLIT_PEOPLE * MAX_LENGTH.label) return fail('tooMany');
  const names = text
    .split(/[\r\n]+/)
    .flatMap(namesOnLine)
    .filter(Boolean);
  if (names.length === 0) return fail('noNames');
  if (names.length > MAX_SPLIT_PEOPLE) return fail('tooMany');
  const seen = new Set<string>();
  for (const name of names) {
    if (name.length > MAX_LENGTH.label) return { ...fail('nameTooLong'), name: name.slice(0, 30) };
    if (seen.has(fold(name))) return { ...fail('repeated'), name };
    seen.add(fold(name));
  }
  return ok(names);
}

/** Shares that sum to `total` exactly. The first people take the odd centavos. */
export const splitEvenly = (total: number, people: number): number[] =>
  Array.from(
    { length: people },
    (_, index) => Math.floor(total / people) + Number(index < total % people),
  );
