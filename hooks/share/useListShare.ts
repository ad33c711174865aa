import { noteShared } from '@/store/commands/share';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { shareInputFor } from '@/store/selectors/share';
import type { WishList } from '@/types/wishList';

/** What the four kinds of share start from, and what they call once one has gone out. */
export function useListShare(current: WishList) {
  const dispatch = useAppDispatch();
  // Marking a list as shared must not encode it all over again.
  const list = useAppSelector(
    (state) => state.records.lists[current.id] ?? current,
    (a, b) => a.version === b.version,
  );
  const input = useAppSelector((state) => shareInputFor(state, list));
  const markGiven = () => void dispatch(noteShared(list));

  async function afterHandOff(handOff: Promise<boolean>) {
    if (await handOff) markGiven();
  }

  return { input, markGiven, afterHandOff };
}

export type ListShare = ReturnType<typeof useListShare>;
