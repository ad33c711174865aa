import { randomUUID } from 'node:crypto';
import {
  deleteGifts,
  deleteList,
  saveList,
  setArchived,
  setCategory,
  transferGifts,
} from '@/store/commands/lists';
import { PIX } from '../records';

export function listActions({ any, roll, name, idOrNew }) {
  const someGifts = () => [any('gifts'), any('gifts'), any('gifts')];
  const idsOf = (gifts) => gifts.map(({ id }) => id);
  const transfer = (kind) => () => {
    const gifts = someGifts();
    const picked = ['copy', 'move'].includes(kind) && { giftIds: new Set(idsOf(gifts)) };
    const to = roll(4) ? { id: any('lists').id } : { id: randomUUID(), newName: name() };
    return transferGifts({ kind, fromId: gifts[0].listId, ...picked }, to);
  };
  return [
    [2, () => saveList(idOrNew('lists'), { name: name(), occasion: 'other', ...PIX })],
    [3, () => setArchived(any('lists').id, !roll(2))],
    // The app asks before deleting a list, and offers no undo.
    [1, () => (dispatch) => ({ ok: dispatch(deleteList(any('lists').id)).ok })],
    [2, transfer('move')],
    [1, transfer('copy')],
    [1, () => transfer(roll(2) ? 'duplicate' : 'carry')()],
    [1, () => setCategory(idsOf(someGifts()), roll(3) ? name() : undefined)],
    [1, () => deleteGifts(idsOf(someGifts()))],
  ];
}
