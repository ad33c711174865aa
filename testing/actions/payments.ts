import { markPaid, splitAmong } from '@/store/commands/payments';

export const paymentActions = ({ any, roll, removeOne }) => [
  [3, () => splitAmong(any('gifts').id, ['Bia', 'Caio'], 2 + roll(9000))],
  [3, () => markPaid(any('contributions').id)],
  [2, () => removeOne('contributions')],
];
