import { MAX_LENGTH, MAX_QUANTITY, PRIORITIES } from '../../types/fields';
import type { SharedGift } from '../../types/sharedList';
import { readReceipts, writeReceipts } from './receipt';
import {
  ensure,
  readArray,
  readCentavos,
  readChoice,
  readInteger,
  readOptionalText,
  readText,
} from './wire';

const MAX_GIFTS = 10_000;

/** Part of the format, so it must not follow changes to how the app compares names. */
const slugOf = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, ' ')
    .trim()
    .replace(/ /g, '-')
    .toLowerCase();

/** Shops put the product's name in the address. A space, which no link has, stands for it. */
function writeLink({ link, name }: SharedGift): string {
  if (!link) return '';
  const rest = link.replace(/^https:\/\/(?!https?:)/, '');
  const slug = slugOf(name);
  return slug ? rest.replace(slug, ' ') : rest;
}

function readLink(value: unknown, name: string): string | undefined {
  const written = readOptionalText(value, MAX_LENGTH.link);
  if (!written) return undefined;
  const rest = written.replace(' ', () => slugOf(name));
  ensure(/^\S+$/.test(rest));
  return readText(/^https?:\/\/./.test(rest) ? rest : `https://${rest}`, MAX_LENGTH.link);
}

function writeGroup({ group, price }: SharedGift) {
  return group ? [group.goal === price ? 0 : group.goal, group.paid, group.pending] : 0;
}

function readGroup(value: unknown, price: number | undefined): SharedGift['group'] {
  if (value === 0) return undefined;
  const [goal, paid, pending] = readArray(value);
  return {
    goal: readCentavos(goal === 0 ? price : goal, 1),
    paid: readInteger(paid),
    pending: readInteger(pending),
  };
}

type Column<Value> = {
  write(gift: SharedGift, previous: SharedGift | undefined): unknown;
  /** `gift` has the columns before this one. `value` is undefined in a link from before the column. */
  read(value: unknown, gift: SharedGift, previous: SharedGift | undefined): Value;
  /** What an update's notice compares, to tell a friend that the gift was edited. */
  wish?(gift: SharedGift): unknown;
};

const text = (
  field: 'store' | 'category' | 'notes' | 'barcode',
  maxLength: number,
): Column<string | undefined> => ({
  write: (gift) => gift[field] ?? '',
  read: (value) => readOptionalText(value, maxLength),
  wish: (gift) => gift[field],
});

/** Every shared field of a gift. The order is part of the format, so a new one goes last. */
const COLUMNS: { [Field in keyof Required<SharedGift>]: Column<SharedGift[Field]> } = {
  name: {
    write: ({ name }) => name,
    read: (value) => readText(value, MAX_LENGTH.name),
    wish: ({ name }) => name,
  },
  link: {
    write: writeLink,
    read: (value, { name }) => readLink(value, name),
    wish: ({ link }) => link,
  },
  store: text('store', MAX_LENGTH.label),
  category: text('category', MAX_LENGTH.label),
  notes: text('notes', MAX_LENGTH.notes),
  barcode: text('barcode', MAX_LENGTH.label),
  price: {
    write: ({ price }) => price ?? '',
    read: (value) => (value === '' ? undefined : readCentavos(value, 0)),
    wish: ({ price }) => price,
  },
  group: {
    write: writeGroup,
    read: (value, { price }) => readGroup(value, price),
    wish: ({ group }) => group?.goal,
  },
  priority: {
    write: ({ priority }) => PRIORITIES.indexOf(priority),
    read: (value) => readChoice(value, PRIORITIES),
    wish: ({ priority }) => priority,
  },
  taken: {
    write: ({ taken }) => Number(taken),
    read: (value) => readInteger(value, 0, 1) === 1,
  },
  number: {
    write: ({ number }, previous) => number - (previous?.number ?? 0),
    // No two gifts share a number.
    read: (step, _, previous) =>
      readInteger((previous?.number ?? 0) + readInteger(step, previous ? 1 : 0)),
  },
  quantity: {
    write: ({ quantity = 1 }) => quantity - 1,
    read: (more = 0) => (more === 0 ? undefined : readInteger(more, 1, MAX_QUANTITY - 1) + 1),
    wish: ({ quantity = 1 }) => quantity,
  },
  given: {
    write: ({ given = 0 }) => given,
    read: (value = 0, { quantity = 1 }) => readInteger(value, 0, quantity - 1) || undefined,
  },
  shareAmount: {
    write: ({ shareAmount = 0 }) => shareAmount,
    read: (value = 0) => readCentavos(value, 0) || undefined,
    wish: ({ shareAmount }) => shareAmount,
  },
  receipts: {
    write: ({ receipts }) => writeReceipts(receipts),
    read: (value) => readReceipts(value),
  },
};

const SHARED_GIFT_FIELDS = Object.keys(COLUMNS) as (keyof SharedGift)[];

/** Links have not always had these columns, so readers take a missing value for 0 or blank. */
const OPTIONAL_COLUMNS = SHARED_GIFT_FIELDS.slice(SHARED_GIFT_FIELDS.indexOf('quantity'));

/** One array for each field, since like values side by side deflate best. Sorted by number. */
export const writeGifts = (gifts: readonly SharedGift[]): unknown[][] =>
  SHARED_GIFT_FIELDS.map((field) => {
    const column = gifts.map((gift, row) => COLUMNS[field].write(gift, gifts[row - 1]));
    if (OPTIONAL_COLUMNS.includes(field)) while (column.length > 0 && !column.at(-1)) column.pop();
    return column;
  });

export function readGifts(value: unknown): SharedGift[] {
  const columns = readArray(value).map(readArray);
  const count = columns[0]?.length;
  ensure(count !== undefined && count <= MAX_GIFTS);
  const gifts: SharedGift[] = [];
  for (let row = 0; row < count; row++) {
    const gift: Record<string, unknown> = {};
    SHARED_GIFT_FIELDS.forEach((field, index) => {
      gift[field] = COLUMNS[field].read(columns[index]?.[row], gift as SharedGift, gifts[row - 1]);
    });
    gifts.push(gift as SharedGift);
  }
  return gifts;
}

/** The fields in which the owner changed what they wish for. */
export const editedFields = (before: SharedGift, after: SharedGift) =>
  SHARED_GIFT_FIELDS.filter(
    (field) => COLUMNS[field].wish?.(before) !== COLUMNS[field].wish?.(after),
  );
