import { useMemo } from 'preact/hooks';
import { judgeLink } from '../../domain/guest/seen';
import type { SharedList } from '../../types/sharedList';
import { seenSlot } from './slots';
import { useStored } from './stored';

/** This link, judged against those of the same list that this browser has opened. */
export function useSeen(list: SharedList) {
  const slot = useMemo(() => seenSlot(list.shareId), [list]);
  return { slot, ...judgeLink(useStored(slot), list) };
}
