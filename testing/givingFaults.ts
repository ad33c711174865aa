import { giversOf, totalsOfGivers } from '@/domain/givers/byPerson';
import { totalsOf } from '@/domain/payments/totals';
import { toSharedList } from '@/domain/share';
import { shareInputOf } from '@/domain/share/shareInput';

// Each gives what is wrong, as a list. The sums are written out again, so that a slip in the app's shows.

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
const rowsFor = (table, giftId) => Object.values(table).filter((row) => row.giftId === giftId);
const quantityOf = (gift) => gift?.quantity ?? 1;

const surplus = ({ gifts, claims }, id) =>
  Math.max(sum(rowsFor(claims, id), 'quantity') - quantityOf(gifts[id]), 0);

/** Gifts that an action overfilled. Lowering a quantity is a choice, and an undo may return to one. */
export const overfilled = (before, after, undoneTo) =>
  [...new Set(Object.values(after.claims).map(({ giftId }) => giftId))].filter((id) => {
    const lowered = undoneTo ? 0 : quantityOf(before.gifts[id]) - quantityOf(after.gifts[id]);
    const allowed = surplus(before, id) + Math.max(lowered, 0);
    return surplus(after, id) > Math.max(allowed, undoneTo ? surplus(undoneTo, id) : 0);
  });

/** Entries that do not stand for exactly one choice of their reply. */
export function countedTwice({ claims, contributions, replies }) {
  const logs = Object.values(replies);
  const money = Object.values(contributions);
  return [...Object.values(claims), ...money].filter(({ id, reply }) => {
    const items = logs.filter(({ mark }) => mark === reply?.mark).flatMap((log) => log.items);
    return items.length > 0 && items.filter(({ recordIds }) => recordIds.includes(id)).length !== 1;
  });
}

/** Credits that came to pay for more than they did. One credit can pay several pledges, at once. */
export function spentAgain(before, after, undoneTo) {
  const paidBy = ({ contributions }, key) =>
    Object.values(contributions).filter(({ creditKey }) => creditKey === key);
  const keys = new Set(Object.values(before.contributions).flatMap((row) => row.creditKey ?? []));
  return [...keys].filter((key) =>
    [before, undoneTo ?? before].every((earlier) =>
      paidBy(after, key).some(({ id }) => earlier.contributions[id]?.creditKey !== key),
    ),
  );
}

/** Totals that a screen or a link shows, and that are not the sum of their rows. */
export function wrongTotals(records, list) {
  const gifts = Object.values(records.gifts).filter(({ listId }) => listId === list.id);
  const isHere = ({ giftId, listId }) => (records.gifts[giftId]?.listId ?? listId) === list.id;
  const money = Object.values(records.contributions).filter(isHere);
  const paidIn = (rows) =>
    sum(
      rows.filter(({ status }) => status === 'paid'),
      'amount',
    );
  const givers = giversOf(records, list.id);
  const totals = totalsOfGivers(givers);
  const shownClaims = givers.flatMap(({ given }) => given.flatMap(({ claim }) => claim ?? []));
  const ledger = totalsOf(list.id, gifts, records.contributions);
  const shared = toSharedList(shareInputOf(records, list));
  return [
    ['money', totals.money, sum(money, 'amount')],
    ['paid', totals.paid, paidIn(money)],
    ['ledger', ledger.paid + ledger.pledged, sum(money, 'amount')],
    ['ledger paid', ledger.paid, paidIn(money)],
    [
      'claims',
      sum(shownClaims, 'quantity'),
      sum(Object.values(records.claims).filter(isHere), 'quantity'),
    ],
    ...gifts.flatMap((gift) => {
      const { taken, given = 0, group } = shared.gifts.find(({ number }) => number === gift.number);
      const claimed = sum(rowsFor(records.claims, gift.id), 'quantity');
      const towardsGoal = gift.groupGoal ? rowsFor(money, gift.id) : [];
      return [
        ['given', taken ? quantityOf(gift) : given, Math.min(claimed, quantityOf(gift))],
        ['group', group?.paid ?? 0, paidIn(towardsGoal)],
      ];
    }),
  ].filter(([, shown, rows]) => shown !== rows);
}
