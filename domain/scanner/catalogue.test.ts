import { blindSpotsOf, lookUpBarcode } from './catalogue';

const CODE = '036000291452';
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const phone = (gifts, friendGifts = []) => ({
  lists: byId([
    { id: 'xmas', name: 'Natal' },
    { id: 'party', name: 'Festa' },
  ]),
  gifts: byId(
    gifts.map((gift, day) => ({ id: `g${day}`, createdAt: `2027-01-0${day + 1}`, ...gift })),
  ),
  savedLists: byId([
    { id: 's', payload: { name: 'Casamento', ownerName: 'Ana', gifts: friendGifts } },
  ]),
});

test('an unknown code gives nothing', () => {
  const records = phone(
    [{ listId: 'xmas', name: 'Bola' }],
    [{ name: 'Jarra', barcode: '78912342' }],
  );
  expect(lookUpBarcode(records, CODE, { listId: 'xmas' })).toEqual({ sources: [], friends: [] });
});

test.each([CODE, `0${CODE}`, `00${CODE}`, '0 36000 29145 2'])(
  'finds it stored as "%s"',
  (barcode) => {
    const records = phone([{ listId: 'xmas', name: 'Bola', barcode }]);
    expect(lookUpBarcode(records, CODE, { listId: 'xmas' }).duplicate.id).toBe('g0');
  },
);

test('the gift being edited is not its own duplicate', () => {
  const records = phone([{ listId: 'xmas', name: 'Bola', barcode: CODE }]);
  expect(lookUpBarcode(records, CODE, { listId: 'xmas', giftId: 'g0' })).toEqual({
    sources: [],
    friends: [],
  });
});

test('own gifts come newest first, then every match on a friend’s list', () => {
  const gifts = (...names) => names.map((name) => ({ listId: 'party', name, barcode: CODE }));
  const found = lookUpBarcode(phone(gifts('Bola', 'Bolinha'), gifts('Azul', 'Verde')), CODE);
  expect(found.sources.map(({ name, listName }) => `${name}, ${listName}`)).toEqual([
    'Bolinha, Festa',
    'Bola, Festa',
    'Azul, Casamento',
    'Verde, Casamento',
  ]);
  expect(found.friends.map(({ gift }) => gift.name)).toEqual(['Azul', 'Verde']);
});

test('a list with gifts that lack a code, or with gifts left out, may still hold a product', () => {
  const saved = (gifts, leftOut) => ({ payload: { gifts, omitted: { gifts: leftOut } } });
  const coded = { barcode: CODE };
  const lists = [saved([coded], 0), saved([coded, {}, {}], 0), saved([coded], 7)];
  expect(blindSpotsOf(lists)).toEqual([
    { savedList: lists[1], withoutCode: 2, leftOut: 0 },
    { savedList: lists[2], withoutCode: 0, leftOut: 7 },
  ]);
});

test("a shop's code matches in either case", () => {
  const records = phone([{ listId: 'xmas', name: 'Bola', barcode: 'ABC-123' }]);
  expect(lookUpBarcode(records, 'abc-123', { listId: 'xmas' }).duplicate.id).toBe('g0');
});
