import { AGREEING_READS, wins } from './agreement';
import { identify, isSelfCorrecting, type Code, type Read } from './identify';

/** Reads older than this no longer count. A still picture is reported only twice a second. */
const WINDOW_MS = 2000;
/** Neighbouring frames share their blur, so agreeing reads must be spread over this long. */
const SPREAD_MS = 120;
/** A reported code is reported again only after it has been out of sight for this long. */
const OUT_OF_SIGHT_MS = 1500;

/** One code to act on, or several products that are all steadily in view. */
export type Verdict = { code: Code } | { choices: Code[] };

type Sightings = { code: Code; times: number[] };

const isSteady = ({ times }: Sightings) =>
  times.length >= AGREEING_READS && (times.at(-1) ?? 0) - (times[0] ?? 0) >= SPREAD_MS;

/** Turns a camera's many reads a second into one verdict for each code shown to it. */
export function createReadStream() {
  const recent = new Map<string, Sightings>();
  /** When each reported code was last seen. */
  const reported = new Map<string, number>();
  let offered = '';

  const productsInView = () => [...recent.values()].filter(({ code }) => code.kind === 'product');

  function forgetOld(now: number) {
    for (const [text, seen] of recent) {
      seen.times = seen.times.filter((time) => now - time <= WINDOW_MS);
      if (seen.times.length === 0) recent.delete(text);
    }
    for (const [text, time] of reported) if (now - time > OUT_OF_SIGHT_MS) reported.delete(text);
    if (recent.size === 0) offered = '';
  }

  function report(code: Code, now: number): Verdict | undefined {
    if (reported.has(code.text)) return undefined;
    reported.set(code.text, now);
    if (code.kind === 'product') offered = '';
    return { code };
  }

  function judgeProduct(seen: Sightings, now: number): Verdict | undefined {
    const products = productsInView().map((sightings) => ({
      ...sightings,
      reads: sightings.times.length,
    }));
    const steady = products.filter(isSteady);
    const winner = steady.find((tally) => wins(tally, products));
    if (winner) return winner.code.text === seen.code.text ? report(winner.code, now) : undefined;

    const choices = steady.map(({ code }) => code).sort((a, b) => (a.text < b.text ? -1 : 1));
    const offer = choices.map(({ text }) => text).join();
    if (choices.length < 2 || offer === offered) return undefined;
    offered = offer;
    return { choices };
  }

  return {
    see(read: Read, now: number): Verdict | undefined {
      const code = identify(read);
      if (!code) return undefined;
      forgetOld(now);
      if (reported.has(code.text)) reported.set(code.text, now);

      const seen = recent.get(code.text) ?? { code, times: [] };
      seen.times.push(now);
      recent.set(code.text, seen);

      if (code.kind === 'product') return judgeProduct(seen, now);
      // Boxes carry advertising codes beside the barcode, and the product is what was meant.
      if (code.kind !== 'share' && productsInView().some(isSteady)) return undefined;
      return isSelfCorrecting(read) || isSteady(seen) ? report(code, now) : undefined;
    },

    /** Treats a code as reported, though it came by other means. */
    hold: (text: string, now: number) => void reported.set(text, now),

    /** Starts afresh after a pause. What was reported stays quiet while it is still in view. */
    resume(now: number) {
      recent.clear();
      for (const text of reported.keys()) reported.set(text, now);
    },
  };
}
