import { progressOf } from './groupGift';
import type { Group } from './ledger';

type Words = {
  title: string;
  progress: string;
  share(amount: number): string;
  suggested(amount: number): string;
  paid(count: number): string;
  pending(count: number): string;
  pay: string;
  thanks: string;
  money(centavos: number): string;
};

function peopleOf({ entries }: Group) {
  const people = new Map<string, { name: string; owed: number; hasPaid: boolean }>();
  for (const { person, contribution } of entries) {
    const sums = people.get(person) ?? { name: contribution.contributor, owed: 0, hasPaid: false };
    if (contribution.status === 'paid') sums.hasPaid = true;
    else sums.owed += contribution.amount;
    people.set(person, sums);
  }
  return [...people.values()];
}

/**
 * One message for a gift's whole group. It never says how much someone has paid, and says what
 * they owe only where that is not the share.
 */
export function groupMessage(group: Group, link: string, words: Words, withNames: boolean) {
  const { funded, suggested } = progressOf(group.sums);
  const { shareAmount } = group.gift;
  const share = shareAmount ?? suggested;
  const people = withNames ? peopleOf(group) : [];
  const paid = people.filter(({ owed, hasPaid }) => hasPaid && (owed === 0 || funded));
  const pending = funded ? [] : people.filter(({ owed }) => owed > 0);
  const owing = ({ name, owed }: (typeof people)[number]) =>
    Math.abs(owed - share) > 1 ? `⬜ ${name} – ${words.money(owed)}` : `⬜ ${name}`;
  const shareLine = shareAmount ? words.share(share) : words.suggested(share);

  return [
    [words.title, ...(funded ? [] : [shareLine]), words.progress],
    paid.length > 0 ? [words.paid(paid.length), ...paid.map(({ name }) => `✅ ${name}`)] : [],
    pending.length > 0 ? [words.pending(pending.length), ...pending.map(owing)] : [],
    funded ? [words.thanks] : [words.pay, link],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
