import type { Contribution } from '../../types/contribution';
import type { Language } from '../../types/fields';
import type { Gift } from '../../types/gift';
import type { Records } from '../../types/records';
import { personKey } from '../givers/samePerson';
import { parseMoney } from '../money';
import { compareText, inWishOrder } from '../order';
import { where } from '../records/tables';
import { progressOf, tally } from './groupGift';

export type Entry = {
  contribution: Contribution;
  /** None for money to the list as a whole. */
  gift: Gift | undefined;
  isFunded: boolean;
  person: string;
  giftName: string;
};
export type Group = { gift: Gift; sums: ReturnType<typeof tally>; entries: Entry[] };

/** Each contribution of a list is in one of these two, once. */
export type Accounts = { groups: Group[]; moneyGifts: Entry[] };

const byPerson = (a: Entry, b: Entry) =>
  compareText(a.person, b.person) ||
  compareText(a.giftName, b.giftName) ||
  compareText(a.contribution.id, b.contribution.id);

function entriesOf(money: readonly Contribution[], gift?: Gift, isFunded = false): Entry[] {
  if (money.length === 0) return [];
  const facts = { gift, isFunded, giftName: personKey(gift?.name ?? '') };
  return money.map((contribution) => ({
    ...facts,
    contribution,
    person: personKey(contribution.contributor),
  }));
}

/** A list's group gifts with their contributions, and the money that no goal awaits. */
export function accountsOf(
  listId: string,
  gifts: readonly Gift[],
  contributions: Records['contributions'],
): Accounts {
  const moneyOf = ({ id }: Gift) => where(contributions, 'giftId', id);
  const groups = inWishOrder(gifts.filter(({ groupGoal }) => groupGoal)).map((gift) => {
    const sums = tally(gift.groupGoal ?? 0, moneyOf(gift));
    const entries = entriesOf(moneyOf(gift), gift, progressOf(sums).funded);
    return { gift, sums, entries: entries.sort(byPerson) };
  });
  const moneyGifts = gifts
    .flatMap((gift) => (gift.groupGoal ? [] : entriesOf(moneyOf(gift), gift)))
    .concat(entriesOf(where(contributions, 'listId', listId)));
  return { groups, moneyGifts: moneyGifts.sort(byPerson) };
}

export const ledgerOf = ({ groups, moneyGifts }: Accounts) =>
  [...groups.flatMap(({ entries }) => entries), ...moneyGifts].sort(byPerson);

/** A pledge to a gift that has reached its goal is no longer asked for. */
export const isDue = ({ contribution, isFunded }: Entry) =>
  contribution.status === 'pledged' && !isFunded;

/** All that one person has yet to pay on the list. */
export const duesOf = (ledger: readonly Entry[], person: string) =>
  ledger.filter((entry) => entry.person === person && isDue(entry));

/** An amount matches as far as it is typed: "71" and "71,4" both find 71,43. */
function amountMatcher(query: string, language: Language) {
  const typed = parseMoney(query, language);
  if (!typed.ok || typed.value === null) return undefined;
  const decimals = /[.,](\d\d?)\D*$/.exec(query)?.[1]?.length ?? 0;
  const unit = 10 ** (2 - decimals);
  return (amount: number) => Math.floor(amount / unit) * unit === typed.value;
}

/**
 * Finds entries by amount, person or gift. A bank statement gives full names, so "MARIA DA SILVA"
 * also finds a contributor noted as "Maria".
 */
export function searchLedger(
  ledger: readonly Entry[],
  query: string,
  language: Language,
): readonly Entry[] {
  const wanted = personKey(query).trim();
  if (!wanted) return ledger;
  const isAmount = amountMatcher(query, language);
  if (isAmount) {
    // A number may also be part of a name, such as "Apto 101".
    const hasNumber = (person: string) => person.split(' ').includes(wanted);
    return ledger.filter(
      ({ contribution, person }) => isAmount(contribution.amount) || hasNumber(person),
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
