import { toCalendarDate } from '@/domain/calendar';
import { shareBackup } from '@/services/backup';
import type { Command } from '..';
import { replaceAll, saveNow } from './wholeState';

/** A restore removes the photos that an export may still be reading, so it waits for this. */
let lastExport: Promise<unknown> = Promise.resolve();

export const exportBackup =
  (onProgress: (share: number) => void): Command<ReturnType<typeof shareBackup>> =>
  (dispatch, getState) => {
    const exporting = lastExport.then(async () => {
      await dispatch(saveNow());
      const { records, preferences } = getState();
      const now = new Date();
      const name = `gift-wish-list-${toCalendarDate(now)}.json`;
      return shareBackup({ exportedAt: now.toISOString(), records, preferences }, name, onProgress);
    });
    lastExport = exporting;
    return exporting;
  };

export const restoreBackup: typeof replaceAll = (data) => async (dispatch) => {
  await lastExport;
  return dispatch(replaceAll(data));
};
