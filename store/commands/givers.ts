import { changeOf, hasArrived, withGiver, type Entry } from '@/domain/givers/entry';
import { freedBySwitch, standingOf, stillWanted, surplusOf } from '@/domain/givers/quantity';
import type { RepliesPlan } from '@/domain/givers/replies/planReplies';
import { personKey } from '@/domain/givers/samePerson';
import { newId } from '@/services/ids';
import type { Claim } from '@/types/claim';
import type { Command, RootState } from '..';
import { claimsOf } from '../selectors/givers';
import { contributionsOf } from '../selectors/payments';
import { CHANGED_SINCE, commit, INVALID, MISSING, patch, type Outcome } from './commit';

type ClaimFields = Pick<Claim, 'id' | 'giftId' | 'giver' | 'quantity'>;

/** The money that a claim's giver sends instead of buying the gift. */
const valueSentFor = (state: RootState, { giftId, giver = '' }: Claim) =>
  contributionsOf(state, giftId).filter(
    (money) => money.inPlaceOfGift && personKey(money.contributor) === personKey(giver),
  );

/** Adds or corrects an entry. It passes the gift's quantity only if the owner has said that it may. */
export const saveClaim =
  (fields: ClaimFields, { mayPass = false } = {}): Command<Outcome> =>
  (dispatch, getState) => {
    const state = getState();
    const gift = state.records.gifts[fields.giftId];
    if (!gift) return MISSING;
    const stored = state.records.claims[fields.id];
    const createdAt = new Date().toISOString();
    const claim = { received: false, thanked: false, createdAt, ...stored, ...fields };
    const claims = claimsOf(state, gift.id);
    const next = [...claims.filter((other) => other !== stored), claim];
    if (!mayPass && surplusOf(gift, next) > surplusOf(gift, claims)) return INVALID;
    const { giver } = claim;
    const money =
      stored && giver ? valueSentFor(state, stored).map((row) => withGiver(row, giver)) : [];
    return dispatch(commit(changeOf([claim, ...money])));
  };

/** A pledge of the gift's value goes with its giver's last claim. Money that was paid stays. */
export const removeClaims =
  (ids: readonly string[]): Command<Outcome> =>
  (dispatch, getState) => {
    const claims = ids.flatMap((id) => getState().records.claims[id] ?? []);
    if (claims.length === 0) return MISSING;
    const hasAnother = ({ giftId, giver }: Claim) =>
      claimsOf(getState(), giftId).some(
        (other) => other.giver === giver && !ids.includes(other.id),
      );
    const money = claims.flatMap((claim) =>
      hasAnother(claim) ? [] : valueSentFor(getState(), claim),
    );
    return dispatch(commit(changeOf([], [...claims, ...money.filter((row) => !hasArrived(row))])));
  };

/** Gives all that is still wanted to a giver without a name, or takes that back. */
export const setTaken =
  (giftId: string, taken: boolean): Command<Outcome> =>
  (dispatch, getState) => {
    const gift = getState().records.gifts[giftId];
    if (!gift) return MISSING;
    const claims = claimsOf(getState(), giftId);
    const quantity = stillWanted({ ...gift, ...standingOf(gift, claims) });
    const freed = freedBySwitch(gift, claims).map(({ id }) => id);
    if (taken && quantity > 0) return dispatch(saveClaim({ id: newId(), giftId, quantity }));
    return dispatch(!taken && freed.length > 0 ? removeClaims(freed) : commit({}));
  };

export const setReceived = (id: string, received: boolean) => patch('claims', id, { received });

const editEntries =
  (ids: readonly string[], edit: (entry: Entry) => Entry): Command<Outcome> =>
  (dispatch, getState) => {
    const { claims, contributions } = getState().records;
    const entries = ids.flatMap((id) => claims[id] ?? contributions[id] ?? []);
    return entries.length > 0 ? dispatch(commit(changeOf(entries.map(edit)))) : MISSING;
  };

export const setThanked = (ids: readonly string[], thanked: boolean) =>
  editEntries(ids, (entry) => ({ ...entry, thanked }));

export const renameGiver = (ids: readonly string[], name: string) =>
  editEntries(ids, (entry) => withGiver(entry, name));

/** A plan holds only for the records that it was made from, so a second tap records nothing. */
export const recordReplies =
  ({ change, basis }: RepliesPlan): Command<Outcome> =>
  (dispatch, getState) =>
    getState().records === basis ? dispatch(commit(change)) : CHANGED_SINCE;
