import { shallowEqual } from 'react-redux';
import { standingOf } from '@/domain/givers/quantity';
import { useAppSelector } from '@/store/hooks';
import { claimsOf } from '@/store/selectors/givers';
import type { Gift } from '@/types/gift';

/** Whether one of the owner's gifts is taken, or how many of it are. */
export const useStanding = (gift: Gift) =>
  useAppSelector((state) => standingOf(gift, claimsOf(state, gift.id)), shallowEqual);
