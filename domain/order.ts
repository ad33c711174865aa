import { PRIORITIES, type Priority } from '../types/fields';
import { fold } from './text';

// Intl.Collator crosses into Java for each comparison on Android, so names sort by a cached key.
const nameKeys = new WeakMap<object, string>();

/** A pattern over all of Unicode's letters is slow to compile, and most names never need it. */
const fromFirstLetter = (name: string) =>
  /^[a-z\d]/.test(name) ? name : name.replace(/^[^\p{L}\p{N}]+/u, '');

function nameKey(item: { name: string }) {
  let key = nameKeys.get(item);
  if (key === undefined) {
    key = fromFirstLetter(fold(item.name)).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
    nameKeys.set(item, key);
  }
  return key;
}

export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Portuguese order: Água before Bola, and Livro 2 before Livro 10. */
export const byName = (a: { name: string }, b: { name: string }) =>
  compareText(nameKey(a), nameKey(b));

type Wished = { number: number; name: string; priority: Priority };

/** By priority, then by name. */
export const inWishOrder = <T extends Wished>(gifts: readonly T[]): T[] =>
  PRIORITIES.flatMap((priority) =>
    gifts
      .filter((gift) => gift.priority === priority)
      .map((gift) => ({ gift, key: nameKey(gift) }))
      .sort((a, b) => compareText(a.key, b.key) || a.gift.number - b.gift.number)
      .map(({ gift }) => gift),
  );

type Dated = { id: string; createdAt: string };

export const oldestFirst = (a: Dated, b: Dated) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
