import { toCalendarDate } from '@/domain/calendar';
import { splitEvenly } from '@/domain/payments/split';
import { byId } from '@/domain/records/tables';
import type { Reply } from '@/domain/share';
import { newId } from '@/services/ids';
import type { Contribution } from '@/types/contribution';
import { commit, patch } from './commit';

const today = () => toCalendarDate(new Date());

const pledge = (id: string, giftId: string, contributor: string, amount: number): Contribution => ({
  id,
  giftId,
  contributor,
  amount,
  status: 'pledged',
  date: today(),
});

export const saveContribution = (contribution: Contribution) =>
  commit({ contributions: byId([contribution]) });

export const markPaid = (id: string) =>
  patch('contributions', id, { status: 'paid', date: today() });

export function splitAmong(giftId: string, names: string[], total: number) {
  const shares = splitEvenly(total, names.length);
  const pledges = names.map((name, index) => pledge(newId(), giftId, name, shares[index] ?? 0));
  return commit({ contributions: byId(pledges) });
}

/** Always a pledge: only the owner's bank can say that money arrived. The reply's id stops a repeat. */
export function recordPledge(
  reply: Reply & { amount: number },
  giftId: string,
  replacedId?: string,
) {
  const written = byId([pledge(reply.id, giftId, reply.guest, reply.amount)]);
  return commit({ contributions: replacedId ? { ...written, [replacedId]: null } : written });
}
