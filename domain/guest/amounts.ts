import { MAX_CENTAVOS, MAX_QUANTITY } from '../../types/fields';
import type { GuestMemory } from '../../types/guestMemory';
import type { SharedGift } from '../../types/sharedList';
import { progressOf } from '../payments/groupGift';
import type { Choice } from '../share/choices';
import { sharesOf } from './gift';
import { choiceFor, draftFor } from './memory';

const ROUND_AMOUNTS = [10, 20, 30, 50, 100, 200].map((reais) => reais * 100);
/** Above this, finishing a gift alone is not something to put under a guest's thumb. */
const MAX_REST_OFFERED = 50_000;

/** Amounts to tap, for a group gift or the whole list. `rest` is all that is missing, if little. */
export function amountsFor(gift: SharedGift | undefined) {
  const remaining = gift?.group ? progressOf(gift.group).remaining : Infinity;
  return {
    round: ROUND_AMOUNTS.filter((amount) => amount < remaining).slice(-3),
    rest: remaining > 0 && remaining <= MAX_REST_OFFERED ? remaining : undefined,
  };
}

/** Whether `amount` passes what was missing. The last share may be a little more, by rounding. */
export function isTooMuch(gift: SharedGift | undefined, amount: number) {
  if (!gift?.group) return false;
  const shares = sharesOf(gift);
  return amount > (shares ? shares.left * shares.amount : progressOf(gift.group).remaining);
}

/** What to send by Pix instead of buying the gift. Absent where that is not on offer. */
export function valueOf({ price, group }: SharedGift, quantity: number) {
  const value = group ? 0 : (price ?? 0) * quantity;
  return value > 0 && value <= MAX_CENTAVOS ? value : undefined;
}

/**
 * What a gift's form opens with. Its amount is the guest's own or one share that the owner set,
 * and never a guess. Without a gift, it is money for the list as a whole. `most` is `mostOf` it.
 */
export function openingChoice(
  memory: GuestMemory,
  gift: SharedGift | undefined,
  most = MAX_QUANTITY,
): Choice {
  const own = draftFor(memory, gift) ?? choiceFor(memory.items, gift);
  if (!gift) return { amount: own?.amount };
  const named = { gift: { number: gift.number, name: gift.name } };
  if (gift.group) return { ...named, amount: own ? own.amount : gift.shareAmount };
  if (!own?.quantity) return { ...named, quantity: 1 };
  if (own.quantity <= most) return { ...own, ...named };
  return { ...named, quantity: most, amount: own.amount && valueOf(gift, most) };
}
