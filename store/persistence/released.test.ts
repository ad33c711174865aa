import fc from 'fast-check';
import { fakeStorage } from '@/testing/fakeStorage';
import { stateOf } from '@/testing/records';
import backup from '@/testing/released/backup-1.json';
import stored from '@/testing/released/state-1.json';
import { Vault } from './vault';

// The first release wrote both files from the same data. Every later one must open them.
const expected = stateOf({ ...backup.records, preferences: backup.preferences, isPremium: true });

test('the first release’s rows open whole', async () => {
  expect((await new Vault(fakeStorage(stored.rows)).load()).value.state).toEqual(expected);
});

test('the first release’s last good copy opens whole', async () => {
  const device = Object.assign(fakeStorage(), { spareText: stored.spare });
  expect((await new Vault(device).load()).value.state).toEqual(expected);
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
      expect([undefined, 'corrupt', 'newer']).toContain((await new Vault(device).load()).reason);
      expect(Object.fromEntries(device.data)).toEqual(rows);
    }),
    { numRuns: 500 },
  );
});
