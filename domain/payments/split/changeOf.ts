import type { Contribution } from '../../../types/contribution';
import type { Gift } from '../../../types/gift';
import type { Change } from '../../../types/records';
import type { SplitPlan } from './planSplit';

type Stamps = { today: string; newId(): string };

/** The records that carry a split out. A person's pledge keeps its id, and so its reply. */
export function changeOf(gift: Gift, plan: SplitPlan, { today, newId }: Stamps): Change {
  const contributions: Record<string, Contribution | null> = {};
  for (const { name, member, pays, owes } of plan.shares) {
    const unused = [...(member?.pledges ?? [])];
    const write = (status: Contribution['status'], amount: number) => {
      if (amount === 0) return;
      const old = unused.shift();
      if (old?.status === status && old.amount === amount) return;
      const row = old ?? { id: newId(), giftId: gift.id, contributor: name };
      const date = old?.status === status ? old.date : today;
      contributions[row.id] = { ...row, amount, status, date };
    };
    write('paid', pays);
    write('pledged', owes);
    for (const { id } of unused) contributions[id] = null;
  }
  for (const { member, isKept } of plan.absentees) {
    if (!isKept) for (const { id } of member.pledges) contributions[id] = null;
  }
  const { shareAmount = gift.shareAmount } = plan;
  const gifts = shareAmount === gift.shareAmount ? {} : { [gift.id]: { ...gift, shareAmount } };
  return { gifts, contributions };
}
