import { readLines, type Line } from '../pasted';
import type { Reading } from './readList';
import { amountOf, readPerson } from './readPerson';
import { splitAt } from './splitLine';
import { COLUMNS, DETAIL, PAID, UNPAID, YES } from './words';

const MAX_TITLE_LINES = 10;

function headerOn({ raw }: Line) {
  const separator = ['\t', ';', '|', ','].find((mark) => raw.includes(mark));
  if (!separator) return undefined;
  const cells = splitAt(raw, separator);
  // "Nomes: Ana, Bia" and "Quem vai, avisa" are no headers.
  if (cells.some((cell) => cell.length > 30 || /:./.test(cell))) return undefined;
  const name = cells.findIndex((cell) => COLUMNS.name.test(cell));
  const amount = cells.findIndex((cell) => COLUMNS.amount.test(cell));
  const paid = cells.findIndex(
    (cell, at) => at !== name && at !== amount && COLUMNS.paid.test(cell) && !DETAIL.test(cell),
  );
  const isSentence = separator === ',' && raw.includes(', ') && amount < 0 && paid < 0;
  return name < 0 || isSentence ? undefined : { separator, name, amount, paid };
}

const saysPaid = (cell: string) =>
  YES.test(cell) || readLines(cell)[0]?.ticked || (PAID.test(cell) && !UNPAID.test(cell));

/** Cells copied from a spreadsheet, by the words of its header. Undefined if there is none. */
export function readTable(lines: readonly Line[]): Reading | undefined {
  const headers = lines.slice(0, MAX_TITLE_LINES).map(headerOn);
  const start = headers.findIndex(Boolean);
  const header = headers[start];
  if (!header) return undefined;

  const reading: Reading = { people: [], skipped: lines.slice(0, start + 1) };
  for (const line of lines.slice(start + 1)) {
    const cells = splitAt(line.raw, header.separator);
    if (!cells.some(Boolean)) continue;
    const [person] = readLines(cells[header.name] ?? '').map(readPerson);
    if (!person || DETAIL.test(person.name) || COLUMNS.name.test(person.name)) {
      reading.skipped.push(line);
      continue;
    }
    const amount = amountOf(cells[header.amount] ?? '');
    const paid = saysPaid(cells[header.paid] ?? '');
    reading.people.push({ ...person, ...(paid && { paid }), ...(amount && { amount }) });
  }
  return reading;
}
