import { useDeferredValue, useMemo, useState } from 'react';
import { arrangeGifts, mixesGroupGifts, priceCaps, UNFILTERED } from '@/domain/guest/arrange';
import { categoriesOf } from '@/domain/lists/categories';
import type { SharedGift } from '@/types/sharedList';

/** A friend's gifts as the search and chips narrow them, and the chips that suit the list. */
export function useGiftBrowsing(gifts: readonly SharedGift[]) {
  const [filter, setFilter] = useState(UNFILTERED);
  const applied = useDeferredValue(filter);
  const shown = useMemo(
    () => arrangeGifts(gifts, { ...applied, order: 'priority' }),
    [gifts, applied],
  );
  const offered = useMemo(
    () => ({
      categories: categoriesOf(gifts),
      caps: priceCaps(gifts),
      hasGroupChip: mixesGroupGifts(gifts),
    }),
    [gifts],
  );
  return {
    shown,
    filter,
    ...offered,
    narrow: (change: Partial<typeof UNFILTERED>) => setFilter((now) => ({ ...now, ...change })),
    showAll: () => setFilter(UNFILTERED),
  };
}

export type GiftBrowsing = ReturnType<typeof useGiftBrowsing>;
