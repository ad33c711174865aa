import { MAX_CENTAVOS } from '../../types/fields';
import { amountsFor, isTooMuch, openingChoice, valueOf } from './amounts';
import { sharesOf } from './gift';
import { newMemory } from './memory';

const named = { number: 1, name: 'Lua de mel' };
const group = (goal, paid = 0, rest = {}) => ({
  ...named,
  group: { goal, paid, pending: 6 },
  ...rest,
});
const fresh = newMemory('abcde12345');

test('a form opens with no amount, one share that the owner set, or the guest’s own', () => {
  expect(openingChoice(fresh, group(600000)).amount).toBeUndefined();
  expect(openingChoice(fresh, undefined).amount).toBeUndefined();
  expect(openingChoice(fresh, { ...named, price: 5000 })).toEqual({ gift: named, quantity: 1 });
  const withShares = group(600000, 0, { shareAmount: 20000 });
  expect(openingChoice(fresh, withShares).amount).toBe(20000);
  expect(openingChoice({ ...fresh, draft: { gift: named, amount: 70 } }, withShares).amount).toBe(
    70,
  );
  expect(openingChoice({ ...fresh, draft: { amount: 70 } }, group(600000)).amount).toBeUndefined();
});

test('a remembered quantity, and its value, come down to what is still wanted', () => {
  const memory = { ...fresh, items: [{ gift: named, quantity: 6, amount: 600 }] };
  expect(openingChoice(memory, { ...named, price: 100 }, 2)).toMatchObject({
    quantity: 2,
    amount: 200,
  });
});

test('round amounts stay under what is missing, and only a small rest is offered', () => {
  expect(amountsFor(group(600000))).toEqual({ round: [5000, 10000, 20000], rest: undefined });
  expect(amountsFor(group(30000, 21000))).toEqual({ round: [2000, 3000, 5000], rest: 9000 });
});

test('the last of three rounded shares is not too much', () => {
  const gift = group(10000, 6668, { shareAmount: 3334 });
  expect(sharesOf(gift)).toEqual({ amount: 3334, total: 3, left: 1 });
  expect([3334, 3335].map((amount) => isTooMuch(gift, amount))).toEqual([false, true]);
});

test('only a price that a Pix code can carry is offered as a value', () => {
  const values = [
    { price: 5990 },
    {},
    { price: 0 },
    { price: MAX_CENTAVOS },
    group(100, 0, { price: 100 }),
  ];
  expect(values.map((gift) => valueOf(gift, 2))).toEqual([11980, ...Array(4).fill(undefined)]);
});
