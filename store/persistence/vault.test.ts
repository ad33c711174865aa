import { fakeStorage } from '@/testing/fakeStorage';
import { aGift, aList, stateOf, times } from '@/testing/records';
import { deviceWith, launch } from '@/testing/store';
import { patch, remove } from '../commands/commit';
import { saveList } from '../commands/lists';
import { replaceAll, saveBeforeBackground, saveNow } from '../commands/wholeState';
import { Vault } from './vault';

function listOf(count, fields = {}) {
  const list = aList();
  const gifts = times(count, () => aGift(list, fields));
  return { lists: [list], gifts, isPremium: true };
}
const reload = async (device) => (await launch(device)).getState().records;
const rename = (store, gift, name) => store.dispatch(patch('gifts', gift.id, { name }));
const broken = async () => {
  throw new Error('I/O error');
};

test('changes reach the device by themselves', async () => {
  const contents = listOf(2);
  const device = await deviceWith(contents);
  const store = await launch(device);
  const written = new Promise((resolve) => (device.afterSet = resolve));
  rename(store, contents.gifts[0], 'Patins');
  await written;
  expect(await reload(device)).toEqual(store.getState().records);
});

test('only the very first launch is a first run', async () => {
  const device = fakeStorage();
  expect((await new Vault(device).load()).value.origin).toBe('firstRun');
  await (await launch(device)).dispatch(saveNow());
  expect((await new Vault(device).load()).value.origin).toBe('rows');
});

describe('a load that does not succeed writes nothing', () => {
  const replaceIn = (key, from, to) => (device) =>
    device.data.set(key, device.data.get(key).replace(from, to));
  test.each([
    [
      'a read error',
      'unreadable',
      (device) => (device.before = (kind) => kind === 'read' && broken()),
    ],
    ['bad JSON', 'corrupt', replaceIn('1/part/0', /.{9}$/, '')],
    ['a bad head', 'corrupt', replaceIn('head', '{', '')],
    ['a lost head', 'corrupt', (device) => device.data.delete('head')],
    ['a missing part', 'corrupt', (device) => device.data.delete('1/part/0')],
    ['a missing step', 'corrupt', (device) => device.data.delete('1/step/0')],
    ['an invalid record', 'corrupt', replaceIn('1/part/0', /"medium"/g, '"urgent"')],
    [
      'a dangling reference',
      'corrupt',
      replaceIn('1/part/0', /"listId":".{8}/g, '"listId":"00000000'),
    ],
    ['a newer format', 'newer', replaceIn('head', '"format":1', '"format":2')],
  ])('%s', async (_, reason, damage) => {
    const contents = listOf(3);
    const device = await deviceWith(contents);
    const store = await launch(device);
    for (const name of ['Um', 'Dois']) {
      rename(store, contents.gifts[0], name);
      await store.dispatch(saveNow());
    }
    damage(device);
    const before = new Map(device.data);
    const vault = new Vault(device);
    expect(await vault.load()).toEqual({ ok: false, reason });
    expect(await vault.save(stateOf())).toBe(false);
    expect(device.data).toEqual(before);
  });
});

test('a read that takes a minute is waited for', async () => {
  const device = await deviceWith(listOf(2));
  jest.useFakeTimers();
  device.before = () => new Promise((resolve) => setTimeout(resolve, 60_000));
  const launching = launch(device);
  await jest.advanceTimersByTimeAsync(600_000);
  const store = await launching;
  jest.useRealTimers();
  expect(Object.keys(store.getState().records.gifts)).toHaveLength(2);
});

test('a full disk is reported, and the changes land once there is room', async () => {
  const contents = listOf(3);
  const device = await deviceWith(contents);
  const store = await launch(device);
  const before = store.getState().records;
  device.capacity = 0;
  rename(store, contents.gifts[0], 'Patins');
  store.dispatch(remove('gifts', contents.gifts[1].id));
  expect(await store.dispatch(saveNow())).toBe(false);
  expect(await store.dispatch(replaceAll(stateOf(listOf(1))))).toBe(false);
  expect(store.getState().saving.failed).toBe(true);
  expect(await reload(device)).toEqual(before);

  device.capacity = Infinity;
  expect(await store.dispatch(saveNow())).toBe(true);
  expect(store.getState().saving.failed).toBe(false);
  expect(await reload(device)).toEqual(store.getState().records);
});

test('data over 2 MB goes in rows that Android can read, cut between whole characters', async () => {
  const contents = listOf(1500, { notes: '👶🏽'.repeat(499) });
  const device = await deviceWith(contents);
  expect(Buffer.byteLength([...device.data.values()].join(''))).toBeGreaterThan(6_000_000);
  expect(await reload(device)).toEqual(stateOf(contents).records);
});

describe.each(['before', 'after'])(
  'a stop just %s any write leaves the old data or the new',
  (when) => {
    test.each([
      ['an edit', (store, { gifts }) => rename(store, gifts[0], 'Patins')],
      [
        'a change that spans rows',
        (store, { lists }) => store.dispatch(remove('lists', lists[0].id)).undo,
      ],
      [
        'a restore',
        (store) => store.dispatch(replaceAll(stateOf(listOf(300, { notes: 'y'.repeat(2000) })))),
      ],
    ])('%s', async (_, change) => {
      const contents = listOf(300, { notes: 'x'.repeat(2000) });
      for (let stopAt = 0, wasStopped = true; wasStopped; stopAt++) {
        const device = await deviceWith(contents);
        const store = await launch(device);
        const states = [store.getState().records];
        store.subscribe(() => states.push(store.getState().records));
        let writes = 0;
        let atTheStop;
        const count = () =>
          writes++ === stopAt && (atTheStop = fakeStorage(Object.fromEntries(device.data)));
        if (when === 'after') device.afterSet = count;
        else device.before = async (kind) => kind === 'write' && count();

        const undo = await change(store, contents);
        await store.dispatch(saveNow());
        if (typeof undo === 'function') store.dispatch(undo);
        await store.dispatch(saveNow());

        wasStopped = atTheStop !== undefined;
        const found = await reload(atTheStop ?? device);
        expect(wasStopped ? [...new Set(states)] : [states.at(-1)]).toContainEqual(found);
      }
    });
  },
);

test('a head that lands but reports failure loses no later edit', async () => {
  const contents = listOf(2);
  const device = await deviceWith(contents);
  const store = await launch(device);
  device.afterSet = (key) => {
    if (key !== 'head') return;
    device.afterSet = () => undefined;
    throw new Error('timed out');
  };
  expect(await store.dispatch(replaceAll(stateOf()))).toBe(false);
  rename(store, contents.gifts[0], 'Patins');
  await store.dispatch(saveNow());
  expect(await reload(device)).toEqual(store.getState().records);
});

test('an edit writes the same amount with 50 or 5,000 gifts, and little more over time', async () => {
  async function writtenPerEdit(count, edits) {
    const contents = listOf(count);
    const device = await deviceWith(contents);
    const store = await launch(device);
    device.written = 0;
    for (let edit = 0; edit < edits; edit++) {
      rename(store, contents.gifts[edit % count], `Nome ${edit}`);
      await store.dispatch(saveNow());
    }
    expect(await reload(device)).toEqual(store.getState().records);
    return device.written / edits;
  }
  const small = await writtenPerEdit(50, 1);
  expect((await writtenPerEdit(5000, 1)) / small).toBeCloseTo(1, 1);
  // Long enough to include a new snapshot.
  const overTime = (await writtenPerEdit(2000, 250)) / small;
  expect(overTime).toBeGreaterThan(1.5);
  expect(overTime).toBeLessThan(6);
});

test('when Android deletes the database, the last good copy comes back', async () => {
  const device = fakeStorage();
  const store = await launch(device);
  store.dispatch(saveList(aList().id, { name: 'Natal', occasion: 'christmas' }));
  await store.dispatch(saveBeforeBackground());
  device.data.clear();
  expect((await new Vault(device).load()).value).toMatchObject({
    origin: 'spare',
    state: { records: store.getState().records },
  });
});

test('erased data does not come back from the last good copy', async () => {
  const device = await deviceWith(listOf(2));
  await (await launch(device)).dispatch(replaceAll(stateOf()));
  device.data.clear();
  expect((await reload(device)).lists).toEqual({});
});
