import type { Contribution } from '../../types/contribution';
import { MAX_LENGTH } from '../../types/fields';
import { PARTICLES } from '../givers/nameWords';
import type { KeyedCredit } from './creditKeys';
import { wordsOf } from './match/words';
import { pledgesIn, type Line } from './review';

/** How well a pledge suits a credit: a name in common counts for more than the amount. */
function likenessTo({ text, amount }: KeyedCredit) {
  const words = new Set(wordsOf(text).filter((word) => !PARTICLES.has(word)));
  return (pledge: Contribution) =>
    2 * wordsOf(pledge.contributor).filter((word) => words.has(word)).length +
    Number(pledge.amount === amount);
}

/** Open pledges for the owner to choose from, and whether any of them suits the credit at all. */
export function choicesFor(
  credit: KeyedCredit,
  open: readonly Contribution[],
  lines: readonly Line[],
) {
  const ticked = new Set(lines.flatMap(({ isTicked, use }) => (isTicked ? pledgesIn(use) : [])));
  const likeness = likenessTo(credit);
  const ranked = open
    .filter((pledge) => !ticked.has(pledge))
    .map((pledge) => ({ pledge, score: likeness(pledge) }))
    .sort((a, b) => b.score - a.score);
  return { pledges: ranked.map(({ pledge }) => pledge), hasLikely: !!ranked[0]?.score };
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
