import { atLocalNoon, daysBetween, formatDate, toCalendarDate } from './calendar';

test('a date survives the trip through a picker', () => {
  for (const date of ['2027-05-09', '2028-02-29', '2018-11-04', '2027-12-31']) {
    expect(toCalendarDate(atLocalNoon(date))).toBe(date);
  }
});

test('days are counted on the calendar', () => {
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
  expect(daysBetween('2027-01-01', '2026-12-31')).toBe(-1);
});

test('dates read naturally in both languages', () => {
  expect(formatDate('2027-05-09', 'pt-BR')).toBe('9 de maio de 2027');
  expect(formatDate('2027-12-25', 'en')).toBe('25 December 2027');
});
