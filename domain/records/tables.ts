import { COLLECTIONS, type Change, type Collection, type Records } from '../../types/records';

/** A record of any kind, for the rules that treat all collections alike. */
export type Row = { id: string } & Record<string, unknown>;
export type Rows = Record<string, Row>;
export type RowChange = Partial<Record<Collection, Record<string, Row | null>>>;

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
export const changedFields = (before: Row, after: Row) =>
  Object.keys({ ...before, ...after }).filter((key) => before[key] !== after[key]);

const groupings = new WeakMap<object, Map<PropertyKey, Map<unknown, unknown[]>>>();
const NONE: readonly never[] = [];

/** The rows whose `field` is `value`. Tables are immutable, so each is grouped only once. */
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
