import { byName } from '../order';
import { fold } from '../text';

type Categorised = { category?: string | undefined };

/** The categories in use, sorted. "casa" and "Casa" are one, in the spelling met first. */
export function categoriesOf(gifts: readonly Categorised[]): string[] {
  const distinct = new Map<string, { name: string }>();
  for (const name of new Set(gifts.map((gift) => gift.category))) {
    if (name && !distinct.has(fold(name))) distinct.set(fold(name), { name });
  }
  return [...distinct.values()].sort(byName).map(({ name }) => name);
}

export function inCategory<T extends Categorised>(gifts: readonly T[], category: string): T[] {
  const wanted = fold(category);
  return gifts.filter((gift) => gift.category && fold(gift.category) === wanted);
}
