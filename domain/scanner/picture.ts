import { AGREEING_READS, type Verdict } from './agreement';
import { identify, isSelfCorrecting, type Code, type Read } from './identify';

/** Once products disagree, more copies can only add to the choice. */
const COPIES_FOR_A_CHOICE = 3;
const WEIGHTS = { confirmed: 2, unchecked: 1, doubtful: 0 };

type Tally = { code: Code; weight: number; isWorthAsking: boolean };

/**
 * What a picture holds: a share code, else the one product that its copies agree on, else the
 * products to ask about, else any other code. `decode` reads one altered copy; the search ends as
 * soon as the answer is clear.
 */
export async function readCopies<Copy>(
  copies: Iterable<Copy>,
  decode: (copy: Copy) => Promise<Read[]>,
): Promise<Verdict | undefined> {
  const tallies = new Map<string, Tally>();
  const ranked = () => [...tallies.values()].sort((a, b) => b.weight - a.weight);
  const products = () =>
    ranked().filter(({ code, isWorthAsking }) => code.kind === 'product' && isWorthAsking);
  let disagreeing = 0;

  for (const copy of copies) {
    const counted = new Set<string>();
    for (const read of await decode(copy)) {
      const code = identify(read);
      if (!code || counted.has(code.text)) continue;
      if (code.kind === 'share') return { code };
      counted.add(code.text);
      const earlier = tallies.get(code.text);
      const added = isSelfCorrecting(read) ? AGREEING_READS : WEIGHTS[read.check ?? 'unchecked'];
      tallies.set(code.text, {
        code,
        weight: (earlier?.weight ?? 0) + added,
        // A single unchecked read may be a stripe on the box.
        isWorthAsking: !!earlier || added !== WEIGHTS.unchecked,
      });
    }
    const [best, rival] = products();
    if (best && !rival && best.weight >= AGREEING_READS) return { code: best.code };
    if (rival && counted.size > 0 && ++disagreeing >= COPIES_FOR_A_CHOICE) break;
  }

  const choices = products().map(({ code }) => code);
  if (choices.length > 0) return { choices };
  const other = ranked().find(({ weight }) => weight >= AGREEING_READS);
  return other && { code: other.code };
}
