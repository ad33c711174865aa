import type { Gift } from '../../types/gift';
import type { Change, Records } from '../../types/records';
import type { WishList } from '../../types/wishList';
import { toCalendarDate } from '../calendar';
import { byId, where } from '../records/tables';
import { fold } from '../text';
import { dateOfCopy } from './nextYear';
import { isStillWanted, restOf, tiesOf } from './wanted';

/**
 * Gifts on their way from one list to another. `duplicate` copies them all; `carry` copies what
 * was not given, and archives the list with its givers and money.
 */
export type Transfer = { fromId: string } & (
  { kind: 'copy' | 'move'; giftIds: ReadonlySet<string> } | { kind: 'duplicate' | 'carry' }
);

/** A stored list, or with `newName` one to make in the likeness of the first. */
export type Destination = { id: string; newName?: string };

type Stamp = { newId(): string; now: Date };

/** The gifts that set out, as they will be on the other list. */
export function travellersOf(records: Records, transfer: Transfer): Gift[] {
  const gifts = [...where(records.gifts, 'listId', transfer.fromId)].sort(
    (a, b) => a.number - b.number,
  );
  if ('giftIds' in transfer) return gifts.filter(({ id }) => transfer.giftIds.has(id));
  if (transfer.kind === 'duplicate') return gifts;
  return gifts.filter((gift) => isStillWanted(records, gift)).map((gift) => restOf(records, gift));
}

const likenessOf = ({ name, link, notes }: Gift) => [fold(name), link, notes].join('\n');

/** Those that arrive. No copy is made of a gift that the other list already has. */
export function arrivalsOf(records: Records, transfer: Transfer, toId: string): Gift[] {
  const travellers = travellersOf(records, transfer);
  if (transfer.kind === 'move') return travellers;
  const present = new Set(where(records.gifts, 'listId', toId).map(likenessOf));
  return travellers.filter((gift) => !present.has(likenessOf(gift)));
}

function listLike(list: WishList, id: string, name: string, { newId, now }: Stamp): WishList {
  const { occasion, description, pixKey, pixName, pixCity } = list;
  return {
    id,
    name,
    occasion,
    eventDate: dateOfCopy(list, toCalendarDate(now)),
    description,
    pixKey,
    pixName,
    pixCity,
    archived: false,
    shareId: newId(),
    version: 1,
    lastGiftNumber: 0,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** A guest's reply speaks of one list, so a later one must not undo what has left it. */
const cutFromReplies = <T extends { id: string; reply?: object }>(rows: readonly T[]) =>
  byId(rows.filter(({ reply }) => reply).map((row) => ({ ...row, reply: undefined })));

/** The whole transfer as one change; undefined if either list is gone. */
export function planTransfer(
  records: Records,
  transfer: Transfer,
  { id: listId, newName }: Destination,
  stamp: Stamp,
): Change | undefined {
  const from = records.lists[transfer.fromId];
  if (!from || listId === from.id) return undefined;
  const to = records.lists[listId] ?? (newName && listLike(from, listId, newName, stamp));
  if (!to) return undefined;

  const gifts = arrivalsOf(records, transfer, listId).map((gift, index) => ({
    ...gift,
    listId,
    number: to.lastGiftNumber + index + 1,
  }));
  const lists = { [listId]: { ...to, lastGiftNumber: to.lastGiftNumber + gifts.length } };
  if (transfer.kind === 'move') {
    // A moved gift keeps its id, so its givers and its money follow it.
    const { claims, contributions } = tiesOf(
      records,
      gifts.map(({ id }) => id),
    );
    return {
      lists,
      gifts: byId(gifts),
      claims: cutFromReplies(claims),
      contributions: cutFromReplies(contributions),
    };
  }
  if (transfer.kind === 'carry') lists[from.id] = { ...from, archived: true, wrapUpAnswered: true };
  const createdAt = stamp.now.toISOString();
  return { lists, gifts: byId(gifts.map((gift) => ({ ...gift, id: stamp.newId(), createdAt }))) };
}
