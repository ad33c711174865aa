import fc from 'fast-check';
import { aContribution, aGift, aList } from '../../testing/records';
import { byId } from '../records/tables';
import { accountsOf, duesOf, ledgerOf, searchLedger } from './ledger';
import { moneyOfList, sumOf } from './listMoney';
import { totalsOf } from './totals';

const list = aList();
const fridge = aGift(list, { name: 'Geladeira', groupGoal: 30_000 });
const sofa = aGift(list, { name: 'Sofá', groupGoal: 10_000 });
const tv = aGift(list, { name: 'TV 33' });
const gifts = [sofa, tv, fridge];
const forList = (fields) => aContribution({}, { listId: list.id, ...fields });
const contributions = byId([
  aContribution(fridge, { contributor: 'Maria', amount: 3334 }),
  aContribution(fridge, { contributor: 'João Pedro', amount: 3300 }),
  aContribution(sofa, { contributor: 'Ângela', amount: 125_000, status: 'paid' }),
  aContribution(sofa, { contributor: 'Maria', amount: 900 }),
  aContribution(tv, { contributor: 'Apto 101', amount: 7143, status: 'paid', inPlaceOfGift: true }),
  forList({ contributor: 'maria', amount: 500 }),
  forList({ contributor: 'Of another list', listId: aList().id }),
]);
const ledger = ledgerOf(accountsOf(list.id, gifts, contributions));

test('one gift’s excess does not pay for another, and is named', () => {
  expect(totalsOf(list.id, gifts, contributions)).toMatchObject({
    goal: 40_000,
    paid: 132_143,
    towardGoals: 10_000,
    excess: 115_000,
    moneyGifts: 7143,
    pledged: 8034,
    remaining: 30_000,
    percent: 25,
  });
});

test('each contribution has one row, and the totals are the sums of the rows', () => {
  const money = fc.record({
    to: fc.constantFrom(fridge, sofa, tv, undefined),
    amount: fc.integer({ min: 1, max: 20_000 }),
    status: fc.constantFrom('paid', 'pledged'),
  });
  fc.assert(
    fc.property(fc.array(money), (all) => {
      const rows = all.map(({ to, ...fields }) =>
        to ? aContribution(to, fields) : forList(fields),
      );
      const table = byId(rows);
      const shown = ledgerOf(accountsOf(list.id, gifts, table)).map((entry) => entry.contribution);
      expect(byId(shown)).toEqual(table);
      expect(shown).toHaveLength(rows.length);
      expect(byId(moneyOfList({ gifts: byId(gifts), contributions: table }, list.id))).toEqual(
        table,
      );

      const totals = totalsOf(list.id, gifts, table);
      expect(totals.paid).toBe(sumOf(rows.filter(({ status }) => status === 'paid')));
      expect(totals.paid + totals.pledged).toBe(sumOf(rows));
      expect(totals.towardGoals + totals.excess + totals.moneyGifts).toBe(totals.paid);
      expect(totals.towardGoals + totals.remaining).toBe(totals.goal);
      expect(totals.percent).toBe(Math.floor((totals.towardGoals * 100) / totals.goal));
    }),
    { seed: 15 },
  );
});

test('a person’s dues span the list, apart from a gift that is funded', () => {
  expect(sumOf(duesOf(ledger, 'maria').map(({ contribution }) => contribution))).toBe(3834);
});

test.each([
  ['', ['angela', 'apto 101', 'joao pedro', 'maria']],
  ['ang', ['angela']],
  ['pedro joao', ['joao pedro']],
  ['MARIA DA SILVA', ['maria']],
  ['gelad', ['joao pedro', 'maria']],
  ['33', ['joao pedro', 'maria']],
  ['33,34', ['maria']],
  ['71,', ['apto 101']],
  ['71,4', ['apto 101']],
  ['71.4', ['apto 101']],
  ['71,40', []],
  ['101', ['apto 101']],
  ['R$ 1.250,00', ['angela']],
  ['1.250', ['angela']],
  ['Zé', []],
])('searching "%s" finds %j', (query, people) => {
  const found = searchLedger(ledger, query, 'pt-BR');
  expect([...new Set(found.map(({ person }) => person))]).toEqual(people);
});
