import type { Change, Collection, FieldSets, Records } from '../../types/records';
import { PRIVATE_GIFT_FIELDS } from '../../types/sharedList';
import type { WishList } from '../../types/wishList';
import { byId, changedBeyond, rowsOf, writesOf, type Row } from './tables';

const EPOCH = Date.UTC(2027, 0, 1);

/** Versions follow the clock, so a list restored from an old backup still outranks sent links. */
export const raised = (list: WishList, now: Date): WishList => ({
  ...list,
  version: Math.max(list.version + 1, Math.floor((now.getTime() - EPOCH) / 1000)),
  updatedAt: now.toISOString(),
});

/** For what every link carries from outside its list: the owner's name, and Premium. */
export const raiseVersions = (lists: readonly WishList[], now: Date): Change => ({
  lists: byId(lists.map((list) => raised(list, now))),
});

/** The fields that no link shows. */
const PRIVATE_FIELDS: FieldSets = {
  lists: ['archived', 'wrapUpAnswered', 'sharedVersion', 'lastGiftNumber', 'version', 'updatedAt'],
  gifts: PRIVATE_GIFT_FIELDS,
  claims: ['giver', 'received', 'thanked'],
  contributions: ['date', 'thanked', 'creditKey'],
};

function listIdOf(records: Records, collection: Collection, row: Row) {
  if (collection === 'lists') return row.id;
  return row.listId ? String(row.listId) : records.gifts[String(row.giftId)]?.listId;
}

/** Adds a new version of each list whose shared content the change touches. */
export function withVersions(records: Records, change: Change, now: Date): Change {
  const touched = new Set<string | undefined>();
  for (const { collection, id, row } of writesOf(change)) {
    if (!PRIVATE_FIELDS[collection]) continue;
    const old = rowsOf(records, collection)[id];
    if (old && row && changedBeyond(PRIVATE_FIELDS, collection, old, row).length === 0) continue;
    for (const side of [old, row]) if (side) touched.add(listIdOf(records, collection, side));
  }
  const lists = Object.values(records.lists).flatMap((stored) => {
    const written = change.lists?.[stored.id];
    if (written === null || !touched.has(stored.id)) return [];
    return { ...(written ?? stored), version: stored.version };
  });
  if (lists.length === 0) return change;
  return { ...change, lists: { ...change.lists, ...raiseVersions(lists, now).lists } };
}
