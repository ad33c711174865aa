import fc from 'fast-check';
import { progressOf, shareCountOf, tally } from './groupGift';

test('sums by status, and counts a pending person once however the name is spelled', () => {
  const contributions = [
    { contributor: 'João', amount: 10, status: 'pledged' },
    { contributor: ' joao ', amount: 20, status: 'pledged' },
    { contributor: 'Bia', amount: 40, status: 'pledged' },
    { contributor: 'Leo', amount: 80, status: 'paid' },
  ];
  expect(tally(300, contributions)).toEqual({ goal: 300, paid: 80, pledged: 70, pending: 2 });
});

test.each([
  [10000, 0, { percent: 33, remaining: 20000, excess: 0, funded: false, suggested: 20000 }],
  [10000, 3, { percent: 33, suggested: 6667 }],
  [8700, 0, { percent: 29 }],
  [29999, 2, { percent: 99, funded: false, suggested: 1 }],
  [35000, 2, { percent: 100, remaining: 0, excess: 5000, funded: true, suggested: 0 }],
])('a goal of 300,00 with %d paid and %d pending', (paid, pending, wanted) => {
  expect(progressOf({ goal: 30000, paid, pending })).toMatchObject(wanted);
});

test('paying each suggested share in turn reaches the goal exactly', () => {
  const people = fc.integer({ min: 1, max: 120 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), people, (goal, people) => {
      let paid = 0;
      for (let pending = people; pending > 0; pending--) {
        paid += progressOf({ goal, paid, pending }).suggested;
      }
      return paid === goal;
    }),
  );
});

test.each([
  [600_000, 20_000, 30],
  [50_000, 7143, 7],
  [50_000, 4762, undefined],
  [100, 900, undefined],
])('a goal of %d in shares of %d is %s shares', (goal, share, count) => {
  expect(shareCountOf(goal, share)).toBe(count);
});
