import { useMemo } from 'react';
import { shareInputOf } from '@/domain/share/shareInput';
import { markShared } from '@/store/commands/lists';
import { updatePreferences } from '@/store/commands/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { WishList } from '@/types/wishList';

/** What the four kinds of share start from, and what they call once one has gone out. */
export function useListShare(current: WishList) {
  const dispatch = useAppDispatch();
  const gifts = useAppSelector((state) => state.records.gifts);
  const claims = useAppSelector((state) => state.records.claims);
  const contributions = useAppSelector((state) => state.records.contributions);
  const ownerName = useAppSelector((state) => state.preferences.ownerName);
  const premium = useAppSelector((state) => state.device.isPremium);
  // Marking a list as shared must not encode it all over again.
  const list = useAppSelector(
    (state) => state.records.lists[current.id] ?? current,
    (a, b) => a.version === b.version,
  );
  const input = useMemo(
    () => ({ ...shareInputOf({ gifts, claims, contributions }, list, ownerName), premium }),
    [list, gifts, claims, contributions, ownerName, premium],
  );

  async function afterHandOff(handOff: Promise<boolean>) {
    if (!(await handOff)) return false;
    dispatch(markShared(list.id, list.version));
    if (list.pixKey) dispatch(updatePreferences({ pixNoticeSeen: true }));
    return true;
  }

  return { input, afterHandOff };
}

export type ListShare = ReturnType<typeof useListShare>;
