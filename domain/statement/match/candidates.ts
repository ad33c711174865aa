import { daysBetween } from '../../calendar';
import type { Credit } from '../credit';
import { mayBePayment } from '../wording';
import { fitOf, personNamed, type Fit, type Person } from './nameFit';
import { payerIn, type Payer } from './payer';
import { soundOf } from './words';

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

export type Owed = Pledge & { person: Person; pairs: Pair[] };
export type Received = Credit & { index: number; payer?: Payer; pairs: Pair[] };

/** A pledge and a credit whose first names may be the same. */
export type Pair = { owed: Owed; received: Received; fit: Fit; days: number };

/** Days from the pledge to the credit, within which one may be the other's at all. */
const REACH = { open: [-120, 365], byHand: [-45, 4], byStatement: [-120, 120] } as const;

export const isWithin = (days: number, [from, to]: readonly [number, number]) =>
  days >= from && days <= to;

export function groupBy<T, Key>(items: readonly T[], keysOf: (item: T) => Iterable<Key>) {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

const PREFIXES = [2, 3, 4, 5, 6, 7];

/** Each side, with its pairs. Only names that start alike are compared. */
export function candidatesAmong(credits: readonly Credit[], pledges: readonly Pledge[]) {
  const owing = pledges.map((pledge): Owed => ({
    ...pledge,
    person: personNamed(pledge.contributor),
    pairs: [],
  }));
  const receiving = credits.flatMap((credit, index): Received[] =>
    mayBePayment(credit.text) ? [{ ...credit, index, payer: payerIn(credit.text), pairs: [] }] : [],
  );
  const byAlias = groupBy(owing, ({ person }) => person.aliases);
  const byStart = groupBy(owing, ({ person: { aliases } }) =>
    PREFIXES.map((length) => aliases[0]?.slice(0, length)),
  );

  for (const received of receiving) {
    const { payer } = received;
    if (!payer) continue;
    const sound = soundOf(payer.words[0] ?? '');
    const shortForms = [sound, ...PREFIXES.map((length) => sound.slice(0, length))];
    const longForms = payer.words.length === 1 ? (byStart.get(sound.slice(0, 7)) ?? []) : [];
    for (const owed of new Set([
      ...shortForms.flatMap((key) => byAlias.get(key) ?? []),
      ...longForms,
    ])) {
      const days = daysBetween(owed.date, received.date);
      const isInReach = isWithin(days, REACH[owed.paid ?? 'open']);
      const fit = isInReach && fitOf(owed.person, payer);
      if (!fit) continue;
      const pair = { owed, received, fit, days };
      owed.pairs.push(pair);
      received.pairs.push(pair);
    }
  }
  return { owing, receiving };
}
