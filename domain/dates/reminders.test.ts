import { execFileSync } from 'node:child_process';

// [what, date, yearly, days of notice, local time now, local time of the reminder]
const CASES = [
  ['on time', '2027-05-09', false, 7, '2027-01-06T15:00', '2027-05-02T09:00'],
  ['no notice', '2027-05-09', false, 0, '2027-01-06T15:00', '2027-05-09T09:00'],
  ['60 days', '2027-05-09', false, 60, '2027-01-06T15:00', '2027-03-10T09:00'],
  ['across New Year', '1990-01-03', true, 7, '2027-06-01T15:00', '2027-12-27T09:00'],
  ['29 February, leap year', '2000-02-29', true, 0, '2027-06-01T15:00', '2028-02-29T09:00'],
  ['29 February, other year', '2000-02-29', true, 0, '2027-01-06T15:00', '2027-02-28T09:00'],
  ['notice before 28 February', '2000-02-29', true, 1, '2027-01-06T15:00', '2027-02-27T09:00'],
  ['later today', '2027-01-09', false, 3, '2027-01-06T08:59', '2027-01-06T09:00'],
  ['09:00 has just come', '2027-01-09', false, 3, '2027-01-06T09:00', '2027-01-07T09:00'],
  ['late, on the day itself', '2027-01-07', false, 30, '2027-01-06T23:59', '2027-01-07T09:00'],
  ['late, as clocks change', '2027-03-20', false, 30, '2027-03-13T23:30', '2027-03-14T09:00'],
  ['too late, yearly', '2027-01-06', true, 3, '2027-01-06T09:01', '2028-01-03T09:00'],
  ['too late', '2027-01-06', false, 3, '2027-01-06T09:01', null],
  ['over', '2026-12-25', false, 3, '2027-01-06T08:00', null],
];

const SCRIPT = `
  const { format } = require('date-fns/format');
  const { nextReminder } = require('./domain/dates/reminders.ts');
  const times = ${JSON.stringify(CASES)}.map(([what, date, yearly, noticeDays, now]) => {
    const reminder = nextReminder({ id: 'a', date, yearly, noticeDays }, {}, new Date(now));
    return [what, reminder ? format(reminder.fireAt, "yyyy-MM-dd'T'HH:mm") : null];
  });
  console.log(JSON.stringify({ zone: Intl.DateTimeFormat().resolvedOptions().timeZone, times }));
`;

// Jest cannot change its own time zone, so each zone gets a process.
test.each([
  'America/Sao_Paulo',
  'America/New_York',
  'Europe/Lisbon',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('reminders fire at 09:00 local time in %s', (zone) => {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
    env: { ...process.env, TZ: zone },
    encoding: 'utf8',
  });
  expect(JSON.parse(output)).toEqual({ zone, times: CASES.map((row) => [row[0], row.at(-1)]) });
});
