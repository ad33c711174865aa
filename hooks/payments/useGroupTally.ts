import { shallowEqual } from 'react-redux';
import { tally } from '@/domain/payments/groupGift';
import { useAppSelector } from '@/store/hooks';
import { contributionsOf } from '@/store/selectors/payments';
import type { Gift } from '@/types/gift';

/** The sums of a gift's contributions; undefined for a gift without a goal. */
export const useGroupTally = ({ id, groupGoal }: Gift) =>
  useAppSelector(
    (state) => (groupGoal ? tally(groupGoal, contributionsOf(state, id)) : undefined),
    shallowEqual,
  );
