export type Failure<Reason extends string = string> = { ok: false; reason: Reason };
export type Result<T, Reason extends string = string> = { ok: true; value: T } | Failure<Reason>;

export const ok = <T>(value: T) => ({ ok: true as const, value });
export const fail = <Reason extends string>(reason: Reason): Failure<Reason> => ({
  ok: false,
  reason,
});
