import { shallowEqual } from 'react-redux';
import { reminders } from '@/services/reminders';
import { reconcileReminders, type Wording } from '@/services/reminders/reconcile';
import { reminderStatus } from '@/services/reminders/status';
import type { SpecialDate } from '@/types/specialDate';
import type { Command } from '..';
import { deviceSlice } from '../slices/device';
import { commit } from './commit';

export const saveDate = (id: string, fields: Omit<SpecialDate, 'id'>) =>
  commit({ specialDates: { [id]: { id, ...fields } } });

let lastSync = Promise.resolve();

/**
 * Brings the system's reminders in line with the records, after any earlier call has finished.
 * `name` is what the system's settings call them. With `ask`, permission is requested first.
 */
export const syncReminders =
  (name: string, word: Wording, { ask = false } = {}): Command<Promise<void>> =>
  (dispatch, getState) => {
    async function sync() {
      await reminders.prepare(name);
      if (ask) await reminders.askPermission();
      const { records, device } = getState();
      const dates = Object.values(records.specialDates);
      const result = await reconcileReminders(
        reminders,
        dates,
        device.reminderLog,
        new Date(),
        word,
      );
      if (!shallowEqual(result.log, device.reminderLog)) {
        dispatch(deviceSlice.actions.remindersLogged(result.log));
      }
      return result.status;
    }
    lastSync = lastSync.then(sync).then(reminderStatus.set, () => reminderStatus.set('failed'));
    return lastSync;
  };
