import { randomUUID } from 'node:crypto';
import { aClaim, aContribution, aGift, aList, stateOf } from '../../testing/records';
import { judgeReply } from './judgeReply';

const list = aList();
const fridge = aGift(list, { name: 'Geladeira', groupGoal: 30_000 });
const book = aGift(list, { name: 'Livro' });
const pledge = aContribution(fridge, { contributor: 'Lúcia' });
const { records } = stateOf({
  lists: [list],
  gifts: [fridge, book],
  claims: [aClaim(book)],
  contributions: [pledge],
});
const reply = {
  id: randomUUID(),
  shareId: list.shareId,
  giftNumber: 1,
  giftName: 'Geladeira',
  guest: 'Caio',
  amount: 5000,
};

test.each([
  ['unknownList', { shareId: randomUUID() }],
  ['unknownGift', { giftNumber: 7 }],
  ['unknownGift', { giftName: 'Fogão' }],
  ['alreadyRecorded', { id: pledge.id }],
  ['alreadyTaken', { giftNumber: 2, giftName: 'Livro', amount: undefined }],
  ['notAGroupGift', { giftNumber: 2, giftName: 'Livro' }],
])('refuses with %s', (reason, fields) => {
  expect(judgeReply(records, { ...reply, ...fields })).toEqual({ ok: false, reason });
});

test('finds the gift, and the same person’s open pledge', () => {
  expect(judgeReply(records, reply).value).toEqual({ list, gift: fridge });
  expect(judgeReply(records, { ...reply, guest: 'lucia' }).value.openPledge).toBe(pledge);
});
