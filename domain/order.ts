import { PRIORITIES, type Priority } from '../types/fields';
import { fold } from './text';

// Intl.Collator crosses into Java for each comparison on Android, so names sort by a cached key.
const nameKeys = new WeakMap<object, string>();

function nameKey(item: { name: string }) {
  let key = nameKeys.get(item);
  if (key === undefined) {
    key = fold(item.name)
      .replace(/^[^\p{L}\p{N}]+/u, '')
      .replace(/\d+/g, (digits) => digits.padStart(12, '0'));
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

const FEW = 8;

/**
 * `inWishOrder(gifts)`, from the order of the gifts before an edit. It is quick when few changed
 * and the rest kept their sequence, as after a write.
 */
export function reordered<T extends Wished>(
  gifts: readonly T[],
  before: { gifts: readonly T[]; order: readonly T[] },
): T[] {
  let kept = 0;
  const removed: T[] = [];
  for (const gift of before.gifts) {
    if (gift === gifts[kept]) kept++;
    else removed.push(gift);
  }
  const added = gifts.slice(kept);
  if (removed.length + added.length > FEW) return inWishOrder(gifts);
  const order = [...before.order];
  for (const gift of removed) order.splice(order.indexOf(gift), 1);
  for (const gift of added) {
    let [low, high] = [0, order.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (inWishOrder([...order.slice(middle, middle + 1), gift])[0] === gift) high = middle;
      else low = middle + 1;
    }
    order.splice(low, 0, gift);
  }
  return order;
}

type Dated = { id: string; createdAt: string };

export const oldestFirst = (a: Dated, b: Dated) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
