import { soonestFirst, upcomingDays } from './specialDates';

const yearly = (date) => ({ title: date, date, yearly: true });
const once = (date) => ({ title: date, date, yearly: false });

test('29 February is the 28th in other years, and comes back in leap years', () => {
  expect(upcomingDays(yearly('2000-02-29'), '2027-01-06').slice(0, 3)).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2029-02-28',
  ]);
});

test('a yearly date does not occur before its first year', () => {
  expect(upcomingDays(yearly('2028-05-09'), '2027-01-06').slice(0, 2)).toEqual([
    '2028-05-09',
    '2029-05-09',
  ]);
  expect(upcomingDays(yearly('9999-12-31'), '2027-01-06')).toEqual(['9999-12-31']);
});

test('today comes first, and dates that are over come last', () => {
  const dates = ['2020-01-01', '2027-01-05', '2027-03-01', '2027-01-06'].map(once);
  const sorted = soonestFirst([yearly('1990-01-05'), ...dates], '2027-01-06');
  expect(sorted.map(({ date, next }) => [date.date, next])).toEqual([
    ['2027-01-06', '2027-01-06'],
    ['2027-03-01', '2027-03-01'],
    ['1990-01-05', '2028-01-05'],
    ['2027-01-05', undefined],
    ['2020-01-01', undefined],
  ]);
});
