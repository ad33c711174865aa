import { lookUpBarcode } from './catalogue';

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
  expect(lookUpBarcode(records, CODE, { listId: 'xmas' })).toEqual({ friends: [] });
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
  expect(lookUpBarcode(records, CODE, { listId: 'xmas', giftId: 'g0' })).toEqual({ friends: [] });
});

test('other lists give the newest price, a real name and a photo', () => {
  const records = phone([
    { listId: 'party', name: 'Bola', price: 1000, photoPath: 'a.jpg', barcode: CODE },
    { listId: 'party', name: `Item ${CODE}`, price: 0, barcode: CODE },
  ]);
  expect(lookUpBarcode(records, CODE, { listId: 'xmas' })).toEqual({
    suggestion: { name: 'Bola', price: 0, photoPath: 'a.jpg', listName: 'Festa' },
    friends: [],
  });
});

test("a friend's list is named, and fills in what the phone's own lists lack", () => {
  const found = lookUpBarcode(phone([], [{ name: 'Jarra', price: 4990, barcode: CODE }]), CODE);
  expect(found.friends.map(({ savedList }) => savedList.payload.ownerName)).toEqual(['Ana']);
  expect(found.suggestion).toEqual({ name: 'Jarra', price: 4990, listName: 'Casamento' });
});

test("a shop's code matches in either case", () => {
  const records = phone([{ listId: 'xmas', name: 'Bola', barcode: 'ABC-123' }]);
  expect(lookUpBarcode(records, 'abc-123', { listId: 'xmas' }).duplicate.id).toBe('g0');
});
