import { randomUUID } from 'node:crypto';
import { sampleList } from '@/bench/sampleList';
import { inWishOrder } from '@/domain/order';
import { decodeShareLink, encodeQrLink, toSharedList } from '@/domain/share';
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

test('an update says all that changed', async () => {
  const [bola, dado, pipa, ioio] = saved.gifts;
  const changed = [
    { ...bola, taken: true, price: 500 },
    { ...dado, store: 'Feira' },
    { ...pipa, group: { ...pipa.group, paid: 50 } },
    { ...ioio, quantity: 3, given: 1 },
    { ...ioio, number: 9, name: 'Gude' },
  ];
  expect(
    (await importOver(saved, { ...newer, eventDate: '2027-05-09', gifts: changed })).changes,
  ).toEqual({
    gifts: {
      added: ['Gude'],
      removed: ['Peão'],
      taken: ['Bola'],
      repriced: ['Bola'],
      counted: ['Ioiô'],
      edited: ['Dado', 'Ioiô'],
      progressed: ['Pipa'],
    },
    details: true,
  });
});

test('to learn what the copy had left out is not reported as an edit', async () => {
  const { changes } = await importOver(lighter, newer);
  expect(changes).toEqual({ gifts: { added: ['Ioiô', 'Peão'] }, details: false });
});

test('a newer QR code updates what it carries and keeps the rest, until the full link comes', async () => {
  const first = sampleList(120, 3);
  first.list.description = 'Uma história comprida. '.repeat(20);
  const [repriced] = inWishOrder(first.gifts);
  const second = {
    ...first,
    list: { ...first.list, version: first.list.version + 1, updatedAt: '2027-02-10T12:00:00.000Z' },
    gifts: first.gifts.map((gift) => (gift === repriced ? { ...gift, price: 777 } : gift)),
  };
  const qr = decodeShareLink(encodeQrLink(second, 'https://listas.example/').url).value;
  expect(qr.gifts.length).toBeLessThan(100);
  const record = aSavedList(toSharedList(first));
  const store = await storeWith({ savedLists: [record] });
  const stored = () => store.getState().records.savedLists[record.id];

  expect(store.dispatch(importList(qr)).news.changes).toEqual({
    gifts: { repriced: [repriced.name] },
    details: false,
  });
  expect(stored().payload).toEqual({ ...toSharedList(second), omitted: qr.omitted });
  expect(stored().keptFrom).toBe('2027-01-03');

  const whole = toSharedList({ ...second, gifts: second.gifts.slice(1) });
  expect(store.dispatch(importList(whole)).news.kind).toBe('fuller');
  expect(stored().payload).toEqual(whole);
  expect(stored().keptFrom).toBeUndefined();
});

test('the owner’s own link takes no saved slot', async () => {
  const store = await storeWith({ lists: [list], gifts });
  expect(store.dispatch(importList(newer))).toEqual({ ok: false, reason: 'own', listId: list.id });
  expect(store.getState().records.savedLists).toEqual({});
});
