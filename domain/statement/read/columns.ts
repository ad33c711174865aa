import { decimalMarkIn, readAmount } from './amounts';
import type { Row } from './cells';
import { looksLikeDate } from './dates';
import { isGross, roleOf, type Role } from './header';

export type Columns = {
  date: number;
  /** Signed, or with a `debit` column only what came in. */
  amount: number;
  debit?: number;
  /** Document numbers, times and the like, which tell two equal payments apart. */
  details: number[];
  /** The description's parts, those that name the payer first. */
  text: number[];
};

export const columnOf = (rows: readonly Row[], index: number) =>
  rows.map((row) => row[index] ?? '');

/** Enough rows to tell what a column holds. */
const SAMPLE_ROWS = 200;

const isAmount = (cell: string) => readAmount(cell) !== undefined;
const hasWords = (cell: string) =>
  /[a-z]{2}/i.test(cell) && !isAmount(cell) && !looksLikeDate(cell);

export function columnsByHeader(header: Row, rows: readonly Row[]): Columns | undefined {
  const roles = header.map(roleOf);
  const all = (role: Role) => [...roles.keys()].filter((index) => roles[index] === role);
  const holding = (test: (cell: string) => boolean) => (index: number) =>
    rows.some((row) => test(row[index] ?? ''));

  // Of two dates the first is the payment's; of two amounts the gross is what the payer sent.
  const date = all('date').find(holding(looksLikeDate)) ?? all('date')[0];
  const amounts = all('amount').filter(holding(isAmount));
  const signed = amounts.find((index) => isGross(header[index] ?? '')) ?? amounts[0];
  const credit = all('credit').find((index) => signed === undefined || holding(isAmount)(index));
  const amount = credit ?? signed ?? all('amount')[0];
  if (date === undefined || amount === undefined) return undefined;

  // Beside a payer's column, the receiver of a credit is the account's owner.
  const names = all('payer').length > 0 ? all('payer') : all('receiver');
  return {
    date,
    amount,
    debit: credit === undefined ? undefined : all('debit')[0],
    details: all('other'),
    text: [...names, ...all('description'), ...all('message')].filter(holding(hasWords)),
  };
}

/** Whether most steps between one column's rows are the other column's amounts, in either order. */
function isBalanceOf(balances: number[], amounts: number[]) {
  const steps = balances.slice(1).filter((balance, before) => {
    const step = Math.abs(balance - (balances[before] ?? 0));
    return [amounts[before], amounts[before + 1]].some((amount = 0) => Math.abs(amount) === step);
  });
  return steps.length * 2 >= balances.length;
}

/** For a table with no header that we know. Undefined where the shapes leave it open. */
export function columnsByShape(table: readonly Row[]): Columns | undefined {
  const rows = table.slice(0, SAMPLE_ROWS).filter((row) => row.some(looksLikeDate));
  const indexes = [...Array(Math.max(0, ...rows.map((row) => row.length))).keys()];
  const mostly = (test: (cell: string) => boolean) => (index: number) => {
    const filled = columnOf(rows, index).filter(Boolean);
    return filled.filter(test).length * 2 > filled.length;
  };
  const date = indexes.find(mostly(looksLikeDate));
  const text = indexes.filter(mostly(hasWords));
  const numbers = indexes.filter((index) => index !== date).filter(mostly(isAmount));
  const withCentavos = numbers.filter((index) => decimalMarkIn(columnOf(rows, index)));
  const [first, second, third] = withCentavos.length > 0 || numbers[1] ? withCentavos : numbers;
  if (date === undefined || first === undefined || third || text.length === 0) return undefined;
  if (second === undefined) return { date, amount: first, text, details: [] };

  const valuesOf = (index: number) => columnOf(rows, index).map((cell) => readAmount(cell) ?? 0);
  const [left, right] = [valuesOf(first), valuesOf(second)];
  // Credits and debits in two columns: with no header, nothing says which is which.
  if (rows.length > 1 && left.every((value, row) => !value || !right[row])) return undefined;
  const amount = isBalanceOf(left, right) && !isBalanceOf(right, left) ? second : first;
  return { date, amount, text, details: [] };
}
