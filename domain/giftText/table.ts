import Papa from 'papaparse';
import { MAX_LENGTH, MAX_QUANTITY, type Language, type Priority } from '../../types/fields';
import { parseMoney } from '../money';
import { readLines } from '../pasted';
import { isShopName } from '../shops';
import { parseStoreLink } from '../storeLink';
import { fold, stripInvisible, tidy } from '../text';
import { readItem } from './item';
import type { Draft, Entry } from './types';
import { isAnnouncement, isPlace, isTitle } from './words';

/** In the order in which a heading is tried: "Link do produto" is a link, and "Valor total" nothing. */
const HEADINGS = {
  ignored: /\btotal\b|^(?:#|n[o°º.]*|id|cod\w*|status|comprado|quem\b.*|convidado)$/,
  link: /^(?:links?|url|site)\b/,
  price: /^(?:preco|valor|custo|price|cost|r\$)/,
  quantity: /^(?:qtd?e?|quant\w*|qty|qnt\w*|unidades)\b/,
  store: /^(?:lojas?|store|shop|onde)\b/,
  category: /^(?:categoria|comodo|ambiente|secao|setor|tipo|category|room)\b/,
  priority: /^(?:prioridade|priority)$/,
  notes: /^(?:obs\w*|notas?|notes?|detalhes|cor|tamanho|marca|modelo)\b/,
  name: /^(?:nome d[oe] )?(?:presentes?|ite[mn]s?|produtos?|gifts?|products?)(?: name)?$/,
  description: /^(?:nome|descricao|o que|name|description)\b/,
};
type Column = keyof typeof HEADINGS;
type Cells = readonly string[];

const COLUMNS = Object.keys(HEADINGS) as Column[];
const PRIORITIES: Record<string, Priority> = {
  alta: 'high',
  high: 'high',
  baixa: 'low',
  low: 'low',
};
const COUNT = /^(\d{1,4})(?:[.,]00?)? ?(?:x|un\w*\.?|pacotes?|pares)?$/i;
const MAX_CELL_LENGTH = 600;
const ROWS_ABOVE_HEADER = 10;
const MAX_COLUMNS = 50;

function headerOf(cells: Cells): (Column | undefined)[] | undefined {
  if (cells.some((cell) => cell.length > MAX_LENGTH.label || /\d/.test(cell))) return undefined;
  const columns = cells
    .map(stripInvisible)
    .map(fold)
    .map((cell) => COLUMNS.find((column) => HEADINGS[column].test(cell)));
  const isNamed = columns.includes('name') || columns.includes('description');
  return isNamed && columns.filter(Boolean).length > 1 ? columns : undefined;
}

/** Without a header, what most of a column's cells look like tells what it is. */
function columnsByShape(rows: readonly Cells[]): (Column | undefined)[] {
  const columns: (Column | undefined)[] = [];
  for (let at = 0; at < Math.max(...rows.map(({ length }) => length)); at++) {
    const cells = rows.flatMap((row) => row[at] || []);
    const mostly = (test: (cell: string, index: number) => boolean) =>
      cells.filter(test).length * 2 > cells.length;
    const isIndex =
      at === 0 &&
      cells.length > 2 &&
      cells.every((cell, index) => Number(cell) === Number(cells[0]) + index);
    const shapes: [Column, boolean][] = [
      ['ignored', isIndex || mostly((cell) => /^(?:true|false|verdadeiro|falso)$/i.test(cell))],
      ['link', mostly((cell) => /^(?:https?:|www\.)/i.test(cell))],
      ['quantity', mostly((cell) => /^\d{1,2}(?: ?[a-z.]+)?$/i.test(cell) && COUNT.test(cell))],
      ['price', mostly((cell) => /^(?:R\$ ?)?[\d.,]+$/.test(cell))],
      ['store', mostly(isShopName)],
      ['category', mostly(isPlace)],
      ['name', mostly((cell) => /\p{L}{2}/u.test(cell))],
    ];
    columns.push(shapes.find(([column, fits]) => fits && !columns.includes(column))?.[0]);
  }
  return columns;
}

function draftOf(
  cells: Cells,
  columns: readonly (Column | undefined)[],
  language: Language,
): Draft {
  const all = (column: Column) =>
    cells.filter((cell, at) => columns[at] === column && !/^[-–—]?$/.test(cell));
  const cell = (column: Column) => all(column)[0];
  // Under "Item" there may be just the row's number.
  const words = [...all('name'), ...all('description')];
  const named =
    columns.includes('name') && !/^\d{1,3}$/.test(words[0] ?? '') ? cell('name') : words.at(-1);
  const link = parseStoreLink(cell('link') ?? '');
  const price = parseMoney(cell('price') ?? '', language);
  const count = Number(COUNT.exec(cell('quantity') ?? '')?.[1]);
  const isCount = count >= 1 && count <= MAX_QUANTITY;
  const isLiteral = isCount || !named || named.length > MAX_CELL_LENGTH;
  const item = isLiteral ? { name: named } : readItem(named, { language });
  return {
    ...item,
    quantity: isCount ? count : item.quantity,
    price: (price.ok ? price.value : undefined) ?? item.price,
    link: link.ok ? link.value : undefined,
    store: cell('store') ?? (link.ok ? undefined : cell('link')),
    category: cell('category'),
    priority: Object.entries(PRIORITIES).find(
      ([word]) => word === fold(cell('priority') ?? ''),
    )?.[1],
    notes: all('notes').join(' · ') || item.notes,
    unread: price.ok ? (isCount ? undefined : cell('quantity')) : cell('price'),
  };
}

const rowsOf = (text: string, delimiter: string, preview = 0): Cells[] =>
  Papa.parse<string[]>(text, {
    delimiter,
    preview,
    newline: '\n',
    skipEmptyLines: 'greedy',
  }).data.map((row) => row.slice(0, MAX_COLUMNS).map(tidy));

/** Whether most lines have cells. A word processor also puts a tab after each bullet. */
function isTabbed(text: string) {
  const lines = readLines(text);
  const tabbed = lines.filter(
    ({ text: words, raw }) => words.includes('\t') || (/^\d+\t/.test(raw) && /\t.*\t/.test(raw)),
  );
  return tabbed.length * 2 > lines.length;
}

/** Reads cells copied from a spreadsheet, or a CSV or Markdown table with a header. */
export function readTable(pasted: string, language: Language): Entry[] | undefined {
  const text = pasted.replace(/\r\n?/g, '\n');
  const headed = ['\t', ';', '|', ','].find((mark) =>
    rowsOf(text, mark, ROWS_ABOVE_HEADER).some(headerOf),
  );
  if (!headed && !(text.includes('\t') && isTabbed(text))) return undefined;
  const rows = rowsOf(text, headed ?? '\t').filter(
    (cells) => !cells.every((cell) => /^[-: ]*$/.test(cell)),
  );
  const start = headed ? rows.findIndex(headerOf) : -1;
  const columns =
    headerOf(rows[start] ?? []) ??
    columnsByShape(rows.filter((cells) => cells.filter(Boolean).length > 1));

  let category: string | undefined;
  return rows.map((cells, index) => {
    const filled = cells.filter(Boolean);
    const [first = ''] = filled;
    const draft = draftOf(cells, columns, language);
    const isHeading = filled.length === 1 && (isPlace(first) || first.endsWith(':'));
    if (isHeading) category = first.replace(/:$/, '');
    const isGift =
      index > start &&
      !isHeading &&
      (draft.name ?? draft.link) !== undefined &&
      !isAnnouncement(first.slice(0, 40)) &&
      !headerOf(cells) &&
      !(filled.length === 1 && isTitle(first));
    return isGift
      ? { draft: { ...draft, category: draft.category ?? category } }
      : { draft: { name: draft.name ?? first }, skipped: filled.join(' · ') };
  });
}
