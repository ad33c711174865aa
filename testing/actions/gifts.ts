import { randomUUID } from 'node:crypto';
import { parseGiftText } from '@/domain/giftText';
import { photos } from '@/services/photos';
import { editGift, saveGift } from '@/store/commands/gifts';
import { addPastedGifts } from '@/store/commands/paste';

export function giftActions({ any, roll, records, name, idOrNew, removeOne }) {
  const giftFields = async () => ({
    name: name(),
    priority: 'high',
    groupGoal: roll(4) ? 1 + roll(90_000) : undefined,
    quantity: roll(3) ? undefined : 2 + roll(5),
    photoPath: roll(8) ? undefined : await photos.addBase64(btoa(name().slice(-2))),
  });

  const pastedRows = () => {
    const lines = Array.from(
      { length: 1 + roll(12) },
      () => `- ${1 + roll(5)}x Fralda ${name()} - R$ ${roll(900)}`,
    );
    return parseGiftText(lines.join('\n'), 'pt-BR').value.gifts.map((gift) => ({
      id: randomUUID(),
      gift,
    }));
  };

  return [
    [3, () => addPastedGifts(any('lists').id, pastedRows())],
    [3, async () => editGift(any('gifts'), await giftFields())],
    [
      40,
      async () =>
        saveGift(Object.keys(records().lists)[0] ?? randomUUID(), randomUUID(), await giftFields()),
    ],
    [10, async () => saveGift(any('lists').id, idOrNew('gifts'), await giftFields())],
    [2, () => removeOne('gifts')],
  ];
}
