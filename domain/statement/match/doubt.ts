import { isWithin, type Pair } from './candidates';
import { secondNameOf } from './nameFit';

export type Doubt =
  | 'returned'
  | 'amount'
  | 'early'
  | 'late'
  | 'similarName'
  | 'otherPledge'
  | 'paidByHand'
  | 'otherCredit'
  | 'otherName'
  | 'noName';

/** Days from the pledge to the credit. People often pay before the owner notes their pledge. */
const SURE = [-7, 60] as const;
export const LIKELY = [-21, 120] as const;

export const hasSameAmount = ({ owed, received }: Pair) =>
  owed.amount === received.amount && owed.paid !== 'byStatement';
const nameLength = ({ owed }: Pair) => owed.person.words.length;

/** Whether another pledge could claim this pair's credit. */
function isRivalPledge(pair: Pair, other: Pair) {
  if (other === pair || (!other.owed.paid && other.days < LIKELY[0])) return false;
  // "Ana Paula" may have paid part of her pledge, with just the amount that "Ana" owes.
  if (!hasSameAmount(other)) {
    return other.fit === 'full' && nameLength(other) > nameLength(pair);
  }
  // MARIA EDUARDA SANTOS may be "Duda" as well as "Maria Santos", though not beside "Maria Eduarda".
  const second = secondNameOf(pair.received.payer) ?? '';
  if (other.owed.person.aliases.includes(second) && !pair.owed.person.sounds.includes(second)) {
    return true;
  }
  // Nothing tells "Ana" from "Ana do RH", but "Ana Reis" is told from her by a surname.
  return other.fit !== 'first' || nameLength(pair) === 1;
}

/** Whether another credit could be this pair's pledge. */
function isRivalCredit(pair: Pair, other: Pair) {
  if (other === pair || other.fit === 'first' || !isWithin(other.days, LIKELY)) return false;
  if (hasSameAmount(other)) return true;
  // A bare first name fits two payers, and the second has no pledge of their own.
  const isSamePayer = other.received.payer?.words.join() === pair.received.payer?.words.join();
  const isExplained = other.received.pairs.some((own) => own.fit === 'full' && hasSameAmount(own));
  return nameLength(pair) === 1 && !isSamePayer && !isExplained;
}

/** Why a pair is not sure. It is sure only if name, amount and date agree, and nothing else fits. */
export function doubtAbout(pair: Pair): Doubt | undefined {
  const { owed, received, fit, days } = pair;
  if (received.isReturned) return 'returned';
  if (!hasSameAmount(pair)) return 'amount';
  if (fit !== 'full') return 'similarName';
  if (!owed.paid && !isWithin(days, SURE)) return days < 0 ? 'early' : 'late';
  const rival = received.pairs.find((other) => isRivalPledge(pair, other));
  if (rival) return rival.owed.paid && hasSameAmount(rival) ? 'paidByHand' : 'otherPledge';
  if (owed.pairs.some((other) => isRivalCredit(pair, other))) return 'otherCredit';
}
