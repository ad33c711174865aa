import { totalsOf } from './budget';

test('only bought gifts are spent', () => {
  const gifts = [
    { price: 4990, bought: true },
    { price: 9000, bought: false },
  ];
  expect(totalsOf({ budget: 10000 }, gifts)).toEqual({
    budget: 10000,
    spent: 4990,
    remaining: 5010,
  });
});

test('the remainder goes below zero', () => {
  const gift = { price: 6000, bought: true };
  expect(totalsOf({ budget: 10000 }, [gift, gift]).remaining).toBe(-2000);
});
