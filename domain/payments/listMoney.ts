import type { Contribution } from '../../types/contribution';
import type { Records } from '../../types/records';
import { where } from '../records/tables';

export type MoneyTables = Pick<Records, 'gifts' | 'contributions'>;

/** Every contribution of a list: to group gifts, in place of a gift, and to the list as a whole. */
export const moneyOfList = ({ gifts, contributions }: MoneyTables, listId: string) => [
  ...where(gifts, 'listId', listId).flatMap(({ id }) => where(contributions, 'giftId', id)),
  ...where(contributions, 'listId', listId),
];

export const sumOf = (money: readonly Pick<Contribution, 'amount'>[]) =>
  money.reduce((sum, { amount }) => sum + amount, 0);
