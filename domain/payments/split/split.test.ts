import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { aContribution, aGift, aList } from '../../../testing/records';
import { parseNames } from '../../names';
import { byId } from '../../records/tables';
import { sumOf } from '../listMoney';
import { changeOf, namesOf, planSplit } from '.';

const gift = aGift(aList(), { groupGoal: 30_000 });
const stamps = { today: '2027-01-09', newId: randomUUID };
const owes = (contributor, amount, more) => aContribution(gift, { contributor, amount, ...more });
const paid = (contributor, amount) => owes(contributor, amount, { status: 'paid' });

function apply(money, request, on = gift) {
  const plan = planSplit(on, money, request);
  const change = changeOf(on, plan, stamps);
  const rows = Object.values({ ...byId(money), ...change.contributions }).filter(Boolean);
  return { plan, change, rows, gift: change.gifts[on.id] ?? on };
}

const split = (money, names, more) =>
  apply(money, { people: parseNames(names).value.people, total: 30_000, ...more });

/** `Ana 100!` has paid R$ 100. */
const brief = ({ rows }) =>
  rows
    .map((row) => `${row.contributor} ${row.amount / 100}${row.status === 'paid' ? '!' : ''}`)
    .sort()
    .join(', ');

const threeWays = [paid('Ana', 10_000), owes('Bia', 10_000), owes('Edu', 10_000)];

test.each([
  ['a first split', [], 'Ana, Bia, Edu', 'Ana 100, Bia 100, Edu 100'],
  ['ticks and amounts', [], 'Ana ✅\nBia R$ 60\nEdu', 'Ana 120!, Bia 60, Edu 120'],
  [
    'one more person',
    threeWays,
    'ana, BIA, Edu, Fê, Gil',
    'Ana 100!, Bia 50, Edu 50, Fê 50, Gil 50',
  ],
  ['one person fewer', threeWays, 'Ana, Bia', 'Ana 100!, Ana 50, Bia 150'],
  ['a payer who is not named', threeWays, 'Bia, Fê', 'Ana 100!, Bia 100, Fê 100'],
  ['a name like a member’s', threeWays, 'Ana, Bia, Eduardo', 'Ana 100!, Bia 100, Edu 100'],
  ['two names like it', threeWays, 'Edu Lima, Edu Reis', 'Ana 100!, Edu Lima 100, Edu Reis 100'],
  ['a new tick', threeWays, 'Ana ✅\nBia ✅\nEdu\nFê', 'Ana 100!, Bia 100!, Edu 50, Fê 50'],
  ['a pledge of its own', [owes('Vó', 20_000)], 'Ana, Bia', 'Ana 50, Bia 50, Vó 200'],
  [
    'a guest’s reply',
    [owes('Rui', 10_000, { reply: { mark: 'm', revision: 1 } }), owes('Bia', 10_000)],
    'Ana, Bia',
    'Ana 100, Bia 100, Rui 100',
  ],
  ['two pledges of one person', [owes('Bia', 10), owes('bia', 70)], 'Ana, Bia', 'Ana 150, Bia 150'],
])('%s', (_, money, names, wanted) => {
  expect(brief(split(money, names))).toBe(wanted);
});

test('seven people, five of whom have paid, become eight', () => {
  const seven = split([], 'A1, A2, A3, A4, A5, A6, A7', { total: 50_000 }).rows;
  const money = seven.map((row, at) => (at < 5 ? { ...row, status: 'paid' } : row));
  const after = split(money, `${namesOf(money)}A8`, { total: 50_000 });
  expect(after.rows.slice(0, 5)).toEqual(money.slice(0, 5));
  expect(after.rows.slice(5).map(({ amount }) => amount)).toEqual([4762, 4762, 4761]);
  expect(after.rows[5].id).toBe(money[5].id);
  expect(after.gift.shareAmount).toBe(4762);
});

test('the owner can spare those who paid, keep an absent pledge, and tell two people apart', () => {
  expect(brief(split(threeWays, 'Ana, Bia', { sparesPaid: true }))).toBe('Ana 100!, Bia 200');
  expect(brief(split(threeWays, 'Bia, Fê', { keeps: { edu: true } }))).toBe(
    'Ana 100!, Bia 50, Edu 100, Fê 50',
  );
  const people = [{ name: 'Ana Paula', isSomeoneElse: true }, { name: 'Bia' }];
  expect(brief(apply(threeWays, { people, total: 30_000 }))).toBe(
    'Ana 100!, Ana Paula 100, Bia 100',
  );
});

test.each([
  ['Ana, Bia, Edu', 10_000],
  ['Ana 50\nBia 50', 5000],
  ['Ana 50\nBia 80\nEdu', undefined],
  ['Ana', undefined],
])('the share after %j is %s', (names, share) => {
  expect(split([], names).gift.shareAmount).toBe(share);
});

test('says so when someone would have nothing to pay', () => {
  expect(split([paid('Ana', 30_000)], 'Ana, Bia').plan.isEnough).toBe(false);
  expect(split([], 'Ana, Bia, Edu', { total: 2 }).plan.isEnough).toBe(false);
});

test('any split keeps the payments, meets its total evenly, and changes nothing when repeated', () => {
  const name = fc.constantFrom('Ana', 'Bia', 'Caio', 'Duda', 'Gil', 'Rui');
  const row = fc
    .tuple(fc.constantFrom(owes, paid), name, fc.integer({ min: 1, max: 900 }))
    .map(([make, who, amount]) => make(who, amount));
  const people = fc.uniqueArray(fc.record({ name, paid: fc.boolean() }), {
    minLength: 1,
    selector: (person) => person.name,
  });
  fc.assert(
    fc.property(
      fc.array(row),
      people,
      fc.integer({ min: 1, max: 20_000 }),
      (money, people, total) => {
        const first = apply(money, { people, total });
        fc.pre(first.plan.isEnough);
        expect(first.rows).toEqual(
          expect.arrayContaining(money.filter((r) => r.status === 'paid')),
        );
        expect(sumOf(first.rows)).toBe(first.plan.sum);
        const parts = first.plan.shares
          .filter(({ owes }) => owes > 0)
          .map(({ member, pays, owes }) => (member?.paid ?? 0) + pays + owes);
        if (parts.length > 0) expect(first.plan.sum).toBe(total);
        expect(Math.max(...parts) - Math.min(...parts)).toBeLessThanOrEqual(1);

        const keeps = Object.fromEntries(
          first.plan.absentees.map(({ member }) => [member.key, true]),
        );
        const again = apply(first.rows, { people, total, keeps }, first.gift);
        expect(again.change.contributions).toEqual({});
      },
    ),
    { seed: 15, numRuns: 500 },
  );
});
