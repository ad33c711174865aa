/** Items by key. An item may have several keys, or none. */
export function groupBy<T, Key>(items: readonly T[], keysOf: (item: T) => Iterable<Key>) {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
