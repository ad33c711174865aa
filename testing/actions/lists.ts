import { randomUUID } from 'node:crypto';
import { deleteList, saveList, setArchived } from '@/store/commands/lists';
import { PIX } from '../records';

export const listActions = ({ any, roll, name, idOrNew }) => [
  [2, () => saveList(idOrNew('lists'), { name: name(), occasion: 'other', ...PIX })],
  [3, () => setArchived(any('lists').id, !roll(2))],
  // The app asks before deleting a list, and offers no undo.
  [1, () => (dispatch) => ({ ok: dispatch(deleteList(any('lists').id)).ok })],
];
