import { randomUUID } from 'node:crypto';
import { remove } from '@/store/commands/commit';
import { giftActions } from './actions/gifts';
import { giverActions } from './actions/givers';
import { listActions } from './actions/lists';
import { paymentActions } from './actions/payments';
import { plannerActions } from './actions/planner';
import { santaActions } from './actions/santa';
import { savedActions } from './actions/saved';
import { statementActions } from './actions/statement';

const NAMES = ['Ana', 'Chá 👶🏽', `TV 50" d'água`, '<b>{{x}}', 'Água\\', '__proto__'];

/**
 * What a user can do, by weight. Each takes `any(collection)`, which picks a stored record or one
 * that no longer exists, and `roll(n)`, and gives a command.
 */
export function userActions({ any, roll, records }) {
  const name = () => `${NAMES[roll(NAMES.length)]} ${roll(50)}`;
  const idOrNew = (collection) => (roll(3) ? randomUUID() : any(collection).id);
  const removeOne = (collection) => remove(collection, any(collection).id);
  const tools = { any, roll, records, name, idOrNew, removeOne };
  return [
    giftActions,
    giverActions,
    listActions,
    paymentActions,
    plannerActions,
    santaActions,
    savedActions,
    statementActions,
  ]
    .flatMap((actions) => actions(tools))
    .flatMap(([weight, action]) => Array(weight).fill(action));
}
