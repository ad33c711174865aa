import { firedReminders, remindersToSchedule, type Reminder } from '@/domain/dates/reminders';
import type { ReminderLog, SpecialDate } from '@/types/specialDate';
import type { Reminders } from './types';

export type Wording = (reminder: Reminder) => { title: string; body: string };

/**
 * Leaves the system with exactly the reminders that `dates` call for, and returns the new log.
 * Pending ones are handed over again each time: Android forgets its alarms on a force stop while
 * still listing them, and 09:00 moves with the time zone.
 */
export async function reconcileReminders(
  reminders: Reminders,
  dates: readonly SpecialDate[],
  previousLog: ReminderLog,
  now: Date,
  word: Wording,
) {
  const permission = await reminders.permission();
  const wanted = permission === 'granted' ? remindersToSchedule(dates, previousLog, now) : [];
  const log = firedReminders(dates, previousLog, now);

  // One that is due and still listed stays: Android may deliver it some minutes late.
  const keep = new Set([...Object.keys(log), ...wanted.map(({ id }) => id)]);
  for (const id of await reminders.scheduledIds()) {
    if (!keep.has(id)) await reminders.cancel(id);
  }

  let hasFailed = false;
  for (const reminder of wanted) {
    const { id, fireAt } = reminder;
    const { title, body } = word(reminder);
    try {
      await reminders.schedule(id, fireAt, title, body);
      log[id] = fireAt.toISOString();
    } catch {
      hasFailed = true;
    }
  }
  return { log, status: hasFailed ? ('failed' as const) : permission };
}
