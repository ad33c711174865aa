import type { Contribution } from '../../types/contribution';
import type { Gift } from '../../types/gift';
import type { Records } from '../../types/records';
import { where } from '../records/tables';
import { progressOf } from './groupGift';
import { sumOf } from './listMoney';

/**
 * A list's money in sum. One gift's excess does not pay for another, so what was `paid` has three
 * parts: `towardGoals`, `excess`, and `moneyGifts`, which no goal awaits.
 */
export function totalsOf(
  listId: string,
  gifts: readonly Gift[],
  contributions: Records['contributions'],
) {
  const sums = { goal: 0, paid: 0, pledged: 0, towardGoals: 0, excess: 0, moneyGifts: 0 };
  // These two hold whatever is ticked off, so the lines that they show never push a row away.
  let mayExceed = false;
  let hasMoneyGifts = false;

  function add(money: readonly Contribution[], goal = 0) {
    const all = sumOf(money);
    const paid = sumOf(money.filter(({ status }) => status === 'paid'));
    sums.paid += paid;
    sums.pledged += all - paid;
    if (goal === 0) {
      sums.moneyGifts += paid;
      hasMoneyGifts ||= all > 0;
      return;
    }
    sums.goal += goal;
    sums.towardGoals += Math.min(paid, goal);
    sums.excess += Math.max(paid - goal, 0);
    mayExceed ||= all > goal;
  }

  for (const { id, groupGoal } of gifts) add(where(contributions, 'giftId', id), groupGoal);
  add(where(contributions, 'listId', listId));
  const { percent, remaining } = progressOf({
    goal: sums.goal,
    paid: sums.towardGoals,
    pending: 0,
  });
  return { ...sums, percent, remaining, mayExceed, hasMoneyGifts };
}
