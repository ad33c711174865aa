import type { SharedGift, SharedList } from '../../types/sharedList';
import { editedFields } from '../share/giftColumns';

export const CHANGE_KINDS = ['added', 'removed', 'taken', 'freed', 'edited', 'progressed'] as const;
type Kind = (typeof CHANGE_KINDS)[number];

/** Gift names by what happened to them, and whether the list's own details changed. */
export type ListChanges = Record<Kind, string[]> & { details: boolean };

const differ = <T>(a: T, b: T, fields: (keyof T)[]) =>
  fields.some((field) => a[field] !== b[field]);

/** What an update changed. What a lighter link left out is not a change. */
export function changesBetween(before: SharedList, after: SharedList): ListChanges {
  const bothHave = (part: 'notes' | 'links') => !before.omitted[part] && !after.omitted[part];
  const isCarried = (field: keyof SharedGift) =>
    field === 'notes' ? bothHave('notes') : field !== 'link' || bothHave('links');

  function kindOf(old: SharedGift | undefined, gift: SharedGift): Kind | undefined {
    if (!old) return 'added';
    if (old.taken !== gift.taken) return gift.taken ? 'taken' : 'freed';
    if (editedFields(old, gift).some(isCarried)) return 'edited';
    if (old.group?.paid !== gift.group?.paid) return 'progressed';
  }

  const details =
    differ(before, after, ['name', 'occasion', 'eventDate', 'ownerName']) ||
    (bothHave('notes') && before.description !== after.description) ||
    JSON.stringify(before.pix) !== JSON.stringify(after.pix);
  const changes: ListChanges = {
    added: [],
    removed: [],
    taken: [],
    freed: [],
    edited: [],
    progressed: [],
    details,
  };
  const unseen = new Map(before.gifts.map((gift) => [gift.number, gift]));
  for (const gift of after.gifts) {
    const kind = kindOf(unseen.get(gift.number), gift);
    if (kind) changes[kind].push(gift.name);
    unseen.delete(gift.number);
  }
  if (after.omitted.gifts === 0) changes.removed = [...unseen.values()].map(({ name }) => name);
  return changes;
}
