import { system } from '@/services/reminders';
import { aSpecialDate } from '@/testing/plannerRecords';
import { stateOf } from '@/testing/records';
import { storeWith } from '@/testing/store';
import { saveDate, syncReminders } from './dates';
import { replaceAll } from './wholeState';

const titles = () => [...new Set([...system.scheduled.values()].map(({ title }) => title))];

beforeEach(() => Object.assign(system, { status: 'granted', scheduled: new Map() }));

test("after a restore only the backup's dates are scheduled", async () => {
  const { dispatch } = await storeWith({ specialDates: [aSpecialDate({ title: 'Old' })] });
  await dispatch(syncReminders('Dates', ({ title }) => ({ title })));
  expect(titles()).toEqual(['Old']);

  await dispatch(replaceAll(stateOf({ specialDates: [aSpecialDate({ title: 'Restored' })] })));
  await dispatch(syncReminders('Dates', ({ title }) => ({ title })));
  expect(titles()).toEqual(['Restored']);
});

test('edits made while a sync is running leave only the latest reminders', async () => {
  const { id, ...fields } = aSpecialDate();
  const { dispatch } = await storeWith({});
  const syncs = [];
  for (const noticeDays of [1, 2, 3]) {
    dispatch(saveDate(id, { ...fields, noticeDays, title: `${noticeDays} days` }));
    syncs.push(dispatch(syncReminders('Dates', ({ title }) => ({ title }))));
    for (let tick = 0; tick < 4; tick++) await Promise.resolve();
  }
  await Promise.all(syncs);
  expect(titles()).toEqual(['3 days']);
});
