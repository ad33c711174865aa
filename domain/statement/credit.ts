/** Money that came in. `text` is the row's description, with the payer's name if the bank gives one. */
export type Credit = {
  date: string;
  amount: number;
  text: string;
  /** A later row of the statement seems to send it back. */
  isReturned?: boolean;
};

export const MAX_STATEMENT_BYTES = 3_000_000;

export type StatementRefusal =
  | 'empty'
  | 'tooLarge'
  | 'pdf'
  | 'spreadsheet'
  | 'picture'
  | 'cardBill'
  | 'noCredits'
  | 'notAStatement'
  | 'unclearDates'
  | 'cutShort'
  | 'badRow';

/** `row` is the start of the row that could not be read. */
export type StatementFailure = { ok: false; reason: StatementRefusal; row?: string };
