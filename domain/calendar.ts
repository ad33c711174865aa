import type { Language } from '../types/fields';

const DAY_MS = 86_400_000;
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day that `moment` falls on where the user is, as `YYYY-MM-DD`. */
export const toCalendarDate = (moment: Date) =>
  `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;

/** Local noon of a calendar date. `new Date('2027-12-25')` is 24 December in São Paulo. */
export const atLocalNoon = (date: string) => new Date(`${date}T12:00:00`);

/** Whole days from one calendar date to another; negative when `to` is earlier. */
export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

const MONTHS = {
  'pt-BR':
    'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  en: 'January February March April May June July August September October November December',
};

const joined = (parts: unknown[], language: Language) =>
  parts.join(language === 'en' ? ' ' : ' de ');

/** `9 de maio` or `9 May`. It never passes through a time zone. */
export function formatDayAndMonth(date: string, language: Language): string {
  const [, month = 1, day] = date.split('-').map(Number);
  return joined([day, MONTHS[language].split(' ')[month - 1]], language);
}

/** `9 de maio de 2027` or `9 May 2027`. */
export const formatDate = (date: string, language: Language) =>
  joined([formatDayAndMonth(date, language), parseInt(date)], language);
