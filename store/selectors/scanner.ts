import { createSelector } from '@reduxjs/toolkit';
import { isUnnamed } from '@/domain/scanner/unnamed';
import { giftsOf } from './gifts';

/** In the order in which they were scanned. */
export const unnamedGiftsOf = createSelector([giftsOf], (gifts) =>
  gifts.filter(isUnnamed).sort((a, b) => a.number - b.number),
);
