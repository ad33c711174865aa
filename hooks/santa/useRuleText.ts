import type { PairRule } from '@/domain/santa/group';
import { useAppSelector } from '@/store/hooks';
import { useTexts } from '../useTexts';

/** Puts a pair's exclusion in words. */
export function useRuleText() {
  const { t } = useTexts();
  const people = useAppSelector((state) => state.records.participants);
  return ({ giverId, receiverId, bothWays }: PairRule) =>
    t(bothWays ? 'santa.exclusion.mutual' : 'santa.exclusion.oneWay', {
      giver: people[giverId]?.name ?? '',
      receiver: people[receiverId]?.name ?? '',
    });
}
