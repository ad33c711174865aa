import * as z from '@/types/zod';
import { isAppPin, wasAwayTooLong } from '@/domain/lock/rules';
import {
  afterWrongPin,
  NO_WRONG_PINS,
  secondsBlocked,
  withClockCorrected,
  type PinThrottle,
} from '@/domain/pin';
import * as field from '@/types/fields';
import { hashNewPin, isRightPin } from './pinHash';
import { secrets } from './secrets';

const KEY = 'app-lock';

const savedPinSchema = z.object({
  salt: field.label,
  pinHash: field.label,
  failedTries: field.count,
  lockedUntil: z.optional(field.instant),
});
type SavedPin = z.infer<typeof savedPinSchema>;

type LockState = {
  /** `away` is in the background, where the app is covered but needs no PIN yet. */
  status: 'loading' | 'unreadable' | 'off' | 'locked' | 'away' | 'open';
  throttle: PinThrottle;
};

/** A damaged entry counts as no PIN: nothing could ever match it. */
function parseSavedPin(text: string | null): SavedPin | undefined {
  try {
    return savedPinSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

/** The lock lives outside the Redux store, so that it also guards a store that failed to load. */
export function createAppLock(keychain = secrets) {
  const listeners = new Set<() => void>();
  let state: LockState = { status: 'loading', throttle: NO_WRONG_PINS };
  let saved: SavedPin | undefined;
  let leftAt = new Date();

  function publish(status = state.status) {
    const { failedTries, lockedUntil } = saved ?? NO_WRONG_PINS;
    state = { status, throttle: { failedTries, lockedUntil } };
    listeners.forEach((listener) => listener());
  }

  /** Tries keep counting in memory even if the write fails. */
  async function keepThrottle({ failedTries, lockedUntil }: PinThrottle) {
    if (!saved) return;
    saved = { ...saved, failedTries, lockedUntil };
    await keychain.write(KEY, JSON.stringify(saved)).catch(console.warn);
    publish();
  }

  /** Whether `pin` is right and may be tried now. A wrong one is saved before it is answered. */
  async function check(pin: string): Promise<boolean> {
    const isRight = saved !== undefined && (await isRightPin(pin, saved));
    if (!saved || secondsBlocked(saved, new Date()) > 0) return false;
    await keepThrottle(isRight ? NO_WRONG_PINS : afterWrongPin(saved, new Date()));
    return isRight;
  }

  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    check,

    /** On a first run, a PIN can only be a leftover of an earlier install. */
    async load({ firstRun }: { firstRun: boolean }) {
      try {
        if (firstRun) await keychain.remove(KEY).catch(console.warn);
        saved = firstRun ? undefined : parseSavedPin(await keychain.read(KEY));
        // Going on from the recovery screen loads again, and must not ask twice.
        if (!saved) publish('off');
        else publish(state.status === 'open' ? 'open' : 'locked');
      } catch {
        publish('unreadable');
      }
    },

    async unlock(pin: string) {
      const isRight = await check(pin);
      if (isRight) publish('open');
      return isRight;
    },

    /** Rejects, changing nothing, if the PIN cannot be saved. */
    async setPin(pin: string) {
      if (!isAppPin(pin)) throw new Error('A PIN has 4 to 6 digits.');
      const next = { ...(await hashNewPin(pin)), ...NO_WRONG_PINS };
      await keychain.write(KEY, JSON.stringify(next));
      saved = next;
      publish('open');
    },

    async removePin() {
      await keychain.remove(KEY);
      saved = undefined;
      publish('off');
    },

    async correctClock() {
      const corrected = saved && withClockCorrected(saved, new Date());
      if (corrected && corrected !== saved) await keepThrottle(corrected);
    },

    leave() {
      if (state.status !== 'open') return;
      leftAt = new Date();
      publish('away');
    },

    comeBack() {
      if (state.status === 'away') publish(wasAwayTooLong(leftAt, new Date()) ? 'locked' : 'open');
    },
  };
}

export const appLock = createAppLock();
