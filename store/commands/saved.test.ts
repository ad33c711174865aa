import { randomUUID } from 'node:crypto';
import { toSharedList } from '@/domain/share';
import { aGift, aList, aSavedList, PIX, times } from '@/testing/records';
import { storeWith } from '@/testing/store';
import { importList } from './saved';

const list = aList({ ...PIX, version: 5 });
const names = ['Bola', 'Dado', 'Pipa', 'Ioiô', 'Peão'];
const gifts = names.map((name) => aGift(list, { name, notes: 'azul', groupGoal: 100 }));
const saved = JSON.parse(JSON.stringify(toSharedList({ list, gifts, contributions: [] })));
const newer = { ...saved, version: 6 };
const lighter = {
  ...saved,
  omitted: { notes: true, links: false, gifts: 2 },
  gifts: saved.gifts.slice(0, 3).map((gift) => ({ ...gift, notes: undefined })),
};

async function importOver(stored, incoming, options?) {
  const others = times(4, () => aSavedList({ ...saved, shareId: randomUUID() }));
  const record = aSavedList(stored);
  const store = await storeWith({ savedLists: [...others, record] });
  const result = store.dispatch(importList(incoming, options));
  const { savedLists } = store.getState().records;
  expect(Object.keys(savedLists)).toHaveLength(5);
  return {
    outcome: result.news?.kind ?? result.reason,
    kept: savedLists[record.id].payload,
    changes: result.news?.changes,
  };
}

test.each([
  ['newer', saved, newer, newer],
  ['older', newer, saved, newer],
  ['same', saved, saved, saved],
  ['same', saved, lighter, saved],
  ['fuller', lighter, saved, saved],
  ['limit', saved, { ...saved, shareId: randomUUID() }, saved],
])('with five lists saved, the outcome is %s', async (outcome, stored, incoming, kept) => {
  expect(await importOver(stored, incoming)).toMatchObject({ outcome, kept });
});

test.each([
  ['changed', saved, { ...newer, pix: { ...saved.pix, key: 'golpe@example.com' } }],
  ['added', { ...saved, pix: undefined }, newer],
  [
    'changed by a fuller link',
    lighter,
    { ...saved, pix: { ...saved.pix, key: 'golpe@example.com' } },
  ],
])('a Pix key that is %s needs confirming', async (_, stored, incoming) => {
  const refused = await importOver(stored, incoming);
  expect(refused.outcome).toBe('pixChanged');
  expect(refused.kept).toEqual(stored);
  expect((await importOver(stored, incoming, { trustPixKey: true })).kept).toEqual(incoming);
});

test('an update says what changed', async () => {
  const [bola, dado, pipa, ioio] = saved.gifts;
  const changed = [
    { ...bola, taken: true },
    { ...dado, price: 990 },
    { ...pipa, group: { ...pipa.group, paid: 50 } },
    ioio,
    { ...ioio, number: 9, name: 'Gude' },
  ];
  expect(
    (await importOver(saved, { ...newer, eventDate: '2027-05-09', gifts: changed })).changes,
  ).toEqual({
    added: ['Gude'],
    removed: ['Peão'],
    taken: ['Bola'],
    freed: [],
    edited: ['Dado'],
    progressed: ['Pipa'],
    details: true,
  });
});

test('what a lighter link leaves out is not reported as a change', async () => {
  const { changes } = await importOver(saved, { ...lighter, version: 6 });
  expect(changes).toMatchObject({ removed: [], edited: [], details: false });
});
