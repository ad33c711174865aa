const MAX_TRIES = 5;
const BLOCK_MS = 30_000;

/** Wrong PINs since the last right one or the last block, and the instant when a block ends. */
export type PinThrottle = { failedTries: number; lockedUntil?: string };

/** The state after a right PIN. Spread over a record, it also clears a block. */
export const NO_WRONG_PINS: PinThrottle = { failedTries: 0, lockedUntil: undefined };

const blockedFrom = (now: Date): PinThrottle => ({
  failedTries: 0,
  lockedUntil: new Date(now.getTime() + BLOCK_MS).toISOString(),
});

const millisecondsLeft = ({ lockedUntil }: PinThrottle, now: Date) =>
  lockedUntil ? Math.max(0, Date.parse(lockedUntil) - now.getTime()) : 0;

/** Whole seconds until a PIN may be tried again; 0 when it may be tried now. */
export const secondsBlocked = (throttle: PinThrottle, now: Date) =>
  Math.ceil(Math.min(millisecondsLeft(throttle, now), BLOCK_MS) / 1000);

export const triesLeft = ({ failedTries }: PinThrottle) => Math.max(1, MAX_TRIES - failedTries);

export const afterWrongPin = (throttle: PinThrottle, now: Date): PinThrottle =>
  triesLeft(throttle) > 1
    ? { failedTries: throttle.failedTries + 1, lockedUntil: undefined }
    : blockedFrom(now);

/**
 * A clock set back would stretch a block by as much, so the block starts again from `now`.
 * Returns `throttle` itself when nothing changes; otherwise store the result.
 */
export const withClockCorrected = (throttle: PinThrottle, now: Date): PinThrottle =>
  millisecondsLeft(throttle, now) > BLOCK_MS ? blockedFrom(now) : throttle;
