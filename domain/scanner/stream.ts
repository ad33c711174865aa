import { AGREEING_READS, type Verdict } from './agreement';
import { identify, isSelfCorrecting, type Code, type Read } from './identify';

/** Reads count for this long. */
const WINDOW_MS = 2000;
/** A slow phone cannot fill that window, so its last few reads count for longer. */
const SLOW = { reads: 6, windowMs: 8000 };
/** Neighbouring frames share their blur, so agreeing reads must be spread over this long. */
const SPREAD_MS = 120;
/** A product wins only with this many reads for each read of any other. */
const LEAD = 5;
/** A reported product has left when it goes unseen for this long. Until then nothing replaces it. */
const LEAVING_MS = 1000;
/** A reported code is reported again only after it has been out of sight for this long. */
const OUT_OF_SIGHT_MS = 1500;
/** On a slow phone, both of those stretch to this many of its pauses between reads. */
const MISSED_READS = 2.5;

type Sighting = { code: Code; time: number; isDoubtful: boolean };
type Tally = { code: Code; reads: number; trusted: number; first: number; last: number };

function talliesOf(sightings: Sighting[]): Tally[] {
  const tallies = new Map<string, Tally>();
  for (const { code, time, isDoubtful } of sightings) {
    const { reads = 0, trusted = 0, first = time } = tallies.get(code.text) ?? {};
    const counts = { reads: reads + 1, trusted: trusted + (isDoubtful ? 0 : 1) };
    tallies.set(code.text, { code, ...counts, first, last: time });
  }
  return [...tallies.values()];
}

const spanOf = ({ first, last }: Tally) => last - first;
const isSteady = (tally: Tally) => tally.reads >= AGREEING_READS && spanOf(tally) >= SPREAD_MS;
const overlap = (a: Tally, b: Tally) => a.first <= b.last && b.first <= a.last;

const offer = (tallies: Tally[]): Verdict | undefined =>
  tallies.length > 0
    ? { choices: tallies.map(({ code }) => code).sort((a, b) => (a.text < b.text ? -1 : 1)) }
    : undefined;

/** A real neighbour is read about as often as the answer, and for long. A misread is neither. */
const isNeighbour = (other: Tally, answer: Tally) =>
  overlap(other, answer) && spanOf(other) >= LEAVING_MS && 3 * other.trusted >= 2 * answer.reads;

function judge(seen: Tally, rivals: Tally[]): Verdict | undefined {
  if (!isSteady(seen)) return undefined;
  const alongside = rivals.filter((rival) => isSteady(rival) && overlap(rival, seen));
  if (alongside.length > 0) return offer([seen, ...alongside]);
  if (rivals.some(({ reads }) => seen.reads < LEAD * reads)) return undefined;
  if (seen.trusted >= AGREEING_READS) return { code: seen.code };
  return seen.reads >= 2 * AGREEING_READS ? offer([seen]) : undefined;
}

/**
 * Turns a camera's many reads into one verdict for each code shown to it. A choice is repeated for
 * as long as it holds.
 */
export function createReadStream() {
  let recent: Sighting[] = [];
  /** When each reported code was last seen. */
  const reported = new Map<string, number>();
  /** The pause between the reads of the last product reported. */
  let pace = 0;

  const stretched = (ms: number) => Math.max(ms, MISSED_READS * pace);
  const products = () => talliesOf(recent).filter(({ code }) => code.kind === 'product');

  function forgetOld(now: number) {
    const answer = products().find(({ code }) => reported.has(code.text));
    // A product that has left takes its misreads with it.
    const leftAt = answer && now - answer.last > stretched(LEAVING_MS) ? answer.last : -Infinity;
    recent = recent.filter(({ time }, index) => {
      const window = index < recent.length - SLOW.reads ? WINDOW_MS : SLOW.windowMs;
      return time > leftAt && now - time <= window;
    });
    for (const [text, time] of reported) {
      if (now - time > stretched(OUT_OF_SIGHT_MS)) reported.delete(text);
    }
  }

  function judgeProduct(seen: Tally): Verdict | undefined {
    const inView = products();
    const answer = inView.find(({ code }) => reported.has(code.text));
    if (answer) {
      const fresh = inView.filter((other) => !reported.has(other.code.text) && isSteady(other));
      return offer(fresh.filter((other) => isNeighbour(other, answer)));
    }
    const verdict = judge(
      seen,
      inView.filter(({ code }) => code.text !== seen.code.text),
    );
    if (verdict && 'code' in verdict) pace = spanOf(seen) / (seen.reads - 1);
    return verdict;
  }

  function judgeOther(seen: Tally, read: Read): Verdict | undefined {
    const { code } = seen;
    // Boxes carry advertising codes beside the barcode, and the product is what was meant.
    const isAdvert = code.kind !== 'share' && products().some(isSteady);
    if (isAdvert || reported.has(code.text)) return undefined;
    return isSelfCorrecting(read) || isSteady(seen) ? { code } : undefined;
  }

  return {
    see(read: Read, now: number): Verdict | undefined {
      const code = identify(read);
      if (!code) return undefined;
      forgetOld(now);
      recent.push({ code, time: now, isDoubtful: read.check === 'doubtful' });
      const seen = talliesOf(recent).find((tally) => tally.code.text === code.text);
      if (!seen) return undefined;
      const verdict = code.kind === 'product' ? judgeProduct(seen) : judgeOther(seen, read);
      if (reported.has(code.text) || (verdict && 'code' in verdict)) reported.set(code.text, now);
      return verdict;
    },

    /** Treats a code as reported, though it came by other means. */
    hold: (text: string, now: number) => void reported.set(text, now),

    /** Starts afresh after a pause. What was reported stays quiet while it is still in view. */
    resume(now: number) {
      recent = [];
      for (const text of reported.keys()) reported.set(text, now);
    },
  };
}
