import { getRandomValues, randomUUID } from 'node:crypto';
import { aClaim, aContribution, aGift, aList } from '../../testing/records';
import { decodeShareLink, encodeShareLink, readLink } from '.';
import { newMark } from './choices';
import { encodeChoicesLink } from './encodeChoices';
import { atGift, giftNumberIn } from './giftAddress';
import { receiptOf } from './receipt';

const VIEWER = 'https://listas.example/';
const reply = { mark: newMark(getRandomValues), revision: 2 };
const choices = { shareId: randomUUID(), ...reply, guest: 'Tia Lúcia' };
const gift = { number: 3, name: 'Fralda M' };

test.each([
  [
    'several gifts and money',
    [{ gift, quantity: 6 }, { gift: { number: 0, name: 'TV' }, amount: 500 }, { amount: 100 }],
  ],
  ['a withdrawal', []],
])('a reply with %s reads back', (_, items) => {
  expect(readLink(encodeChoicesLink({ ...choices, items }, VIEWER)).value).toEqual({
    kind: 'choices',
    choices: { ...choices, items },
  });
});

test.each([
  [
    'one gift twice',
    [
      { gift, quantity: 1 },
      { gift, amount: 1 },
    ],
  ],
  ['a gift with nothing given', [{ gift }]],
  ['a quantity of no gift', [{ quantity: 1 }]],
])('a reply with %s is damaged', (_, items) => {
  expect(readLink(encodeChoicesLink({ ...choices, items }, VIEWER)).reason).toBe('damaged');
});

test('a link tells a guest that their reply was recorded, and names nobody', () => {
  const list = aList();
  const nappies = aGift(list, { quantity: 20 });
  const { url } = encodeShareLink(
    {
      list,
      gifts: [nappies],
      claims: [aClaim(nappies, { giver: 'Lúcia', quantity: 6, reply })],
      contributions: [aContribution({}, { listId: list.id, reply })],
    },
    VIEWER,
  );
  const shared = decodeShareLink(atGift(url, 1)).value;
  expect(shared).toMatchObject({
    gifts: [{ quantity: 20, given: 6, taken: false, receipts: [receiptOf(reply, 6)] }],
    receipts: [receiptOf(reply)],
  });
  expect(JSON.stringify(shared)).not.toMatch(new RegExp(`Lúcia|Bia|${reply.mark}`));
  expect([url, atGift(url, 1)].map(giftNumberIn)).toEqual([undefined, 1]);
});
