import { readFileSync } from 'node:fs';
import { readStatement } from '@/domain/statement';
import { withChoice } from '@/domain/statement/review';
import { aContribution, aGift, aList, times } from '@/testing/records';
import { storeWith } from '@/testing/store';
import { reviewOf } from '../selectors/statement';
import { patch } from './commit';
import { settleStatement } from './statement';

const list = aList();
const [fridge, stove] = times(2, () => aGift(list, { groupGoal: 500_000 }));
const owes = (contributor, amount, fields, gift = fridge) =>
  aContribution(gift, { contributor, amount, date: '2026-12-01', ...fields });
const from = (name, amount, date = '2026-12-05') => ({ date, amount, text: `Pix de ${name}` });
const sample = (name) => readStatement(readFileSync(`testing/statements/${name}`)).value;

async function setUp(contributions, more) {
  const store = await storeWith({ lists: [list], gifts: [fridge, stove], contributions, ...more });
  const money = () => Object.values(store.getState().records.contributions);
  return {
    store,
    money,
    review: (credits) => reviewOf(store.getState(), credits),
    settle: (lines) => store.dispatch(settleStatement(lines)),
    ledger: () =>
      money()
        .map((row) => `${row.contributor} ${row.amount} ${row.status}`)
        .sort(),
  };
}
const tickAll = ({ lines }) =>
  lines.reduce((all, { credit, use }) => withChoice(all, credit.key, use), lines);

test('sure matches are paid on the day of the credit, once, and one undo takes them back', async () => {
  const pledges = [owes('Ana', 3000), owes('Bia Reis', 3000), owes('Caio', 3000)];
  const { store, review, settle, money } = await setUp(pledges);
  const { lines } = review([from('ANA LIMA', 3000), from('BIA REIS', 3000, '2026-12-06')]);
  const { undo } = settle(lines);
  expect(
    money()
      .map(({ status, date }) => `${status} ${date}`)
      .sort(),
  ).toEqual(['paid 2026-12-05', 'paid 2026-12-06', 'pledged 2026-12-01']);
  expect(settle(lines).ok).toBe(false);
  store.dispatch(undo);
  expect(money()).toEqual(expect.arrayContaining(pledges));
});

test.each([
  ['itau.txt', 'itau.txt'],
  ['itau.txt', 'itau.ofx'],
  ['itau.ofx', 'bb-sgml.ofx'],
])(
  "after %s, the same credits in %s do not pay the payers' next pledges",
  async (first, second) => {
    const { store, review, settle } = await setUp([
      owes('Marta', 6667),
      owes('Bruna', 125_000),
      owes('Marta', 1, { id: stove.id }, stove),
    ]);
    settle(review(sample(first)).lines);
    store.dispatch(patch('contributions', stove.id, { amount: 6667 }));
    expect(review(sample(second))).toEqual({ lines: [], recorded: 2 });
  },
);

test('a credit that another export recorded without a name is never sure', async () => {
  const { review, settle } = await setUp([owes('Ana Lima', 3000)]);
  const [{ credit }] = review([{ ...from('', 3000), text: 'PIX RECEBIDO' }]).lines;
  const payment = { giftId: stove.id, contributor: 'Alguém' };
  settle([{ credit, use: { payment }, isTicked: true }]);
  expect(review([from('ANA LIMA', 3000)]).lines).toMatchObject([
    { warning: 'maybeUsed', isTicked: false },
  ]);
});

test('of two identical credits, one that is used leaves the other', async () => {
  const { review, settle } = await setUp([owes('Ana Lima', 3000)]);
  const credit = from('ANA LIMA', 3000);
  settle(review([credit]).lines);
  expect(review([credit, credit])).toMatchObject({ lines: [{ section: 'other' }], recorded: 1 });
});

test('a payment that was marked by hand is not offered as new money', async () => {
  const { review } = await setUp([owes('Ana', 3000, { status: 'paid', date: '2026-12-07' })]);
  expect(review([from('ANA LIMA', 3000)])).toEqual({ lines: [], recorded: 1 });
});

test('what arrived is what is paid, and a shortfall of a real or more stays pending', async () => {
  const { review, settle, ledger } = await setUp([
    owes('Ana', 10_000),
    owes('Bia', 6667),
    owes('Caio', 3000),
    owes('Davi', 3000),
    owes('Davi', 2000, {}, stove),
  ]);
  const found = review([
    from('ANA', 8000),
    from('BIA', 6600),
    from('CAIO', 5000),
    from('DAVI', 5000),
  ]);
  expect(found.lines.map(({ doubt }) => doubt)).toEqual(['amount', 'amount', 'amount', 'together']);
  settle(tickAll(found));
  expect(ledger()).toEqual([
    'Ana 2000 pledged',
    'Ana 8000 paid',
    'Bia 6600 paid',
    'Caio 5000 paid',
    'Davi 2000 paid',
    'Davi 3000 paid',
  ]);
});

test('a pledge chosen for a second credit leaves the first', async () => {
  const { review } = await setUp([owes('Ana', 3000)]);
  const { lines } = review([from('ANA LIMA', 3000), from('JOAO REIS', 3000)]);
  const chosen = withChoice(lines, lines[1].credit.key, lines[0].use);
  expect(chosen.map(({ isTicked }) => isTicked)).toEqual([false, true]);
});

test('a pledge of a read-only list is not proposed, and does not stop the others', async () => {
  const later = times(3, () => aList());
  const locked = aGift(later[2], { groupGoal: 9000 });
  const { review, settle } = await setUp([owes('Ana', 3000), owes('Bia', 3000, {}, locked)], {
    lists: [list, ...later],
    gifts: [fridge, locked],
  });
  const { lines } = review([from('ANA LIMA', 3000), from('BIA REIS', 3000)]);
  expect(lines.map(({ section }) => section)).toEqual(['sure', 'other']);
  expect(settle(lines).ok).toBe(true);
});

test('a credit that only may be a payment marked by hand is shown, with a warning', async () => {
  const byHand = { status: 'paid', date: '2026-12-06' };
  const { review } = await setUp(['Bia', 'Luís', 'Caio'].map((name) => owes(name, 3000, byHand)));
  const { lines, recorded } = review(
    ['BEATRIZ REIS', 'LUIZ LIMA', 'CAIO DIAS'].map((name) => from(name, 3000)),
  );
  expect([recorded, ...lines.map(({ warning }) => warning)]).toEqual([
    1,
    'paidByHand',
    'paidByHand',
  ]);
});

test("a second transfer from one Maria is not sure to be the other's", async () => {
  const { review, settle } = await setUp([owes('Maria', 3000), owes('Maria (2)', 3000)]);
  settle(tickAll(review([from('MARIA LUZ', 3000)])));
  const doubtOf = (name) => review([from(name, 3000, '2026-12-09')]).lines[0].doubt;
  expect([doubtOf('MARIA LUZ'), doubtOf('MARIA REIS')]).toEqual(['otherPledge', undefined]);
});
