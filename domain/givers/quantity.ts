import type { Claim } from '../../types/claim';
import type { SharedGift } from '../../types/sharedList';

export type Standing = Pick<SharedGift, 'quantity' | 'taken' | 'given'>;

export const quantityOf = ({ quantity = 1 }: Pick<Standing, 'quantity'>) => quantity;

export const givenBy = (claims: readonly Pick<Claim, 'quantity'>[]) =>
  claims.reduce((sum, { quantity }) => sum + quantity, 0);

/** What a gift's claims add up to, as links and cards show it. A gift closes when it is full. */
export function standingOf(
  gift: Pick<Standing, 'quantity'>,
  claims: readonly Pick<Claim, 'quantity'>[],
) {
  const given = givenBy(claims);
  const taken = given >= quantityOf(gift);
  return { taken, given: taken || given === 0 ? undefined : given };
}

export const stillWanted = (gift: Standing) =>
  gift.taken ? 0 : quantityOf(gift) - (gift.given ?? 0);

/** How many more have a giver than are wanted. Only the owner's own choice makes it positive. */
export const surplusOf = (
  gift: Pick<Standing, 'quantity'>,
  claims: readonly Pick<Claim, 'quantity'>[],
) => Math.max(givenBy(claims) - quantityOf(gift), 0);

/** What turning "taken" off removes: the one giver who has it all, or else those without a name. */
export function freedBySwitch(gift: Pick<Standing, 'quantity'>, claims: readonly Claim[]) {
  if (!standingOf(gift, claims).taken) return [];
  return claims.length === 1 ? claims : claims.filter(({ giver }) => !giver);
}
