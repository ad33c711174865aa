import type { Code } from './identify';

/** Blurred bars can be misread into digits that pass the check, and twice in the same way. */
export const AGREEING_READS = 3;

/** One code to act on, or products for the user to compare with the box. */
export type Verdict = { code: Code } | { choices: Code[] };
