import { randomUUID } from 'node:crypto';
import { photos } from '@/services/photos';
import { saveGift } from '@/store/commands/gifts';

export function giftActions({ any, roll, records, name, idOrNew, removeOne }) {
  const giftFields = async () => ({
    name: name(),
    priority: 'high',
    groupGoal: 1 + roll(90_000),
    photoPath: roll(8) ? undefined : await photos.addBase64(btoa(name().slice(-2))),
  });

  return [
    [
      40,
      async () =>
        saveGift(Object.keys(records().lists)[0] ?? randomUUID(), randomUUID(), await giftFields()),
    ],
    [10, async () => saveGift(any('lists').id, idOrNew('gifts'), await giftFields())],
    [2, () => removeOne('gifts')],
  ];
}
