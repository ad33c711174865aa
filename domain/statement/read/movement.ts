import type { Credit, StatementFailure } from '../credit';

/** A row of a statement. A debit's amount is negative. */
export type Movement = Pick<Credit, 'date' | 'amount' | 'text'>;

export type Reading = { ok: true; value: Movement[] } | StatementFailure;

/** Longer than any bank's description. It bounds the work that one row can ask for. */
export const MAX_TEXT = 400;

export const describe = (parts: readonly string[]) =>
  [...new Set(parts.filter(Boolean))].join(' - ').slice(0, MAX_TEXT).normalize('NFC');

export const badRow = (parts: readonly string[]): StatementFailure => ({
  ok: false,
  reason: 'badRow',
  row: parts.filter(Boolean).join(' ').slice(0, 80),
});
