import { addYears } from 'date-fns/addYears';
import type { SpecialDate } from '../../types/specialDate';
import { atLocalNoon, toCalendarDate } from '../calendar';
import { compareText } from '../order';

const yearOf = (date: string) => Number(date.slice(0, 4));

/** So that a yearly date goes on reminding someone who does not open the app. */
const YEARS_AHEAD = [0, 1, 2, 3, 4, 5];

/** The days from `today` on that a date falls on, soonest first. */
export function upcomingDays(
  { date, yearly }: Pick<SpecialDate, 'date' | 'yearly'>,
  today: string,
): string[] {
  const yearsSince = yearOf(today) - yearOf(date);
  // Counting from the original date brings 29 February back in leap years.
  const inYear = (ahead: number) =>
    yearsSince + ahead > 0 ? toCalendarDate(addYears(atLocalNoon(date), yearsSince + ahead)) : date;
  const days = yearly ? [...new Set(YEARS_AHEAD.map(inYear))] : [date];
  return days.filter((day) => day >= today);
}

export type DateWithNext = { date: SpecialDate; next: string | undefined };

/** Soonest first; dates that are over come last, the most recent on top. */
export function soonestFirst(dates: readonly SpecialDate[], today: string): DateWithNext[] {
  return dates
    .map((date) => ({ date, next: upcomingDays(date, today)[0] }))
    .sort((a, b) => {
      if (a.next && b.next) {
        return compareText(a.next, b.next) || compareText(a.date.title, b.date.title);
      }
      return a.next ? -1 : b.next ? 1 : compareText(b.date.date, a.date.date);
    });
}
