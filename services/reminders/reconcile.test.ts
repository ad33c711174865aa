import { addHours } from 'date-fns/addHours';
import { createMemoryReminders } from './memory';
import { reconcileReminders } from './reconcile';

const birthday = { id: 'a', title: 'Ana', date: '1990-01-20', yearly: true, noticeDays: 7 };
const at = (localTime) => new Date(localTime);

/** A phone that delivers what is due and then opens the app. */
function phone(permission = 'granted') {
  const { reminders, system } = createMemoryReminders(permission);
  const delivered = [];
  let log = {};
  async function open(dates, now, { deliver = true } = {}) {
    for (const [id, { fireAt }] of system.scheduled) {
      if (!deliver || fireAt > now) continue;
      delivered.push(fireAt);
      system.scheduled.delete(id);
    }
    const result = await reconcileReminders(reminders, dates, log, now, ({ title }) => ({ title }));
    log = result.log;
    return result;
  }
  const pending = () => [...system.scheduled.values()].sort((a, b) => a.fireAt - b.fireAt);
  return { open, reminders, system, delivered, pending };
}

test('each occurrence fires once, however often the app is opened', async () => {
  const { open, delivered } = phone();
  const dates = [birthday, { ...birthday, id: 'b', date: '2027-01-09', yearly: false }];
  let result;
  for (let now = at('2027-01-06T10:00'); now < at('2029-02-01T00:00'); now = addHours(now, 7)) {
    result = await open(dates, now);
  }
  expect(delivered).toEqual(
    ['2027-01-07T09:00', '2027-01-13T09:00', '2028-01-13T09:00', '2029-01-13T09:00'].map(at),
  );
  // The log holds only what is pending: 2030 to 2034.
  expect(Object.keys(result.log)).toHaveLength(5);
});

test('editing, replacing and deleting dates leave exactly their reminders', async () => {
  const { open, pending } = phone();
  const now = at('2027-01-06T10:00');
  await open([birthday], now);
  await open([{ ...birthday, title: 'Ana Lu', noticeDays: 1 }], now);
  expect(pending()[0]).toEqual({ title: 'Ana Lu', fireAt: at('2027-01-19T09:00') });
  await open([{ ...birthday, id: 'b', title: 'Bia', date: '2027-03-08', yearly: false }], now);
  expect(pending()).toEqual([{ title: 'Bia', fireAt: at('2027-03-01T09:00') }]);
  await open([], now);
  expect(pending()).toEqual([]);
});

test('after a reminder has fired, a new title gives no other but a new notice does', async () => {
  const { open, pending } = phone();
  await open([birthday], at('2027-01-06T10:00'));
  await open([{ ...birthday, title: 'Ana Lu' }], at('2027-01-14T10:00'));
  expect(pending()[0]).toEqual({ title: 'Ana Lu', fireAt: at('2028-01-13T09:00') });
  await open([{ ...birthday, noticeDays: 1 }], at('2027-01-14T10:00'));
  expect(pending()[0]).toEqual({ title: 'Ana', fireAt: at('2027-01-19T09:00') });
});

test('nothing is scheduled without permission, and granting it late catches up', async () => {
  const { open, pending, system } = phone('denied');
  expect((await open([birthday], at('2027-01-06T10:00'))).status).toBe('denied');
  expect(pending()).toEqual([]);
  system.status = 'granted';
  await open([birthday], at('2027-01-15T10:00'));
  expect(pending()[0]).toEqual({ title: 'Ana', fireAt: at('2027-01-16T09:00') });
});

test('a reminder that the system is late with is not cancelled', async () => {
  const { open, pending } = phone();
  await open([birthday], at('2027-01-06T10:00'));
  await open([birthday], at('2027-01-13T09:02'), { deliver: false });
  expect(pending().map(({ fireAt }) => fireAt)).toContainEqual(at('2027-01-13T09:00'));
});

test('only the soonest 60 are scheduled, and the rest follow', async () => {
  const { open, pending } = phone();
  const dates = Array.from({ length: 70 }, (_, index) => ({
    ...birthday,
    id: `d${index}`,
    title: `${2097 - index}`,
    date: `${2097 - index}-06-01`,
    yearly: false,
  }));
  const years = () => pending().map(({ title }) => Number(title));
  await open(dates, at('2027-01-06T10:00'));
  expect([years().length, Math.max(...years())]).toEqual([60, 2087]);
  await open(dates, at('2029-01-06T10:00'));
  expect([years().length, Math.max(...years())]).toEqual([60, 2088]);
});

test('a reminder that the system refuses is reported, and does not count as fired', async () => {
  const { open, pending, reminders } = phone();
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('refused'));
  expect((await open([birthday], at('2027-01-06T10:00'))).status).toBe('failed');
  expect((await open([birthday], at('2027-01-14T10:00'))).status).toBe('granted');
  expect(pending()[0]).toEqual({ title: 'Ana', fireAt: at('2027-01-15T09:00') });
});

test('a yearly date goes on reminding though the app is never opened again', async () => {
  const { open, pending } = phone();
  await open([birthday], at('2027-01-06T10:00'));
  expect(pending().map(({ fireAt }) => fireAt)).toEqual(
    [2027, 2028, 2029, 2030, 2031, 2032].map((year) => at(`${year}-01-13T09:00`)),
  );
});
