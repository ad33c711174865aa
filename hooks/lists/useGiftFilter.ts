import { useMemo, useState } from 'react';
import { searchGifts } from '@/domain/guest/search';
import { useAppSelector } from '@/store/hooks';
import { sortedGiftsOf, takenGiftIdsOf } from '@/store/selectors/gifts';
import { useCategoryFilter } from './useCategoryFilter';

/** From here on a list no longer fits a screen or two, and gets its search and counts. */
const LONG_LIST = 12;

export type Standing = 'wanted' | 'taken';

/** The owner's view of a list's gifts. No filter hides a gift that has just been saved. */
export function useGiftFilter(listId: string) {
  const gifts = useAppSelector((state) => sortedGiftsOf(state, listId));
  const takenIds = useAppSelector((state) => takenGiftIdsOf(state, listId));
  const { shown: inCategory, filter: byCategory } = useCategoryFilter(gifts);
  /** Undefined while the search is closed. */
  const [search, setSearch] = useState<string>();
  const [standing, setStanding] = useState<Standing>();
  const [seen, setSeen] = useState(gifts);

  const { found, wanted, taken } = useMemo(() => {
    const found = search ? searchGifts(inCategory, search) : inCategory;
    return {
      found,
      wanted: found.filter(({ id }) => !takenIds.has(id)),
      taken: found.filter(({ id }) => takenIds.has(id)),
    };
  }, [inCategory, search, takenIds]);
  const shown = standing ? { wanted, taken }[standing] : found;

  function clearChips() {
    byCategory.choose('');
    setStanding(undefined);
  }
  function clear() {
    clearChips();
    setSearch(undefined);
  }

  const isLong = gifts.length >= LONG_LIST;
  const hasCounts = isLong && takenIds.size > 0;
  if (standing && !hasCounts) setStanding(undefined);
  if (seen !== gifts) {
    setSeen(gifts);
    const oldOrShown = shown.length < gifts.length && new Set([...seen, ...shown]);
    if (oldOrShown && gifts.some((gift) => !oldOrShown.has(gift))) clear();
  }

  const counts = hasCounts ? { wanted: wanted.length, taken: taken.length } : undefined;
  return {
    gifts,
    shown,
    isLong,
    search,
    setSearch,
    byCategory,
    standing,
    setStanding,
    counts,
    clearChips,
    clear,
  };
}

export type GiftFilter = ReturnType<typeof useGiftFilter>;
