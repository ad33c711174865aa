export const PIN_LENGTH = { min: 4, max: 6 };

const MAX_AWAY_MS = 60_000;

export const isAppPin = (pin: string) =>
  /^\d+$/.test(pin) && pin.length >= PIN_LENGTH.min && pin.length <= PIN_LENGTH.max;

/** A clock that went back proves nothing about the time away, so that locks too. */
export function wasAwayTooLong(leftAt: Date, now: Date): boolean {
  const away = now.getTime() - leftAt.getTime();
  return away >= MAX_AWAY_MS || away < 0;
}
