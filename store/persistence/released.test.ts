import fc from 'fast-check';
import { findNonsense } from '@/domain/records/sense';
import { DATA_VERSION } from '@/domain/records/upgrades';
import { fakeStorage } from '@/testing/fakeStorage';
import { stateOf } from '@/testing/records';
import backup from '@/testing/released/backup-1.json';
import backup2 from '@/testing/released/backup-2.json';
import stored2 from '@/testing/released/state-2.json';
import stored from '@/testing/released/state-1.json';
import { release1Records } from '@/testing/releasedData';
import { launch } from '@/testing/store';
import { patch } from '../commands/commit';
import { saveNow } from '../commands/wholeState';
import { StateStorage } from './stateStorage';

// The first release wrote both files from the same data. Every later one must open them.
const expected = stateOf({ ...release1Records, preferences: backup.preferences, isPremium: true });

test('the first release’s rows open whole', async () => {
  expect((await new StateStorage(fakeStorage(stored.rows)).load()).value.state).toEqual(expected);
});

test('the first release’s last good copy opens whole', async () => {
  const device = Object.assign(fakeStorage(), { lastGoodText: stored.spare });
  expect((await new StateStorage(device).load()).value.state).toEqual(expected);
});

test.each([
  ['rows', () => fakeStorage(stored2.rows)],
  ['last good copy', () => Object.assign(fakeStorage(), { lastGoodText: stored2.lastGoodCopy })],
])('the second release’s %s: all opens whole', async (_, device) => {
  const { records, preferences } = backup2;
  expect((await new StateStorage(device()).load()).value.state).toEqual(
    stateOf({ ...records, preferences, isPremium: true }),
  );
});

test('rows damaged anywhere load or are refused as damaged, and are never written to', () => {
  const key = fc.constantFrom(...Object.keys(stored.rows));
  const junk = fc.oneof(fc.json(), fc.string());
  return fc.assert(
    fc.asyncProperty(key, fc.nat(), fc.nat(40), junk, async (damaged, at, length, inserted) => {
      const text = stored.rows[damaged];
      const start = at % text.length;
      const rows = {
        ...stored.rows,
        [damaged]: text.slice(0, start) + inserted + text.slice(start + length),
      };
      const device = fakeStorage(rows);
      expect([undefined, 'corrupt', 'newer']).toContain(
        (await new StateStorage(device).load()).reason,
      );
      expect(Object.fromEntries(device.data)).toEqual(rows);
    }),
    { numRuns: 500 },
  );
});

const loaded = async (device) => (await new StateStorage(device).load()).value.state;
const formatsIn = (texts) => new Set([...texts].join('').match(/(?<="format":)\d+/g));

test('an upgrade writes a new snapshot and copy, so that no new step follows an old one', async () => {
  const device = Object.assign(fakeStorage(stored.rows), { lastGoodText: stored.spare });
  const store = await launch(device);
  store.dispatch(patch('gifts', backup.records.gifts[0].id, { name: 'Berço' }));
  await store.dispatch(saveNow());
  expect(formatsIn([...device.data.values(), device.lastGoodText])).toEqual(
    new Set([`${DATA_VERSION}`]),
  );
  expect((await loaded(device)).records).toEqual(store.getState().records);
});

test('a kill or a full disk during an upgrade loses nothing', async () => {
  const device = fakeStorage(stored.rows);
  const moments = [];
  device.before = async () => moments.push(fakeStorage(Object.fromEntries(device.data)));
  device.capacity = 0;
  const store = await launch(device);
  expect(await store.dispatch(saveNow())).toBe(false);
  device.capacity = Infinity;
  expect(await store.dispatch(saveNow())).toBe(true);
  for (const moment of [...moments, fakeStorage(Object.fromEntries(device.data))]) {
    expect(await loaded(moment)).toEqual(expected);
  }
});

const storedWith = (from, to) =>
  fakeStorage(
    Object.fromEntries(
      Object.entries(stored.rows).map(([key, text]) => [key, text.replaceAll(from, to)]),
    ),
  );

test.each([
  ['a counter behind its gifts', '"lastGiftNumber":3', '"lastGiftNumber":1'],
  ['two gifts with one number', '"number":3,"name":"Fraldas"', '"number":2,"name":"Fraldas"'],
  ['money on a gift without a goal', '"groupGoal":124990,', ''],
])('release 1’s undo could store %s, which is mended', async (_, from, to) => {
  const device = storedWith(from, to);
  expect(Object.fromEntries(device.data)).not.toEqual(stored.rows);
  const { records } = await loaded(device);
  expect(findNonsense(records)).toBeUndefined();
  expect(Object.keys(records.gifts)).toEqual(Object.keys(expected.records.gifts));
});

test('what a restore now refuses still loads, and stays editable', async () => {
  const store = await launch(storedWith('"pixKey":"julia@example.com"', '"pixKey":"123"'));
  expect(findNonsense(store.getState().records)).toMatchObject({ problem: 'pixDetails' });
  expect(store.dispatch(patch('lists', backup.records.lists[0].id, { name: 'Chá' })).ok).toBe(true);
});
