import { aContribution, aGift, aList } from '../../testing/records';
import { byId } from '../records/tables';
import { groupsOf, ledgerOf, searchLedger, totalsOf } from './ledger';

const list = aList();
const fridge = aGift(list, { name: 'Geladeira', groupGoal: 30_000 });
const sofa = aGift(list, { name: 'Sofá', groupGoal: 10_000 });
const gifts = [sofa, aGift(list), fridge];
const contributions = byId([
  aContribution(fridge, { contributor: 'Maria', amount: 3334 }),
  aContribution(fridge, { contributor: 'João Pedro', amount: 3300 }),
  aContribution(sofa, { contributor: 'Ângela', amount: 125_000, status: 'paid' }),
]);

test('one gift’s excess does not pay for another', () => {
  expect(totalsOf(gifts, contributions)).toEqual({
    goal: 40_000,
    paid: 125_000,
    pledged: 6634,
    remaining: 30_000,
    percent: 25,
  });
});

test.each([
  ['', ['Ângela', 'João Pedro', 'Maria']],
  ['ang', ['Ângela']],
  ['pedro joao', ['João Pedro']],
  ['MARIA DA SILVA', ['Maria']],
  ['gelad', ['João Pedro', 'Maria']],
  ['33', ['João Pedro', 'Maria']],
  ['33,34', ['Maria']],
  ['R$ 1.250,00', ['Ângela']],
  ['1.250', ['Ângela']],
  ['Zé', []],
])('searching "%s" finds %j', (query, names) => {
  const found = searchLedger(ledgerOf(groupsOf(gifts, contributions)), query, 'pt-BR');
  expect(found.map(({ contribution }) => contribution.contributor)).toEqual(names);
});
