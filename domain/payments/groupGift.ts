import type { Contribution } from '../../types/contribution';
import { personKey } from '../givers/samePerson';

type Share = Pick<Contribution, 'contributor' | 'amount' | 'status'>;

/** A gift's contributions in sum. `pending` counts the distinct people who have yet to pay. */
export function tally(goal: number, contributions: readonly Share[]) {
  const sums = { paid: 0, pledged: 0 };
  const people = new Set<string>();
  for (const { contributor, amount, status } of contributions) {
    sums[status] += amount;
    if (status === 'pledged') people.add(personKey(contributor));
  }
  return { goal, ...sums, pending: people.size };
}

/** Only paid money counts. The suggested share rounds up, so that the shares reach the goal. */
export function progressOf(totals: { goal: number; paid: number; pending: number }) {
  const { goal, paid, pending } = totals;
  const remaining = Math.max(goal - paid, 0);
  const funded = remaining === 0;
  return {
    // A goal of nothing, as in the totals of a list without group gifts, shows an empty bar.
    percent: goal > 0 ? Math.floor((Math.min(paid, goal) * 100) / goal) : 0,
    remaining,
    excess: Math.max(paid - goal, 0),
    funded,
    suggested: Math.ceil(remaining / Math.max(pending, 1)),
  };
}

/** How many shares make up a goal, give or take a split's odd centavos. None if no number does. */
export function shareCountOf(goal: number, share: number): number | undefined {
  const count = Math.round(goal / share);
  return Math.abs(count * share - goal) < Math.min(count, share / 2) ? count : undefined;
}
