import type { Contribution } from '../../types/contribution';
import type { Language } from '../../types/fields';
import type { Gift } from '../../types/gift';
import { progressOf, tally } from './groupGift';
import { parseMoney } from '../money';
import { inWishOrder, compareText } from '../order';
import { where } from '../records/tables';
import { fold } from '../text';

export type Entry = {
  contribution: Contribution;
  gift: Gift;
  isFunded: boolean;
  person: string;
  giftName: string;
};
export type Group = { gift: Gift; sums: ReturnType<typeof tally>; entries: Entry[] };

const byPerson = (a: Entry, b: Entry) =>
  compareText(a.person, b.person) || compareText(a.contribution.id, b.contribution.id);

const sumsOf = ({ id, groupGoal = 0 }: Gift, contributions: Record<string, Contribution>) =>
  tally(groupGoal, where(contributions, 'giftId', id));

/** A list's group gifts, each with its sums and its contributions. */
export function groupsOf(
  gifts: readonly Gift[],
  contributions: Record<string, Contribution>,
): Group[] {
  return inWishOrder(gifts.filter((gift) => gift.groupGoal)).map((gift) => {
    const shares = where(contributions, 'giftId', gift.id);
    const sums = sumsOf(gift, contributions);
    const facts = { gift, isFunded: progressOf(sums).funded, giftName: fold(gift.name) };
    const entries = shares.map((contribution) => ({
      ...facts,
      contribution,
      person: fold(contribution.contributor),
    }));
    return { gift, sums, entries: entries.sort(byPerson) };
  });
}

/** One gift's excess does not pay for another, so `remaining` and `percent` go gift by gift. */
export function totalsOf(gifts: readonly Gift[], contributions: Record<string, Contribution>) {
  const totals = { goal: 0, paid: 0, pledged: 0, remaining: 0 };
  for (const gift of gifts) {
    if (!gift.groupGoal) continue;
    const sums = sumsOf(gift, contributions);
    totals.goal += sums.goal;
    totals.paid += sums.paid;
    totals.pledged += sums.pledged;
    totals.remaining += progressOf(sums).remaining;
  }
  const { percent } = progressOf({
    goal: totals.goal,
    paid: totals.goal - totals.remaining,
    pending: 0,
  });
  return { ...totals, percent };
}

export const ledgerOf = (groups: readonly Group[]) =>
  groups.flatMap(({ entries }) => entries).sort(byPerson);

/**
 * Finds entries by amount, person or gift. A bank statement gives full names, so "MARIA DA SILVA"
 * also finds a contributor noted as "Maria".
 */
export function searchLedger(
  ledger: readonly Entry[],
  query: string,
  language: Language,
): readonly Entry[] {
  const wanted = fold(query);
  if (!wanted) return ledger;
  const amount = parseMoney(query, language);
  if (amount.ok && amount.value !== null) {
    const { value } = amount;
    // "33" finds 33,34 too, until centavos are typed.
    const unit = /[.,]\d\d?$/.test(wanted) ? 1 : 100;
    return ledger.filter(
      ({ contribution }) => Math.floor(contribution.amount / unit) * unit === value,
    );
  }
  const words = wanted.split(' ');
  const isInStatementName = (person: string) =>
    person.split(' ').every((word) => words.includes(word));
  return ledger.filter(
    ({ person, giftName }) =>
      words.every((word) => person.includes(word) || giftName.includes(word)) ||
      isInStatementName(person),
  );
}
