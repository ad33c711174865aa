/** Shares that sum to `total` exactly. The first people take the odd centavos. */
const splitEvenly = (total: number, people: number): number[] =>
  Array.from(
    { length: people },
    (_, index) => Math.floor(total / people) + Number(index < total % people),
  );

/**
 * Each person's part of `total`, as even as what they have paid allows: nobody is refunded, so
 * whoever paid more than a share keeps that part, and the others divide the rest.
 */
export function evenShares<T extends { paid: number }>(total: number, people: readonly T[]) {
  const shares = new Map<T, number>();
  let rest = total;
  for (const person of [...people].sort((a, b) => b.paid - a.paid)) {
    if (person.paid === 0 || person.paid < Math.floor(rest / (people.length - shares.size))) break;
    shares.set(person, person.paid);
    rest -= person.paid;
  }
  const others = people.filter((person) => !shares.has(person));
  const parts = splitEvenly(Math.max(rest, 0), others.length);
  others.forEach((person, at) => shares.set(person, parts[at] ?? 0));
  return { shares, level: parts[0] };
}
