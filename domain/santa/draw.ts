import { fail, ok, type Result } from '../../types/result';
import { MIN_PARTICIPANTS, type Pair } from '../../types/santa';
import { dealInto, makeDice, shuffled, type Dice, type FillRandom } from './dice';
import { chooseInTurn, findMatching, type Allowed, type Matching } from './matching';

const MAX_SHUFFLES = 10_000;

/** Each giver's receiver. */
type Matches = Record<string, string>;

function allowedReceivers(ids: readonly string[], exclusions: readonly Pair[]): Allowed {
  const allowed = new Map(ids.map((id) => [id, new Set(ids.filter((other) => other !== id))]));
  for (const { giverId, receiverId } of exclusions) allowed.get(giverId)?.delete(receiverId);
  return allowed;
}

/** Keeps the first valid shuffle, so that every valid draw is equally likely. */
function byShuffling(allowed: Allowed, dice: Dice, shuffles: number): Matches | undefined {
  const givers = [...allowed.keys()];
  const choices = [...allowed.values()];
  const deck = [...givers];
  for (let shuffle = 0; shuffle < shuffles; shuffle++) {
    // A shuffle is dropped at its first broken rule; dealing the rest could not save it.
    if (choices.every((receivers, place) => receivers.has(dealInto(deck, place, dice)))) {
      return Object.fromEntries(givers.map((giver, place) => [giver, deck[place] as string]));
    }
  }
  return undefined;
}

/** Both the turns and the choices are shuffled, so the order of entry favours nobody. */
function byBacktracking(allowed: Allowed, matching: Matching, dice: Dice): Matches {
  const turns = shuffled(allowed, dice).map(
    ([giver, receivers]) => [giver, shuffled(receivers, dice)] as const,
  );
  chooseInTurn(turns, allowed, matching);
  return Object.fromEntries([...matching].map(([receiver, giver]) => [giver, receiver]));
}

/** Draws who gives to whom. Nobody draws themselves, and no giver draws someone they exclude. */
export function drawMatches(
  ids: readonly string[],
  exclusions: readonly Pair[],
  fillRandom: FillRandom,
  { shuffles = MAX_SHUFFLES } = {},
): Result<Matches, 'tooFew' | 'impossible'> {
  const allowed = allowedReceivers(ids, exclusions);
  if (allowed.size < MIN_PARTICIPANTS) return fail('tooFew');
  const matching = findMatching(allowed);
  if (!matching) return fail('impossible');

  const dice = makeDice(fillRandom);
  return ok(byShuffling(allowed, dice, shuffles) ?? byBacktracking(allowed, matching, dice));
}
