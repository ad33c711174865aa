import { PARTICLES } from '../../givers/nameWords';
import { groupBy } from '../../groupBy';
import type { Credit } from '../credit';
import {
  candidatesAmong,
  isWithin,
  type Owed,
  type Pair,
  type Pledge,
  type Received,
} from './candidates';
import { doubtAbout, hasSameAmount, LIKELY, type Doubt } from './doubt';
import { wordsOf } from './words';

export type Match = { pledgeId: string; credit: number; sure: boolean; doubt?: Doubt };

const FIT_RANK = { full: 0, close: 1, first: 2 };

/** With another amount or at a far date, only a full name is worth proposing. */
const isWorthProposing = (pair: Pair) =>
  pair.owed.paid
    ? hasSameAmount(pair)
    : (hasSameAmount(pair) && (pair.fit === 'full' || isWithin(pair.days, LIKELY))) ||
      (pair.fit === 'full' && isWithin(pair.days, LIKELY));

const rankOf = (pair: Pair) =>
  (hasSameAmount(pair) ? 0 : 4) + FIT_RANK[pair.fit] + (isWithin(pair.days, LIKELY) ? 0 : 8);

const bestFirst = (a: Pair, b: Pair) =>
  rankOf(a) - rankOf(b) ||
  b.owed.person.words.length - a.owed.person.words.length ||
  Number(!!a.owed.paid) - Number(!!b.owed.paid) ||
  Math.abs(a.days) - Math.abs(b.days);

const isNear = (owed: Owed, { day }: Received) => isWithin(day - owed.day, LIKELY);
const theOnly = <T>(items: readonly T[] = []) => (items.length === 1 ? items[0] : undefined);

/** At most one credit for each pledge, and one pledge for each credit. */
export function matchPayments(credits: readonly Credit[], pledges: readonly Pledge[]): Match[] {
  const { owing, receiving } = candidatesAmong(credits, pledges);
  const matches: Match[] = [];
  const taken = new Set<Owed | Received>();
  const isFree = (side: Owed | Received) => !taken.has(side);
  function propose(owed: Owed, received: Received, doubt: Doubt | undefined) {
    taken.add(owed).add(received);
    matches.push({ pledgeId: owed.id, credit: received.index, sure: !doubt, doubt });
  }

  function proposeAmong(isWanted: (pair: Pair) => boolean) {
    const pairs = owing.filter(isFree).flatMap((owed) => owed.pairs.filter(isWanted));
    for (const pair of pairs.filter(isWorthProposing).sort(bestFirst)) {
      const { owed, received } = pair;
      if (isFree(owed) && isFree(received)) propose(owed, received, doubtAbout(pair));
    }
  }
  // Pairs that share only a first name are the most by far, and few are left after the others.
  proposeAmong(({ fit }) => fit !== 'first');
  proposeAmong(({ owed, received }) => !owed.paid && isFree(received));
  proposeAmong(({ received }) => isFree(received));

  // What is left is only a hint, and is given only where it points to one pledge and one credit.
  function proposeBy(keysOf: (amount: number, words: string[]) => string[], doubt?: Doubt) {
    const keysOfOwed = ({ amount, person }: Owed) => keysOf(amount, person.words);
    const open = groupBy(
      owing.filter((owed) => isFree(owed) && !owed.paid),
      keysOfOwed,
    );
    const unused = groupBy(receiving.filter(isFree), ({ amount, text }) =>
      keysOf(amount, wordsOf(text)),
    );
    for (const [key, group] of open) {
      const owed = theOnly(group);
      const received = owed && theOnly(unused.get(key)?.filter((one) => isNear(owed, one)));
      if (!owed || !received || !isFree(owed) || !isFree(received)) continue;
      propose(owed, received, doubt ?? (received.payer ? 'otherName' : 'noName'));
    }
  }
  const isTelling = (word: string) => word.length > 2 && !PARTICLES.has(word);
  proposeBy((amount, words) => words.filter(isTelling).map((word) => amount + word), 'similarName');
  proposeBy((amount) => [String(amount)]);
  return matches;
}
