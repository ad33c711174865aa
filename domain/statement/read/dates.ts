import { fold } from '../../text';

type Parts = {
  day: number;
  month: number;
  year?: number;
  /** Set for `02/12`, whose two numbers an American spreadsheet would have swapped. */
  written?: 'padded' | 'bare';
};

const MONTHS = 'jan fev|feb mar abr|apr mai|may jun jul ago|aug set|sep out|oct nov dez|dec'
  .split(' ')
  .map((names) => new RegExp(`^(${names})`));
const monthNamed = (name = '') => MONTHS.findIndex((month) => month.test(name)) + 1;
const fullYear = (year?: string) => (year ? Number(year.padStart(4, '20')) : undefined);

const TIME =
  /(?:t|[ ,-]+(?:as )?)\d\d?[:h]\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|h|brt|utc)? ?(?:[-+][\d:]{2,5})?$/;
const WEEKDAY = /^(?:seg|ter|qua|qui|sex|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-z-]*[., ]+/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$|^(20\d\d)(\d\d)(\d\d)(?:\d{4,6})?$/;
const DAY_FIRST = /^(\d\d?)[-/.](\d\d?)[-/.](\d\d|\d{4})$|^(\d\d?)\/(\d\d?)$/;
const DAY_AND_NAME = /^(\d\d?)(?: de |[-/ ])?([a-z]{3,9})\.?(?:(?: de |[-/ ])?(\d\d|\d{4}))?$/;
const NAME_AND_DAY = /^([a-z]{3,9})\.? (\d\d?),? (\d{4})$/;
const MAX_CELL = 60;

const groupsOf = (pattern: RegExp, text: string) => pattern.exec(text)?.slice(1).filter(Boolean);

function partsOf(cell: string): Parts | undefined {
  if (cell.length > MAX_CELL || !/\d/.test(cell)) return undefined;
  const text = fold(cell).replace(WEEKDAY, '').replace(TIME, '');
  const [year, month, day] = groupsOf(YEAR_FIRST, text)?.map(Number) ?? [];
  if (month && day) return { year, month, day };
  const [first, second = '', last] = groupsOf(DAY_FIRST, text) ?? [];
  if (first) {
    const written = first.length + second.length === 4 ? 'padded' : 'bare';
    return { day: Number(first), month: Number(second), year: fullYear(last), written };
  }
  const [number, name, ending] =
    groupsOf(DAY_AND_NAME, text) ??
    groupsOf(DAY_AND_NAME, text.replace(NAME_AND_DAY, '$2 $1 $3')) ??
    [];
  const named = monthNamed(name);
  return named ? { day: Number(number), month: named, year: fullYear(ending) } : undefined;
}

export const looksLikeDate = (cell: string) => partsOf(cell) !== undefined;

/** `YYYY-MM-DD`, unless there is no such day. Balance rows are dated in the year 0 or 2. */
export function calendarDate(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = year > 1990 && year < 2200 && month <= 12 && date.getUTCMonth() === month - 1;
  return isReal ? date.toISOString().slice(0, 10) : undefined;
}

/** A spreadsheet that lost a column's format writes its days since 30 December 1899. */
const fromSerial = (cell: string) =>
  /^[45]\d{4}([.,]\d+)?$/.test(cell)
    ? new Date(Date.UTC(1899, 11, 30 + parseInt(cell))).toISOString().slice(0, 10)
    : undefined;

const countOf = (numbers: number[]) => new Set(numbers).size;

function orderOf(dates: Parts[]): 'dayFirst' | 'monthFirst' | undefined {
  const [firsts, seconds] = [dates.map(({ day }) => day), dates.map(({ month }) => month)];
  if (firsts.some((first) => first > 12)) return 'dayFirst';
  if (seconds.some((second) => second > 12)) return 'monthFirst';
  // Banks pad their dates. And a statement is of several days in a month, not one day in several.
  const isBare = dates.some(({ written, day, month }) => written === 'bare' && day !== month);
  const [days, months] = [countOf(firsts), countOf(seconds)];
  return (isBare && days <= months) || (days === 1 && months > 2) ? undefined : 'dayFirst';
}

/** The last whole date in a statement's title, which gives the year to dates that have none. */
export const lastDateIn = (title: string) =>
  [...title.matchAll(/\b(\d\d)\/(\d\d)\/(\d{4})\b/g)]
    .flatMap(([, day, month, year]) => calendarDate(Number(year), Number(month), Number(day)) ?? [])
    .sort()
    .at(-1);

/** A column's dates, cell by cell. Undefined if the order of day and month, or the year, is open. */
export function readDates(cells: readonly string[], periodEnd?: string) {
  const all = cells.map(partsOf);
  const order = orderOf(all.filter((parts): parts is Parts => !!parts?.written && parts.day > 0));
  if (!order || (!periodEnd && all.some((parts) => parts && !parts.year && parts.day > 0))) {
    return undefined;
  }
  return all.map((parts, index) => {
    if (!parts) return fromSerial(cells[index] ?? '');
    const isSwapped = parts.written && order === 'monthFirst';
    const [month, day] = isSwapped ? [parts.day, parts.month] : [parts.month, parts.day];
    const [endYear = 0, endMonth = 0] = periodEnd?.split('-').map(Number) ?? [];
    return calendarDate(parts.year ?? (month > endMonth ? endYear - 1 : endYear), month, day);
  });
}
