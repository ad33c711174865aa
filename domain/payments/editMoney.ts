import type { Claim } from '../../types/claim';
import type { Contribution } from '../../types/contribution';
import type { Change, Records } from '../../types/records';
import { standingOf, stillWanted } from '../givers/quantity';
import { personKey } from '../givers/samePerson';
import { where } from '../records/tables';

export type MoneyFields = Pick<
  Contribution,
  'id' | 'giftId' | 'contributor' | 'amount' | 'status' | 'date'
> & { listId: string };

const isFrom = ({ contributor }: Contribution, { giver }: Claim) =>
  giver !== undefined && personKey(giver) === personKey(contributor);

const claimBehind = ({ claims }: Records, money: Contribution) =>
  money.inPlaceOfGift && money.giftId
    ? where(claims, 'giftId', money.giftId).find((claim) => isFrom(money, claim))
    : undefined;

/** A gift is free again once the last of a person's money in its place has gone. */
function released(records: Records, money: Contribution | undefined): Change['claims'] {
  const claim = money && claimBehind(records, money);
  if (!claim) return {};
  const hasMore = where(records.contributions, 'giftId', claim.giftId).some(
    (other) => other.id !== money.id && isFrom(other, claim),
  );
  return hasMore ? {} : { [claim.id]: null };
}

/** The value of a gift takes it off the list: as many as the money buys, while any are wanted. */
function claimed(records: Records, money: Contribution, stamp: Stamp): Change['claims'] {
  const gift = records.gifts[money.giftId ?? ''];
  if (!gift || !money.inPlaceOfGift || claimBehind(records, money)) return {};
  const wanted = stillWanted({
    ...gift,
    ...standingOf(gift, where(records.claims, 'giftId', gift.id)),
  });
  if (wanted === 0) return {};
  const bought = gift.price ? Math.floor(money.amount / gift.price) : 1;
  const claim: Claim = {
    ...stamp,
    giftId: gift.id,
    giver: money.contributor,
    quantity: Math.min(Math.max(bought, 1), wanted),
    received: false,
    thanked: false,
  };
  return { [claim.id]: claim };
}

/** For the claim that a change may have to make. */
type Stamp = Pick<Claim, 'id' | 'createdAt'>;

/** Adds or edits a contribution. Money for a gift without a goal is in place of that gift. */
export function savingOf(records: Records, fields: MoneyFields, stamp: Stamp): Change {
  const { id, giftId, listId, status } = fields;
  const stored = records.contributions[id];
  const stays = stored !== undefined && stored.giftId === giftId;
  const gift = records.gifts[giftId ?? ''];
  const money: Contribution = {
    ...stored,
    ...fields,
    giftId,
    listId: giftId ? undefined : listId,
    inPlaceOfGift: (gift && !gift.groupGoal) || (stays && stored.inPlaceOfGift) || undefined,
    // A credit that no longer pays this pledge may pay another.
    creditKey: status === 'paid' ? stored?.creditKey : undefined,
  };
  const contributions = { [id]: money };
  if (!stays) {
    return {
      contributions,
      claims: { ...released(records, stored), ...claimed(records, money, stamp) },
    };
  }
  const claim = stored.contributor !== money.contributor && claimBehind(records, stored);
  return {
    contributions,
    claims: claim ? { [claim.id]: { ...claim, giver: money.contributor } } : {},
  };
}

export const deletionOf = (records: Records, id: string): Change => ({
  contributions: { [id]: null },
  claims: released(records, records.contributions[id]),
});
