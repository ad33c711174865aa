import { applyChange } from '@/domain/records/change';
import { raiseVersions } from '@/domain/records/listVersions';
import { preferencesSchema, type Preferences } from '@/types/settings';
import type { WishList } from '@/types/wishList';
import type { Command } from '..';
import { deviceSlice } from '../slices/device';
import { preferencesSlice } from '../slices/preferences';
import { recordsWritten } from '../slices/records';

const reissueLists =
  (isAffected: (list: WishList) => boolean): Command =>
  (dispatch, getState) => {
    const { records } = getState();
    const lists = Object.values(records.lists).filter(isAffected);
    dispatch(recordsWritten(applyChange(records, raiseVersions(lists, new Date()))));
  };

export const updatePreferences =
  (patch: Partial<Preferences>): Command =>
  (dispatch, getState) => {
    const before = getState().preferences;
    const after = preferencesSchema.parse({ ...before, ...patch });
    dispatch(preferencesSlice.actions.written(after));
    if (after.ownerName !== before.ownerName) dispatch(reissueLists(() => true));
  };

export const setPremium =
  (isPremium: boolean): Command =>
  (dispatch, getState) => {
    if (isPremium === getState().device.isPremium) return;
    dispatch(deviceSlice.actions.premiumChanged(isPremium));
    // Their links gain or lose the Pix background.
    dispatch(reissueLists((list) => list.pixKey !== undefined));
  };
