import type { Contribution } from '../../types/contribution';
import { greetingName, personKey } from '../givers/samePerson';
import { groupBy } from '../groupBy';
import { hash } from '../share/hash';
import type { Credit } from './credit';
import { fitOf, personNamed } from './match/nameFit';
import { payerIn, type Payer } from './match/payer';
import { wordsOf } from './match/words';

export type KeyedCredit = Credit & { key: string; payer?: Payer };

const digest = (text: string) => hash(text).toString(36);
const dayAndAmountIn = (key: string) => key.split('.')[0];
const payerDigestIn = (key: string) => key.split('.')[1];

/**
 * A key is two digests and a count: of the day and amount, of the payer, and which of the identical
 * rows it is. Banks' own ids are missing, repeated, or new in each export.
 */
export function withKeys(credits: readonly Credit[]): KeyedCredit[] {
  const counts = new Map<string, number>();
  return credits.map((credit) => {
    const payer = payerIn(credit.text);
    const who = payer?.words ?? credit.text.match(/\d+/g) ?? wordsOf(credit.text);
    const stem = `${digest(`${credit.date} ${credit.amount}`)}.${digest(who.join(' '))}`;
    const count = (counts.get(stem) ?? 0) + 1;
    counts.set(stem, count);
    return { ...credit, payer, key: `${stem}.${count}` };
  });
}

/** Paid contributions, by the key of the credit that paid them. */
export const paidByKey = (money: readonly Contribution[]) =>
  groupBy(money, ({ status, creditKey }) => (status === 'paid' && creditKey ? [creditKey] : []));

/**
 * The credits that have paid something already, and those that may have: another export of the same
 * day can cut the name differently, or leave it out.
 */
export function findUsed(credits: readonly KeyedCredit[], money: readonly Contribution[]) {
  const paid = paidByKey(money);
  const used = new Set(credits.filter(({ key }) => paid.delete(key)));
  const maybeUsed = new Set<KeyedCredit>();
  const alike = groupBy(credits, ({ key }) => [dayAndAmountIn(key)]);
  const unexplained = new Set<string | undefined>();
  for (const [key, [contribution]] of paid) {
    const person = personNamed(contribution?.contributor ?? '');
    const [same, another] = (alike.get(dayAndAmountIn(key)) ?? []).filter(
      (credit) =>
        !used.has(credit) && credit.payer && (fitOf(person, credit.payer) ?? 'first') !== 'first',
    );
    if (same && !another) used.add(same);
    else unexplained.add(dayAndAmountIn(key));
  }
  for (const start of unexplained) alike.get(start)?.forEach((credit) => maybeUsed.add(credit));
  return { used, maybeUsed };
}

/** Tells whether a credit's payer has paid before for a namesake: for "Maria", and not "Maria (2)". */
export function namesakeTester(money: readonly Contribution[]) {
  const byPayer = groupBy(money, ({ creditKey }) => (creditKey ? [payerDigestIn(creditKey)] : []));
  return ({ key }: KeyedCredit, { contributor }: Contribution) =>
    !!byPayer
      .get(payerDigestIn(key))
      ?.some(
        (paid) =>
          personKey(paid.contributor) !== personKey(contributor) &&
          personKey(greetingName(paid.contributor)) === personKey(greetingName(contributor)),
      );
}
