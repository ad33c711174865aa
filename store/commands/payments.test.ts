import { randomUUID } from 'node:crypto';
import { aClaim, aContribution, aGift, aList } from '@/testing/records';
import { storeWith } from '@/testing/store';
import { deleteContribution, saveContribution } from './payments';

const list = aList();
const fridge = aGift(list, { groupGoal: 30_000 });
const kettle = aGift(list, { price: 9000 });
const nappies = aGift(list, { price: 5000, quantity: 20 });
const fields = {
  id: randomUUID(),
  listId: list.id,
  contributor: 'Bia',
  amount: 15_000,
  status: 'paid',
  date: '2027-01-05',
};

async function open(more = {}) {
  const store = await storeWith({ lists: [list], gifts: [fridge, kettle, nappies], ...more });
  return {
    save: (changes) =>
      expect(store.dispatch(saveContribution({ ...fields, ...changes })).ok).toBe(true),
    remove: (id = fields.id) => store.dispatch(deleteContribution(id)),
    money: () => store.getState().records.contributions[fields.id],
    claims: () => Object.values(store.getState().records.claims),
  };
}

test('money in place of a gift takes the gift, and follows each correction', async () => {
  const { save, remove, money, claims } = await open();
  save({ giftId: nappies.id });
  expect(money()).toMatchObject({ inPlaceOfGift: true, listId: undefined });
  save({ giftId: nappies.id, contributor: 'Beatriz' });
  expect(claims()).toMatchObject([{ giftId: nappies.id, giver: 'Beatriz', quantity: 3 }]);
  save({ giftId: kettle.id });
  expect(claims()).toMatchObject([{ giftId: kettle.id, giver: 'Bia', quantity: 1 }]);
  for (const giftId of [fridge.id, undefined]) {
    save({ giftId });
    expect([money().inPlaceOfGift, claims()]).toEqual([undefined, []]);
  }
  expect(money()).toMatchObject({ giftId: undefined, listId: list.id });
  save({ giftId: kettle.id });
  remove();
  expect([money(), claims()]).toEqual([undefined, []]);
});

test('it neither doubles nor removes another giver', async () => {
  const claim = aClaim(kettle, { giver: 'Caio' });
  const { save, remove, claims } = await open({ claims: [claim] });
  save({ giftId: kettle.id });
  expect(claims()).toEqual([claim]);
  remove();
  expect(claims()).toEqual([claim]);
});

test('an edit keeps what the form does not show, and a credit only while it is paid', async () => {
  const kept = { reply: { mark: 'm', revision: 2 }, thanked: true, creditKey: 'abc' };
  const { save, money } = await open({
    contributions: [aContribution(fridge, { id: fields.id, status: 'paid', ...kept })],
  });
  save({ giftId: fridge.id });
  expect(money()).toMatchObject({ ...kept, amount: 15_000 });
  save({ giftId: fridge.id, status: 'pledged' });
  expect(money()).toMatchObject({ ...kept, creditKey: undefined });
});
