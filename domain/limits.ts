import type { Change, Collection, FieldOf, FieldSets, Records } from '../types/records';
import { oldestFirst } from './order';
import { referencesOf } from './records/references';
import { changedBeyond, rowsOf, where, writesOf, type Row } from './records/tables';

export const LIMITS = {
  lists: { free: 3, premium: Infinity },
  gifts: { free: 30, premium: 10_000 },
  savedLists: { free: 5, premium: Infinity },
  santas: { free: 1, premium: Infinity },
  participants: { free: 8, premium: 50 },
  people: { free: 3, premium: Infinity },
};
export type Limit = keyof typeof LIMITS;

/** Limits that count within a parent record, by the field that names the parent. */
const PARENT_FIELD: { [L in Limit]?: FieldOf<L> } = { gifts: 'listId', participants: 'santaId' };

/** What may still change on a read-only record: archiving, sharing, and revealing or
 * discarding a match. */
const ALWAYS_WRITABLE: FieldSets = {
  lists: ['archived', 'wrapUpAnswered', 'sharedVersion'],
  savedLists: ['giving'],
  participants: ['sealedMatch', 'viewed', 'failedTries', 'lockedUntil'],
};

const isLimited = (collection: Collection): collection is Limit => collection in LIMITS;
const maximum = (limit: Limit, isPremium: boolean) => LIMITS[limit][isPremium ? 'premium' : 'free'];
const parentOf = (limit: Limit, row: Row) => row[PARENT_FIELD[limit] ?? ''];

function counted(records: Records, limit: Limit, parentId: unknown): readonly Row[] {
  const table = rowsOf(records, limit);
  const field = PARENT_FIELD[limit];
  return field ? where(table, field, parentId) : Object.values(table).filter((r) => !r.archived);
}

/** Whether one more record fits. Gifts and participants need the id of their list or event. */
export const hasRoom = (records: Records, isPremium: boolean, limit: Limit, parentId?: string) =>
  counted(records, limit, parentId).length < maximum(limit, isPremium);

const editableIds = new WeakMap<readonly Row[], Set<string>>();

function isBeyondFreeLimit(records: Records, limit: Limit, row: Row) {
  const peers = counted(records, limit, parentOf(limit, row));
  if (row.archived || peers.length <= LIMITS[limit].free) return false;
  let ids = editableIds.get(peers);
  if (!ids) {
    const oldest = [...(peers as (Row & { createdAt: string })[])].sort(oldestFirst);
    ids = new Set(oldest.slice(0, LIMITS[limit].free).map(({ id }) => id));
    editableIds.set(peers, ids);
  }
  return !ids.has(row.id);
}

function limitOverOwners(records: Records, collection: Collection, row: Row): Limit | undefined {
  for (const { field, target, owned } of referencesOf(collection)) {
    const limit = owned && readOnlyLimit(records, false, target, String(row[field]));
    if (limit) return limit;
  }
}

/** After a lapse, the limit that makes a record read-only. The oldest records stay editable. */
export function readOnlyLimit(
  records: Records,
  isPremium: boolean,
  collection: Collection,
  id: string,
): Limit | undefined {
  const row = rowsOf(records, collection)[id];
  if (isPremium || !row) return undefined;
  const ownersLimit = limitOverOwners(records, collection, row);
  if (ownersLimit) return ownersLimit;
  if (isLimited(collection) && isBeyondFreeLimit(records, collection, row)) return collection;
}

/** The limit that a change passes. A count that was already over may stay as in `before`. */
export function exceededLimit(before: Records, after: Records, change: Change, isPremium: boolean) {
  return writesOf(change).find(({ collection, row }) => {
    if (!row || !isLimited(collection)) return false;
    const count = (records: Records) => counted(records, collection, parentOf(collection, row));
    const { length } = count(after);
    return length > maximum(collection, isPremium) && length > count(before).length;
  })?.collection as Limit | undefined;
}

/** The limit behind a read-only record that a change would edit or add to. */
export function blockingLimit(records: Records, change: Change, isPremium: boolean) {
  if (isPremium) return undefined;
  for (const { collection, id, row } of writesOf(change)) {
    if (!row) continue;
    const old = rowsOf(records, collection)[id];
    if (old && changedBeyond(ALWAYS_WRITABLE, collection, old, row).length === 0) continue;
    // The owners of the new row too, since an edit may move it.
    const limit =
      readOnlyLimit(records, false, collection, id) ?? limitOverOwners(records, collection, row);
    if (limit) return limit;
  }
}

/** Whether any of these records is past a free limit. */
export const hasReadOnly = (records: Records) =>
  (Object.keys(LIMITS) as Limit[]).some((limit) =>
    Object.values(rowsOf(records, limit)).some((row) => isBeyondFreeLimit(records, limit, row)),
  );
