import type { WishList } from '../../types/wishList';
import { daysBetween } from '../calendar';
import { upcomingDays } from '../dates/specialDates';

/** Late gifts and payments have had time to come in. */
const WRAP_UP_AFTER_DAYS = 3;

/** Whether to offer to archive the list, and to carry what was not given. */
export const isWrapUpDue = ({ archived, wrapUpAnswered, eventDate }: WishList, today: string) =>
  !archived &&
  !wrapUpAnswered &&
  eventDate !== undefined &&
  daysBetween(eventDate, today) >= WRAP_UP_AFTER_DAYS;

/** A copy's date. One that has passed comes round again, or goes if the occasion does not. */
export function dateOfCopy({ eventDate: date, occasion }: WishList, today: string) {
  if (date === undefined || date >= today) return date;
  const isYearly = occasion === 'birthday' || occasion === 'christmas';
  return isYearly ? upcomingDays({ date, yearly: true }, today)[0] : undefined;
}

/** "Natal 2026" and "Natal" both become "Natal 2027". Undefined unless a copy is for a later year. */
export function nextYearsName(list: WishList, today: string) {
  const [year, next] = [list.eventDate, dateOfCopy(list, today)].map((date) => date?.slice(0, 4));
  if (!year || !next || year === next) return undefined;
  return list.name.includes(year) ? list.name.replace(year, next) : `${list.name} ${next}`;
}
