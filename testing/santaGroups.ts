import type { Pair } from '../types/santa';

/** A repeatable stand-in for the secure generator (mulberry32). */
export const seededWords = (seed: number) => (words: Uint32Array) => {
  for (let index = 0; index < words.length; index++) {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), seed | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    words[index] = mixed ^ (mixed >>> 14);
  }
};

/** People `p0`, `p1`, ... where `excludes` tells, by number, who must not give to whom. */
export function groupOf(size: number, excludes: (giver: number, receiver: number) => boolean) {
  const ids = Array.from({ length: size }, (_, index) => `p${index}`);
  const exclusions: Pair[] = ids.flatMap((giverId, giver) =>
    ids
      .filter((_, receiver) => giver !== receiver && excludes(giver, receiver))
      .map((receiverId) => ({ giverId, receiverId })),
  );
  return { ids, exclusions };
}

/** Families of these sizes, where nobody gives within their own. */
export function families(...sizes: number[]) {
  const familyOf = sizes.flatMap((size, family) => Array<number>(size).fill(family));
  return groupOf(familyOf.length, (giver, receiver) => familyOf[giver] === familyOf[receiver]);
}
