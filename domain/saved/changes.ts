import type { SharedGift, SharedList } from '../../types/sharedList';
import { editedFields } from '../share/giftColumns';

export const CHANGE_KINDS = [
  'added',
  'removed',
  'taken',
  'freed',
  'counted',
  'repriced',
  'edited',
  'progressed',
] as const;
type Kind = (typeof CHANGE_KINDS)[number];

/** Gift names by what happened to them, and whether the list's own details changed. */
export type ListChanges = { gifts: Partial<Record<Kind, string[]>>; details: boolean };

const differ = <T>(a: T, b: T, fields: (keyof T)[]) =>
  fields.some((field) => a[field] !== b[field]);

/** What an update changed in a saved copy. To learn what the copy had left out is not a change. */
export function changesBetween(before: SharedList, after: SharedList): ListChanges {
  const { notes, links } = before.omitted;
  const wasUnknown = (old: SharedGift, field: keyof SharedGift) =>
    old[field] === undefined && ((field === 'notes' && notes) || (field === 'link' && links));

  function kindsOf(old: SharedGift | undefined, gift: SharedGift): (Kind | false)[] {
    if (!old) return ['added'];
    const edited = editedFields(old, gift).filter((field) => !wasUnknown(old, field));
    return [
      old.taken !== gift.taken && (gift.taken ? 'taken' : 'freed'),
      old.taken === gift.taken && old.given !== gift.given && 'counted',
      edited.includes('price') && 'repriced',
      edited.some((field) => field !== 'price') && 'edited',
      (old.group?.paid ?? 0) !== (gift.group?.paid ?? 0) && 'progressed',
    ];
  }

  const gifts: ListChanges['gifts'] = {};
  const note = (kind: Kind, { name }: SharedGift) => (gifts[kind] ??= []).push(name);
  const unseen = new Map(before.gifts.map((gift) => [gift.number, gift]));
  for (const gift of after.gifts) {
    for (const kind of kindsOf(unseen.get(gift.number), gift)) if (kind) note(kind, gift);
    unseen.delete(gift.number);
  }
  for (const gift of unseen.values()) note('removed', gift);

  const knewDescription = !notes || before.description !== undefined;
  const details =
    differ(before, after, ['name', 'occasion', 'eventDate', 'ownerName']) ||
    (knewDescription && before.description !== after.description) ||
    JSON.stringify(before.pix) !== JSON.stringify(after.pix);
  return { gifts, details };
}
