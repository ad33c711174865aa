import { progressOf } from '../../domain/payments/groupGift';
import type { SharedGift } from '../../types/sharedList';
import { useTexts } from '../texts';

export type Group = NonNullable<SharedGift['group']>;

export function Progress({ group }: { group: Group }) {
  const { t, money } = useTexts();
  const { percent } = progressOf(group);
  return (
    <div className="progress">
      <div role="progressbar" aria-label={t.gift.progress} aria-valuenow={percent}>
        <i style={{ width: `${percent}%` }} />
      </div>
      <span className="hint">{t.gift.paidOf(money(group.paid), money(group.goal))}</span>
      <b>{percent}%</b>
    </div>
  );
}
