import { fakeStorage } from '@/testing/fakeStorage';
import { aGift, aList, stateOf, times } from '@/testing/records';
import { aSecretSanta } from '@/testing/santaRecords';
import { deviceWith, launch } from '@/testing/store';
import { patch, remove } from '../commands/commit';
import { saveList } from '../commands/lists';
import { drawSanta } from '../commands/santa';
import { replaceAll, saveBeforeBackground, saveNow } from '../commands/wholeState';
import { StateStorage } from './stateStorage';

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
  expect((await new StateStorage(device).load()).value.origin).toBe('firstRun');
  await (await launch(device)).dispatch(saveNow());
  expect((await new StateStorage(device).load()).value.origin).toBe('rows');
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
    ['a step in another format', 'corrupt', replaceIn('1/step/0', /"format":\d+/, '"format":1')],
    ['an unknown table', 'corrupt', replaceIn('1/step/0', '"gifts"', '"gifst"')],
    ['a newer format', 'newer', replaceIn('head', /"format":\d+/, '"format":99')],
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
    const stateStorage = new StateStorage(device);
    expect(await stateStorage.load()).toEqual({ ok: false, reason });
    expect(await stateStorage.save(stateOf())).toBe(false);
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
  expect((await new StateStorage(device).load()).value).toMatchObject({
    origin: 'lastGoodCopy',
    state: { records: store.getState().records },
  });
});

test('erased data does not come back from the last good copy', async () => {
  const device = await deviceWith(listOf(2));
  await (await launch(device)).dispatch(replaceAll(stateOf()));
  device.data.clear();
  expect((await reload(device)).lists).toEqual({});
});

test('no row or copy keeps the keys that a draw used up, even if the app stops on the way', async () => {
  const contents = await aSecretSanta(['Ana', 'Bia', 'Caio']);
  const keys = new RegExp(contents.participants.map(({ nextKey }) => nextKey).join('|'));
  const device = await deviceWith(contents);
  const store = await launch(device);
  const moments = [];
  const capture = () =>
    moments.push(
      Object.assign(fakeStorage(Object.fromEntries(device.data)), {
        lastGoodText: device.lastGoodText,
      }),
    );
  device.before = async () => capture();
  await store.dispatch(drawSanta(contents.santas[0].id));
  await store.dispatch(saveNow());
  device.before = async () => undefined;
  expect(await new StateStorage(device).exportRaw()).not.toMatch(keys);
  expect(device.lastGoodText).toContain('sealedMatch');

  const states = [];
  for (const moment of moments) {
    const reopened = await launch(moment);
    await reopened.dispatch(saveNow());
    const [{ state }] = Object.values(reopened.getState().records.santas);
    expect(keys.test(await new StateStorage(moment).exportRaw())).toBe(state === 'draft');
    states.push(state);
  }
  expect(new Set(states)).toEqual(new Set(['draft', 'drawn']));
});

test('closing waits for the writes under way, and refuses later ones', async () => {
  const device = await deviceWith({});
  const stateStorage = new StateStorage(device);
  await stateStorage.load();
  const state = stateOf(listOf(2));
  void stateStorage.save(state);
  await stateStorage.close();
  expect(await stateStorage.save(stateOf())).toBe(false);
  expect(await reload(device)).toEqual(state.records);
});
