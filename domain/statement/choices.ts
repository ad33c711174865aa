import type { Contribution } from '../../types/contribution';
import { MAX_LENGTH } from '../../types/fields';
import type { KeyedCredit } from './creditKeys';
import { PARTICLES, wordsOf } from './match/words';

/** Open pledges for the owner to choose from: first a name in the credit, then its amount. */
export function likeliestFirst(pledges: readonly Contribution[], { text, amount }: KeyedCredit) {
  const words = new Set(wordsOf(text).filter((word) => !PARTICLES.has(word)));
  const scoreOf = (pledge: Contribution) =>
    2 * wordsOf(pledge.contributor).filter((word) => words.has(word)).length +
    Number(pledge.amount === amount);
  return pledges
    .map((pledge) => ({ pledge, score: scoreOf(pledge) }))
    .sort((a, b) => b.score - a.score)
    .map(({ pledge }) => pledge);
}

/** `JOÃO DA SILVA` as a person would write it. */
export const contributorOf = ({ payer }: KeyedCredit) =>
  (payer?.name ?? '')
    .toLowerCase()
    .replace(/[^\s'-]+/g, (word) =>
      PARTICLES.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
    )
    .slice(0, MAX_LENGTH.label)
    .trim();
