import type { Contribution } from '../../../types/contribution';
import type { Gift } from '../../../types/gift';
import { toCalendarDate } from '../../calendar';
import { sumOf } from '../../payments/listMoney';
import type { Choice } from '../../share/choices';
import { hasArrived, isMoney } from '../entry';
import { numberOf } from './repliesIn';
import type { Option, Query } from './verdict';
import type { Worksheet } from './worksheet';

type Pledge = Choice & { amount: number };

function queryAbout(rows: Contribution[], amount: number): Query {
  const paid = sumOf(rows.filter(hasArrived));
  const more: Option = { kind: 'inAddition' };
  if (paid > 0) {
    const difference: Option[] =
      amount > paid ? [{ kind: 'difference', amount: amount - paid }] : [];
    return { kind: 'hasPaid', amount: paid, options: [{ kind: 'thatOne' }, ...difference, more] };
  }
  return {
    kind: 'hasPledge',
    amount: sumOf(rows),
    options: [
      sumOf(rows) === amount ? { kind: 'thatOne' } : { kind: 'replaceAmount', amount },
      more,
    ],
    // A share that the owner noted, and a reply for just that amount, are one thing.
    assumed: rows.some(({ reply }) => reply) ? undefined : 'thatOne',
  };
}

/**
 * The contributions that stand for a pledge, to a gift or else to the list; `undefined` while the
 * owner is asked. A reply is no proof of payment, and never changes money that was paid.
 */
export function planMoney(
  sheet: Worksheet,
  pledge: Pledge,
  gift: Gift | undefined,
  own: Contribution[],
): Contribution[] | undefined {
  const { nextId, now } = sheet.setting;
  const place = {
    giftId: gift?.id,
    listId: gift ? undefined : sheet.listId,
    inPlaceOfGift: gift && pledge.quantity ? true : undefined,
  };
  const pledgeOf = (amount: number, [first, ...rest]: Contribution[]): Contribution => {
    sheet.delete(rest);
    const row = first ?? { id: nextId(), contributor: sheet.verdict.giver };
    return { date: toCalendarDate(now), ...row, ...place, amount, status: 'pledged' };
  };

  const others = sheet.otherEntriesFor(gift).filter(isMoney);
  // A pledge that the bank statement showed as partly paid has its rest in a row without a source.
  const rest = own.some(hasArrived) ? others.filter((row) => !row.reply && !hasArrived(row)) : [];
  const rows = own.length > 0 ? [...own, ...rest] : others;
  const paid = rows.filter(hasArrived);
  const open = rows.filter((row) => !hasArrived(row));
  if (rows.length === 0 || (own.length > 0 && paid.length === 0)) {
    return [pledgeOf(pledge.amount, open)];
  }
  if (own.length > 0 && sumOf(rows) === pledge.amount) return rows;

  const about = { gift: gift?.name, name: sheet.verdict.giver };
  const answer = sheet.ask({ ...queryAbout(rows, pledge.amount), ...about }, numberOf(pledge));
  if (!answer) return undefined;
  if (answer.kind === 'inAddition') return [...own, pledgeOf(pledge.amount, [])];
  if (answer.kind === 'thatOne' && paid.length > 0) {
    sheet.delete(own.filter((row) => !hasArrived(row)));
    return paid;
  }
  return [...paid, pledgeOf(pledge.amount - sumOf(paid), open)];
}
