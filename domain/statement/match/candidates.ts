import { daysBetween } from '../../calendar';
import { groupBy } from '../../groupBy';
import type { Credit } from '../credit';
import { mayBePayment } from '../wording';
import { fitOf, personNamed, secondNameOf, type Fit, type Person } from './nameFit';
import { payerIn, type Payer } from './payer';

export type Pledge = {
  id: string;
  contributor: string;
  amount: number;
  date: string;
  /**
   * Paid on `date`. One marked by hand has its credit in the statement too, and that must pay nothing
   * else. One paid from a statement only shows that there is someone of this name.
   */
  paid?: 'byHand' | 'byStatement';
};

export type Owed = Pick<Pledge, 'id' | 'amount' | 'paid'> & {
  day: number;
  person: Person;
  pairs: Pair[];
};
export type Received = Omit<Credit, 'date'> & {
  index: number;
  day: number;
  payer?: Payer;
  pairs: Pair[];
};

/** A pledge and a credit whose first names may be the same. */
export type Pair = { owed: Owed; received: Received; fit: Fit; days: number };

/** Days from the pledge to the credit, within which one may be the other's at all. */
const REACH = { open: [-120, 365], byHand: [-45, 4], byStatement: [-120, 120] } as const;

export const isWithin = (days: number, span: readonly [number, number]) =>
  days >= span[0] && days <= span[1];

const dayOf = (date: string) => daysBetween('2000-01-01', date);

const startsOf = (word: string) => [2, 3, 4, 5, 6, 7].map((length) => word.slice(0, length));

function pairUp(owed: Owed, received: Received) {
  const days = received.day - owed.day;
  if (!received.payer || !isWithin(days, REACH[owed.paid ?? 'open'])) return;
  const fit = fitOf(owed.person, received.payer);
  if (!fit || (fit === 'first' && owed.amount !== received.amount)) return;
  const pair = { owed, received, fit, days };
  owed.pairs.push(pair);
  received.pairs.push(pair);
}

/** Each side, with its pairs. Only names that start alike are compared. */
export function candidatesAmong(credits: readonly Credit[], pledges: readonly Pledge[]) {
  // Named fields, not a spread: objects of one shape make the loop below several times faster.
  const owing = pledges.map(({ id, contributor, amount, date, paid }): Owed => {
    return { id, amount, paid, day: dayOf(date), person: personNamed(contributor), pairs: [] };
  });
  const receiving = credits.flatMap(({ date, amount, text, isReturned }, index): Received[] =>
    mayBePayment(text)
      ? [{ index, amount, text, isReturned, day: dayOf(date), payer: payerIn(text), pairs: [] }]
      : [],
  );
  const byAlias = groupBy(owing, ({ person }) => person.aliases);
  const byStart = groupBy(owing, ({ person }) => startsOf(person.sounds[0] ?? ''));

  for (const [sound, namesakes] of groupBy(
    receiving,
    ({ payer }) => payer?.sounds.slice(0, 1) ?? [],
  )) {
    const shorter = [sound, ...startsOf(sound)].flatMap((start) => byAlias.get(start) ?? []);
    const longer = byStart.get(startsOf(sound).at(-1) ?? '') ?? [];
    const alike = new Set([...shorter, ...longer]);
    for (const received of namesakes) {
      const bySecondName = byAlias.get(secondNameOf(received.payer) ?? '') ?? [];
      for (const owed of alike) pairUp(owed, received);
      for (const owed of bySecondName) if (!alike.has(owed)) pairUp(owed, received);
    }
  }
  return { owing, receiving };
}
