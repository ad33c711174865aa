import type { Contribution } from '../../types/contribution';
import type { Change, Records } from '../../types/records';
import { where } from '../records/tables';
import type { Entry } from './entry';
import { surplusOf } from './quantity';

function surplusIn({ gifts, claims }: Records, giftId: string) {
  const gift = gifts[giftId];
  return gift ? surplusOf(gift, where(claims, 'giftId', giftId)) : 0;
}

const standsForReply = ({ replies }: Records, { id, reply }: Entry) =>
  where(replies, 'mark', reply?.mark ?? '').some(({ items }) =>
    items.some(({ recordIds }) => recordIds.includes(id)),
  );

/** Whether the bank credit behind a payment has paid for something else in the meantime. */
const isSpentSince = (then: Records, next: Records, { creditKey }: Contribution) =>
  creditKey !== undefined &&
  where(next.contributions, 'creditKey', creditKey).some(
    ({ id }) => then.contributions[id]?.creditKey !== creditKey,
  );

const rowsIn = <T>(writes: Record<string, T | null> = {}) =>
  Object.values(writes).filter((row) => row !== null);

/**
 * Whether an undo clashes with what was recorded after its change: it would give a gift more givers
 * than the owner ever allowed, or bring back an entry whose reply or credit has counted again.
 */
export function isStaleUndo(undo: Change, states: Record<'then' | 'now' | 'next', Records>) {
  const { then, now, next } = states;
  const [claims, money] = [rowsIn(undo.claims), rowsIn(undo.contributions)];
  const giftIds = new Set([
    ...Object.keys(undo.gifts ?? {}),
    ...claims.map(({ giftId }) => giftId),
  ]);
  return (
    [...giftIds].some(
      (id) => surplusIn(next, id) > Math.max(surplusIn(then, id), surplusIn(now, id)),
    ) ||
    [...claims, ...money].some(
      (entry) => standsForReply(then, entry) && !standsForReply(next, entry),
    ) ||
    money.some((row) => isSpentSince(then, next, row))
  );
}
