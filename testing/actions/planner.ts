import { randomUUID } from 'node:crypto';
import { saveDate } from '@/store/commands/dates';
import { savePerson, savePlannedGift } from '@/store/commands/planner';

export const plannerActions = ({ any, roll, name, idOrNew, removeOne }) => [
  [3, () => savePerson(idOrNew('people'), { name: name(), budget: roll(9000) })],
  [
    2,
    () =>
      savePlannedGift(randomUUID(), {
        personId: any('people').id,
        name: name(),
        price: 1,
        bought: true,
      }),
  ],
  [
    2,
    () =>
      saveDate(randomUUID(), {
        title: name(),
        date: '2028-02-29',
        yearly: true,
        noticeDays: roll(61),
        personId: any('people').id,
        listId: any('lists').id,
      }),
  ],
  [5, () => removeOne(['people', 'plannedGifts', 'specialDates'][roll(3)])],
];
