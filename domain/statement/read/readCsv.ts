import { fail, ok } from '../../../types/result';
import { fold } from '../../text';
import { isTransfer } from '../wording';
import { cellsOf, type Row } from './cells';
import { columnsByHeader, columnsByShape } from './columns';
import { lastDateIn } from './dates';
import { isCardHeader, isHeader } from './header';
import type { Movement, Reading } from './movement';
import { readTable, type Table, type TableRow } from './readTable';

const TITLE_ROWS = 30;
const FUTURE_TITLE = /^(lancamentos|movimentacoes|transacoes) (futur|agendad)|^agendamentos$/;

/** The rows under each header, after those above the first. Payments yet to happen are left out. */
function tablesIn(rows: readonly Row[]): Table[] {
  const tables: Table[] = [{ rows: [] }];
  let isFuture = false;
  for (const row of rows) {
    const [title = '', more] = row.filter(Boolean);
    if (!more && /[a-z]/i.test(title)) isFuture = FUTURE_TITLE.test(fold(title));
    if (isHeader(row)) tables.push({ header: row, rows: [] });
    else if (!isFuture) tables.at(-1)?.rows.push(row);
  }
  return tables;
}

/** Within a table, two identical rows are both real. A later table may only be repeating them. */
function withoutRepeats(tables: TableRow[][]): Movement[] {
  const most = new Map<string, number>();
  return tables.flatMap((rows) => {
    const counts = new Map<string, number>();
    return rows.flatMap(({ identity, ...movement }) => {
      const count = (counts.get(identity) ?? 0) + 1;
      counts.set(identity, count);
      if (count <= (most.get(identity) ?? 0)) return [];
      most.set(identity, count);
      return movement;
    });
  });
}

const looksLikeCardBill = (movements: Movement[]) =>
  !movements.some(
    ({ amount, text }) => amount > 0 && isTransfer(text) && !/pagamento/i.test(text),
  ) &&
  movements.some(({ amount, text }) =>
    amount > 0
      ? /\bparc(ela|\.)? ?\d/i.test(text)
      : /compra . vista|pagamento recebido|^pagamento efetuado$|parcela \d/i.test(text),
  );

export function readCsv(text: string): Reading {
  const cells = cellsOf(text);
  if (!cells) return fail('notAStatement');
  if (cells.hasOpenQuote) return fail('cutShort');
  const [top = { rows: [] }, ...headed] = tablesIn(cells.rows);
  const title = top.rows.slice(0, TITLE_ROWS).flat().join(' ');
  const tables = headed.length > 0 ? headed : [top];
  const ofAccount = tables.filter(({ header }) => !header || !isCardHeader(header));
  if (ofAccount.length === 0 || (headed.length > 0 && /fatura/i.test(title)))
    return fail('cardBill');

  const periodEnd = lastDateIn(title);
  const read: TableRow[][] = [];
  for (const table of ofAccount.filter(({ rows }) => rows.length > 0)) {
    const { header, rows } = table;
    const columns = header ? columnsByHeader(header, rows) : columnsByShape(rows);
    if (!columns && tables.length === 1) return fail('notAStatement');
    // Beside other tables, one without descriptions is a summary.
    if (!columns || (columns.text.length === 0 && tables.length > 1)) continue;
    const reading = readTable(table, columns, periodEnd);
    if (!reading.ok) return reading;
    read.push(reading.value);
  }
  const movements = withoutRepeats(read);
  return looksLikeCardBill(movements) ? fail('cardBill') : ok(movements);
}
