import Papa from 'papaparse';
import { stripInvisible } from '../../text';
import { readAmount } from './amounts';
import { looksLikeDate } from './dates';
import { isHeader } from './header';
import { MAX_TEXT } from './movement';

export type Row = readonly string[];

const SEPARATORS = [';', ',', '\t', '|'];
const SAMPLE_CHARACTERS = 20_000;
const MAX_COLUMNS = 100;

/** Spreadsheets keep a number as text by writing `="0012"` or `'0012`. */
const clean = (cell: string) =>
  stripInvisible(cell.trim().slice(0, MAX_TEXT))
    .replace(/[\s\x00-\x1f]+/g, ' ')
    .trim()
    .replace(/^'|^=?"(.*)"$/, '$1');

function split(text: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return {
    rows: data
      .map((row) => row.slice(0, MAX_COLUMNS).map(clean))
      .filter((row) => row.some(Boolean)),
    hasOpenQuote: errors.some(({ code }) => code === 'MissingQuotes'),
  };
}

const isOfStatement = (row: Row) =>
  isHeader(row) || (row.some(looksLikeDate) && row.some((cell) => readAmount(cell) !== undefined));

const countIn = (table?: { rows: Row[] }) => table?.rows.filter(isOfStatement).length ?? 0;

/** Title rows and decimal commas mislead papaparse's own guess, so the rows that result decide. */
function separatorOf(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const counts = SEPARATORS.map((mark) => countIn(split(sample, mark)));
  const best = Math.max(...counts);
  return best > 0 ? SEPARATORS[counts.indexOf(best)] : undefined;
}

/** A Brazilian spreadsheet puts each line of a comma file into one cell, and saves it so. */
const MAY_BE_WRAPPED = /;$|^"[^"\n]*,/m;
const unwrapped = (text: string) =>
  Papa.parse<string[]>(text, { delimiter: ';', newline: '\n' })
    .data.map((cells) => cells.filter(Boolean).join(';'))
    .join('\n');

/** The filled rows of a table, or undefined if no separator gives rows like a statement's. */
export function cellsOf(file: string) {
  const text = file.replace(/\r\n?/g, '\n').replace(/([,;]) +"/g, '$1"');
  const separator = separatorOf(text);
  const plain = separator ? split(text, separator) : undefined;
  if ((separator ?? ',') !== ',' || !MAY_BE_WRAPPED.test(text)) return plain;
  const inner = split(unwrapped(text), ',');
  return countIn(inner) > countIn(plain) ? inner : plain;
}
