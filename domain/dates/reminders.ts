import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import type { ReminderLog, SpecialDate } from '../../types/specialDate';
import { atLocalNoon, daysBetween, toCalendarDate } from '../calendar';
import { upcomingDays } from './specialDates';

const REMINDER_HOUR = 9;
/** iOS keeps only 64 pending notifications. The rest wait for a later launch. */
const MAX_SCHEDULED = 60;

/** `day` is the date itself, which is `daysLeft` after the reminder. */
export type Reminder = { id: string; fireAt: Date; title: string; day: string; daysLeft: number };

const morningOf = (day: Date) =>
  new Date(day.getFullYear(), day.getMonth(), day.getDate(), REMINDER_HOUR);

/** The first 09:00 after `now`. */
export const nextMorning = (now: Date) =>
  morningOf(now) > now ? morningOf(now) : morningOf(addDays(now, 1));

/** The notice is part of the id, so that choosing another notice asks for another reminder. */
const reminderId = ({ id, noticeDays }: SpecialDate, day: string) => `${id}/${day}/${noticeDays}`;

function hasFired(id: string, log: ReminderLog, now: Date) {
  const due = log[id];
  return due !== undefined && new Date(due) <= now;
}

/** 09:00 on the day of the notice or, if that has passed, the next 09:00 up to the day itself. */
function timeFor(day: string, noticeDays: number, now: Date): Date | undefined {
  const onTime = morningOf(subDays(atLocalNoon(day), noticeDays));
  if (onTime > now) return onTime;
  const late = nextMorning(now);
  return toCalendarDate(late) <= day ? late : undefined;
}

function remindersOf(date: SpecialDate, log: ReminderLog, now: Date): Reminder[] {
  return upcomingDays(date, toCalendarDate(now)).flatMap((day) => {
    const id = reminderId(date, day);
    const fireAt = hasFired(id, log, now) ? undefined : timeFor(day, date.noticeDays, now);
    if (!fireAt) return [];
    return {
      id,
      fireAt,
      title: date.title,
      day,
      daysLeft: daysBetween(toCalendarDate(fireAt), day),
    };
  });
}

/** The reminder that a date gives next, if any. */
export const nextReminder = (date: SpecialDate, log: ReminderLog, now: Date) =>
  remindersOf(date, log, now).at(0);

/** The reminders that should be with the system now, soonest first. */
export const remindersToSchedule = (dates: readonly SpecialDate[], log: ReminderLog, now: Date) =>
  dates
    .flatMap((date) => remindersOf(date, log, now))
    .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime())
    .slice(0, MAX_SCHEDULED);

/** The part of the log that still matters: reminders that have fired for days not yet over. */
export function firedReminders(
  dates: readonly SpecialDate[],
  log: ReminderLog,
  now: Date,
): ReminderLog {
  const today = toCalendarDate(now);
  const current = new Set(
    dates.flatMap((date) => upcomingDays(date, today).map((day) => reminderId(date, day))),
  );
  return Object.fromEntries(
    Object.entries(log).filter(([id]) => current.has(id) && hasFired(id, log, now)),
  );
}
