import {
  deleteContribution,
  markPaid,
  saveContribution,
  splitAmong,
} from '@/store/commands/payments';

const PEOPLE = ['Bia', 'Caio', 'Edu', 'Eduardo', '__proto__'];

export const paymentActions = ({ any, roll, idOrNew }) => {
  const people = () =>
    PEOPLE.filter(() => roll(3)).map((name) => ({
      name,
      paid: !roll(5),
      amount: roll(6) ? undefined : 1 + roll(900),
    }));
  const money = (gift) => ({
    id: idOrNew('contributions'),
    listId: gift.listId ?? gift.id,
    giftId: roll(3) ? gift.id : undefined,
    contributor: PEOPLE[roll(PEOPLE.length)],
    amount: 1 + roll(9000),
    status: roll(2) ? 'paid' : 'pledged',
    date: '2027-01-06',
  });
  return [
    [3, () => splitAmong(any('gifts').id, { people: people(), total: 2 + roll(90_000) })],
    [2, () => saveContribution(money(any('gifts')))],
    [3, () => markPaid(any('contributions').id)],
    [2, () => deleteContribution(any('contributions').id)],
  ];
};
