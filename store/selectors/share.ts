import { createSelector } from '@reduxjs/toolkit';
import { encodeShareLink } from '@/domain/share';
import { shareInputOf } from '@/domain/share/shareInput';
import { viewerUrl } from '@/services/viewerUrl';
import type { WishList } from '@/types/wishList';
import type { RootState } from '..';

/** All that a list's link is made from. The same list gives the same object until that changes. */
export const shareInputFor = createSelector(
  [
    (_: RootState, list: WishList) => list,
    (state: RootState) => state.records.gifts,
    (state: RootState) => state.records.claims,
    (state: RootState) => state.records.contributions,
    (state: RootState) => state.preferences.ownerName,
    (state: RootState) => state.device.isPremium,
  ],
  (list, gifts, claims, contributions, ownerName, premium) => ({
    ...shareInputOf({ gifts, claims, contributions }, list, ownerName),
    premium,
  }),
);

export const linkFor = createSelector([shareInputFor], (input) =>
  encodeShareLink(input, viewerUrl()),
);
