import type { Collection, FieldOf, Records } from '../../types/records';
import { rowsOf, type Row } from './tables';

type Reference<Field = string> = {
  field: Field;
  target: Collection;
  /** An owned record goes with its target. Any other just loses the reference. */
  owned: boolean;
};

const REFERENCES: { [C in Collection]?: Reference<FieldOf<C>>[] } = {
  gifts: [{ field: 'listId', target: 'lists', owned: true }],
  claims: [{ field: 'giftId', target: 'gifts', owned: true }],
  contributions: [
    { field: 'giftId', target: 'gifts', owned: true },
    { field: 'listId', target: 'lists', owned: true },
  ],
  replies: [{ field: 'listId', target: 'lists', owned: true }],
  participants: [{ field: 'santaId', target: 'santas', owned: true }],
  exclusions: [
    { field: 'santaId', target: 'santas', owned: true },
    { field: 'giverId', target: 'participants', owned: true },
    { field: 'receiverId', target: 'participants', owned: true },
  ],
  plannedGifts: [{ field: 'personId', target: 'people', owned: true }],
  specialDates: [
    { field: 'personId', target: 'people', owned: false },
    { field: 'listId', target: 'lists', owned: false },
  ],
};

export const referencesOf = (collection: Collection): Reference[] => REFERENCES[collection] ?? [];

export const dangles = (records: Records, collection: Collection, row: Row) =>
  referencesOf(collection).some(
    ({ field, target }) => row[field] !== undefined && !rowsOf(records, target)[String(row[field])],
  );
