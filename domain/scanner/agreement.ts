import type { Code } from './identify';

/** Blurred bars can be misread into digits that pass the check, and twice in the same way. */
export const AGREEING_READS = 3;
/** A code wins only with this many reads for each read of any other product. */
const LEAD = 3;

export type Tally = { code: Code; reads: number };

/** Whether `tally` has enough reads, and far more than each of the other products. */
export const wins = (tally: Tally, products: Tally[]) =>
  tally.reads >= AGREEING_READS &&
  products.every((other) => other === tally || tally.reads >= LEAD * other.reads);
