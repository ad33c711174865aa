import { useDeferredValue, useMemo, useState } from 'react';
import {
  arrangeGifts,
  mixesGroupGifts,
  priceCaps,
  UNFILTERED,
  type Arrangement,
} from '@/domain/guest/arrange';
import { categoriesOf } from '@/domain/lists/categories';
import type { SharedGift } from '@/types/sharedList';

/** A friend's gifts as the user narrows and sorts them, and the chips that suit the list. */
export function useGiftBrowsing(gifts: readonly SharedGift[]) {
  const [filter, setFilter] = useState(UNFILTERED);
  const [order, sortBy] = useState<Arrangement['order']>('priority');
  const applied = useDeferredValue(filter);
  const shown = useMemo(() => arrangeGifts(gifts, { ...applied, order }), [gifts, applied, order]);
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
    order,
    sortBy,
    ...offered,
    narrow: (change: Partial<typeof UNFILTERED>) => setFilter((now) => ({ ...now, ...change })),
    showAll: () => setFilter(UNFILTERED),
  };
}

export type GiftBrowsing = ReturnType<typeof useGiftBrowsing>;
