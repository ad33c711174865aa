import { AGREEING_READS, wins, type Tally } from './agreement';
import { identify, isSelfCorrecting, type Code, type Read } from './identify';

/**
 * The codes in a picture: a share code, else the products that enough copies agree on, else what
 * else it holds. `decode` reads one altered copy; the search ends as soon as the answer is clear.
 */
export async function readCopies<Copy>(
  copies: Iterable<Copy>,
  decode: (copy: Copy) => Promise<Read[]>,
): Promise<Code[]> {
  const tallies = new Map<string, Tally>();
  const products = () => [...tallies.values()].filter(({ code }) => code.kind === 'product');

  for (const copy of copies) {
    const counted = new Set<string>();
    for (const read of await decode(copy)) {
      const code = identify(read);
      if (!code || counted.has(code.text)) continue;
      if (code.kind === 'share') return [code];
      counted.add(code.text);
      const reads =
        (tallies.get(code.text)?.reads ?? 0) + (isSelfCorrecting(read) ? AGREEING_READS : 1);
      tallies.set(code.text, { code, reads });
    }
    const found = products();
    const winner = found.find((tally) => wins(tally, found));
    if (winner) return [winner.code];
  }

  const agreed = [...tallies.values()]
    .filter(({ reads }) => reads >= AGREEING_READS)
    .map(({ code }) => code);
  const agreedProducts = agreed.filter(({ kind }) => kind === 'product');
  return agreedProducts.length > 0 ? agreedProducts : agreed.slice(0, 1);
}
