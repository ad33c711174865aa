import { fail, ok } from '../../../types/result';
import { fold } from '../../text';
import type { StatementFailure } from '../credit';
import { isBalance, isTransfer, soundsOutgoing } from '../wording';
import { decimalMarkIn, readAmount } from './amounts';
import type { Row } from './cells';
import { columnOf, type Columns } from './columns';
import { readDates } from './dates';
import { badRow, describe, type Movement } from './movement';

export type Table = { rows: Row[]; header?: Row };

/** `identity` is how another table's copy of it is known. */
export type TableRow = Movement & { identity: string };

const DEBIT_MARK = /^(d|db|deb|debitos?|debit|saidas?|despesas?|out)$/;
const NOT_DONE =
  /^((cancel|recus|rejeit|neg|agend|expir|estorn)ad[oa]|devolvid[oa]|pendente|falh(a|ou)|em analise|pending|failed|cancell?ed|declined)$/;
const MAX_MARK = 12;
/** Past so many rows under a payment, text is the statement's footer. */
const MAX_FOLLOWING_ROWS = 3;

const marksOf = (row: Row) => row.filter((cell) => cell.length <= MAX_MARK).map(fold);

/** A lone `-` is a sign only in a column that has a `+`. Elsewhere it stands for an empty cell. */
function debitTestFor(rows: readonly Row[]) {
  const signColumn = rows.find((row) => row.includes('+'))?.indexOf('+') ?? -1;
  return (row: Row) =>
    row[signColumn] === '-' || marksOf(row).some((mark) => DEBIT_MARK.test(mark));
}

/** `66,67` without quotes in a comma file: the centavos spill into a cell of their own. */
const spills = (row: Row, { header }: Table, amount: number) =>
  /^\d\d$/.test(row[amount + 1] ?? '') &&
  !decimalMarkIn([row[amount] ?? '']) &&
  row.length > (header?.length ?? Infinity);

export function readTable(
  table: Table,
  columns: Columns,
  periodEnd?: string,
): { ok: true; value: TableRow[] } | StatementFailure {
  const { rows } = table;
  const dates = readDates(columnOf(rows, columns.date), periodEnd);
  if (!dates) return fail('unclearDates');
  const decimalMark = decimalMarkIn(columnOf(rows, columns.amount));
  const amountAt = (row: Row, index = -1) => readAmount(row[index] ?? '', decimalMark);
  const isMarkedDebit = debitTestFor(rows);

  const movements: TableRow[] = [];
  let above: TableRow | undefined;
  let aboveIndex = 0;
  let lastDate: string | undefined;
  for (const [index, row] of rows.entries()) {
    const [dateCell, amountCell = ''] = [row[columns.date], row[columns.amount]];
    const text = describe(columns.text.map((column) => row[column] ?? ''));
    // Some banks date only a day's first row.
    const date = dateCell ? dates[index] : lastDate;
    lastDate = date ?? lastDate;
    const amount = amountAt(row, columns.amount) || -Math.abs(amountAt(row, columns.debit) ?? 0);
    const isSummary = isBalance(text) || (!dates[index] && (!text || row.some(isBalance)));
    // Others put the payer's name on rows of its own, under the payment.
    const follows = !dateCell && !amount && !isSummary && index - aboveIndex <= MAX_FOLLOWING_ROWS;
    if (above && follows) above.text = describe([above.text, text]);
    else above = undefined;
    if (isSummary || marksOf(row).some((mark) => NOT_DONE.test(mark))) continue;

    const hasAmount = amount !== 0 || amountAt(row, columns.amount) === 0;
    const isUnreadable = date ? !hasAmount && !!(dateCell || amountCell) : amount > 0;
    if ((isUnreadable && isTransfer(text)) || spills(row, table, columns.amount))
      return badRow(row);
    if (!date || !amount) continue;
    above = {
      date,
      amount: isMarkedDebit(row) ? -Math.abs(amount) : amount,
      text,
      identity: [date, amount, text, ...columns.details.map((column) => row[column])].join(),
    };
    aboveIndex = index;
    movements.push(above);
  }

  const showsDirection = columns.debit !== undefined || movements.some(({ amount }) => amount < 0);
  if (showsDirection) return ok(movements);
  return ok(
    movements.map((row) => (soundsOutgoing(row.text) ? { ...row, amount: -row.amount } : row)),
  );
}
