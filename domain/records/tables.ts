import {
  COLLECTIONS,
  type Change,
  type Collection,
  type FieldSets,
  type Records,
} from '../../types/records';

/** A record of any kind, for the rules that treat all collections alike. */
export type Row = { id: string } & Record<string, unknown>;
export type Rows = Record<string, Row>;
type Writes = Record<string, Row | null>;
export type RowChange = Partial<Record<Collection, Writes>>;

export const perCollection = <T>(make: (collection: Collection) => T) =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, make(name)])) as Record<Collection, T>;

export const NO_RECORDS: Records = perCollection(() => ({}));

export const rowsOf = (records: Records, collection: Collection): Rows => records[collection];

/** Keys records by id, as a `Change` wants them. */
export const byId = <T extends { id: string }>(rows: readonly T[]): Record<string, T> =>
  Object.fromEntries(rows.map((row) => [row.id, row]));

/** Each write in a change, as its collection, id and new row (`null` for a deletion). */
export const writesOf = (change: Change) =>
  COLLECTIONS.flatMap((collection) =>
    Object.entries((change as RowChange)[collection] ?? {}).map(([id, row]) => ({
      collection,
      id,
      row,
    })),
  );

/** The fields whose values differ between two versions of a record. */
const changedFields = (before: Row, after: Row) =>
  Object.keys({ ...before, ...after }).filter((key) => before[key] !== after[key]);

/** As `changedFields`, apart from those in `ignored`. */
export function changedBeyond(ignored: FieldSets, collection: Collection, before: Row, after: Row) {
  const fields: readonly string[] = ignored[collection] ?? [];
  return changedFields(before, after).filter((field) => !fields.includes(field));
}

const groupings = new WeakMap<object, Map<PropertyKey, Map<unknown, unknown[]>>>();
const NONE: readonly never[] = [];

/** The rows whose `field` is `value`, in no set order. Tables are grouped once, being immutable. */
export function where<T, K extends keyof T>(
  table: Record<string, T>,
  field: K,
  value: T[K],
): readonly T[] {
  const byField = groupings.get(table) ?? new Map<PropertyKey, Map<unknown, unknown[]>>();
  groupings.set(table, byField);
  let groups = byField.get(field);
  if (!groups) {
    groups = new Map();
    byField.set(field, groups);
    for (const row of Object.values(table)) {
      const group = groups.get(row[field]);
      if (group) group.push(row);
      else groups.set(row[field], [row]);
    }
  }
  return (groups.get(value) as T[] | undefined) ?? NONE;
}

/** The writes that turn one table into another. Rows are immutable, so identity tells. */
export function writesBetween(old: Rows, now: Rows): Writes {
  const writes: Writes = {};
  for (const id in now) if (now[id] !== old[id]) writes[id] = now[id] ?? null;
  for (const id in old) if (!now[id]) writes[id] = null;
  return writes;
}

/** A copy of `table` with these writes. It inherits the groups, and remakes only those touched. */
export function withWrites(table: Rows, writes: Writes): Rows {
  const next = { ...table };
  for (const [id, row] of Object.entries(writes)) {
    if (row) next[id] = row;
    else delete next[id];
  }
  const olds = Object.keys(writes).flatMap((id) => table[id] ?? []);
  const news = Object.values(writes).filter((row) => row !== null);
  const isOld = new Set<unknown>(olds);
  const byField = new Map<PropertyKey, Map<unknown, unknown[]>>();
  for (const [field, inherited] of groupings.get(table) ?? []) {
    const valueOf = (row: Row) => row[String(field)];
    const groups = new Map(inherited);
    for (const value of new Set([...olds, ...news].map(valueOf))) {
      groups.set(value, inherited.get(value)?.filter((row) => !isOld.has(row)) ?? []);
    }
    for (const row of news) groups.get(valueOf(row))?.push(row);
    byField.set(field, groups);
  }
  groupings.set(next, byField);
  return next;
}
