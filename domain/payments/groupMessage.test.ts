import { aContribution, aGift, aList } from '../../testing/records';
import { byId } from '../records/tables';
import { groupMessage } from './groupMessage';
import { accountsOf } from './ledger';

const gift = aGift(aList(), { groupGoal: 120, shareAmount: 30 });
const words = {
  title: 'TITLE',
  progress: 'PROGRESS',
  share: (amount) => `share ${amount}`,
  suggested: (amount) => `suggested ${amount}`,
  paid: (count) => `${count} paid`,
  pending: (count) => `${count} pending`,
  pay: 'PAY',
  thanks: 'THANKS',
  money: String,
};
const money = byId(
  [
    ['Ana', 45, 'paid'],
    ['Bia', 29, 'pledged'],
    ['Caio', 20, 'paid'],
    ['Caio', 10, 'pledged'],
  ].map(([contributor, amount, status]) => aContribution(gift, { contributor, amount, status })),
);
const write = (fields, withNames) =>
  groupMessage(accountsOf('', [{ ...gift, ...fields }], money).groups[0], 'LINK', words, withNames);

test('names each person once, with an amount only where it is not the share', () => {
  expect(write({}, true)).toBe(
    'TITLE\nshare 30\nPROGRESS\n\n1 paid\n✅ Ana\n\n2 pending\n⬜ Bia\n⬜ Caio – 10\n\nPAY\nLINK',
  );
});

test('can leave the names out, and suggests a share where the gift has none', () => {
  expect(write({ shareAmount: undefined }, false)).toBe(
    'TITLE\nsuggested 28\nPROGRESS\n\nPAY\nLINK',
  );
});

test('asks nobody for money once the goal is reached', () => {
  expect(write({ groupGoal: 65 }, true)).toBe(
    'TITLE\nPROGRESS\n\n2 paid\n✅ Ana\n✅ Caio\n\nTHANKS',
  );
});
