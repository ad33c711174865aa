import { asRestored } from '@/domain/backup/asRestored';
import type { Command } from '..';
import { EMPTY_STATE, type SavedState } from '../persistence/format';
import { deviceSlice } from '../slices/device';
import { preferencesSlice } from '../slices/preferences';
import { recordsWritten } from '../slices/records';
import { sweepPhotos } from './photos';

/** Call before anything that may get the app killed: a picker, a share sheet, the background. */
export const saveNow =
  (): Command<Promise<boolean>> =>
  (_dispatch, _getState, { flush }) =>
    flush();

export const saveBeforeBackground =
  (): Command<Promise<void>> =>
  async (_dispatch, _getState, { flush, stateStorage }) => {
    if (await flush()) await stateStorage.refreshLastGoodCopy();
  };

/** Writes the new data to the device first and switches last. False means that nothing changed. */
export const replaceAll =
  (data: Omit<SavedState, 'device'>): Command<Promise<boolean>> =>
  async (dispatch, getState, { flush, stateStorage }) => {
    await flush();
    const device = { ...getState().device, giftDraft: undefined };
    const next = asRestored({ ...data, device }, getState(), new Date());
    if (!(await stateStorage.replace(next))) {
      await flush();
      return false;
    }
    dispatch(recordsWritten(next.records));
    dispatch(preferencesSlice.actions.written(next.preferences));
    dispatch(deviceSlice.actions.giftDraftKept(undefined));
    await dispatch(sweepPhotos());
    return true;
  };

export const eraseAll = () => replaceAll(EMPTY_STATE);
