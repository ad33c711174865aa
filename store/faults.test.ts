import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { readBackup } from '@/domain/backup/read';
import { writeBackup } from '@/domain/backup/write';
import { photos } from '@/services/photos';
import { sha256 } from '@/services/pinHash';
import { fakeStorage } from '@/testing/fakeStorage';
import { countedTwice, overfilled, spentAgain, wrongTotals } from '@/testing/givingFaults';
import { launch } from '@/testing/store';
import { userActions } from '@/testing/userActions';
import { sweepPhotos } from './commands/photos';
import { setPremium } from './commands/settings';
import { saveNow } from './commands/wholeState';

const STEPS = 2500;

// The limits and references are written out again here, so that a slip in the app's shows.
function freeCounts({ lists, gifts, savedLists, santas, participants, people }) {
  const counts = new Map();
  const add = (limit, max, parentId = '') => {
    const key = `${limit} ${parentId}`;
    counts.set(key, { limit, max, count: (counts.get(key)?.count ?? 0) + 1 });
  };
  Object.values(lists).forEach(({ archived }) => archived || add('lists', 3));
  Object.values(gifts).forEach(({ listId }) => add('gifts', 30, listId));
  Object.values(savedLists).forEach(() => add('savedLists', 5));
  Object.values(santas).forEach(() => add('santas', 1));
  Object.values(participants).forEach(({ santaId }) => add('participants', 8, santaId));
  Object.values(people).forEach(() => add('people', 3));
  return counts;
}
const TARGETS = {
  listId: 'lists',
  giftId: 'gifts',
  santaId: 'santas',
  giverId: 'participants',
  receiverId: 'participants',
  personId: 'people',
};

const dangling = (records) =>
  Object.values(records)
    .flatMap((table) => Object.values(table))
    .filter((row) =>
      Object.entries(TARGETS).some(([field, target]) => row[field] && !records[target][row[field]]),
    );

function passedLimits(before, after) {
  const allowed = freeCounts(before);
  return [...freeCounts(after)].filter(
    ([key, { max, count }]) => count > Math.max(max, allowed.get(key)?.count ?? 0),
  );
}

const fieldsOf = (records) =>
  new Map(
    Object.values(records)
      .flatMap((table) => Object.values(table))
      .flatMap(({ version, updatedAt, ...row }) =>
        Object.entries(row).map(([field, value]) => [`${row.id} ${field}`, value]),
      ),
  );

/** The fields that an undo changed, though its action had not set them to what they held. */
function overwritten(action, beforeUndo, afterUndo) {
  const [earlier, set, held, now] = [action.before, action.after, beforeUndo, afterUndo].map(
    fieldsOf,
  );
  return [...new Set([...held.keys(), ...now.keys()])].filter(
    (key) =>
      held.get(key) !== now.get(key) &&
      (held.get(key) !== set.get(key) || now.get(key) !== earlier.get(key)) &&
      !key.endsWith('lastGiftNumber'),
  );
}

/** With each photo's content in place of its name. Fails if a gift's photo is gone. */
async function contentOf(records) {
  const gifts = {};
  for (const gift of Object.values(records.gifts)) {
    const photoPath = gift.photoPath && (await photos.readBase64(gift.photoPath));
    expect(photoPath === undefined).toBe(gift.photoPath === undefined);
    gifts[gift.id] = { ...gift, photoPath };
  }
  return { ...records, gifts };
}

async function exportThenImport({ records, preferences }) {
  let text = '';
  const helpers = { sha256, onProgress() {} };
  await writeBackup(
    { exportedAt: new Date().toISOString(), records, preferences },
    { ...helpers, readPhoto: photos.readBase64, append: async (piece) => void (text += piece) },
  );
  const bytes = new Uint8Array(Buffer.from(text));
  const read = async (offset, length) => bytes.subarray(offset, offset + length);
  return (await readBackup({ ...helpers, size: bytes.length, read, stagePhoto: photos.addBase64 }))
    .value;
}

/** Adds to `met` each kind of refusal and question that the run meets. */
async function run(seed, met) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 40 });
  const roll = (sides) => dice.pop() % sides;
  // redux-persist's timer would make the run depend on the machine's speed.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  let device = fakeStorage();
  let store = await launch(device);
  const records = () => store.getState().records;
  const any = (collection) =>
    Object.values(records()[collection]).at(
      roll(Object.keys(records()[collection]).length + 1),
    ) ?? { id: randomUUID() };
  const actions = userActions({ any, roll, records });
  /** The last state known to be saved, and each one since. */
  let acceptable = [records()];
  let undoables = [];

  for (let step = 0; step < STEPS; step++) {
    jest.setSystemTime(Date.UTC(2027, 0, 6) + step * 1000);
    if (!roll(250)) store.dispatch(setPremium(!store.getState().device.isPremium));
    if (!roll(60)) {
      const fault = () => {
        if (!roll(2)) throw new Error('I/O error');
      };
      const where = roll(4);
      device.before = async () => where === 0 && fault();
      device.afterSet = () => where === 1 && fault();
    }

    const before = records();
    const [undone] = roll(10) ? [] : undoables.splice(-1 - roll(20), 1);
    const outcome = await store.dispatch(
      undone ? undone.undo : await actions[roll(actions.length)](),
    );
    if (undone) expect(overwritten(undone, before, records())).toEqual([]);
    else if (outcome.undo) undoables.push({ undo: outcome.undo, before, after: records() });
    acceptable.push(before, records());
    met.add(outcome.reason === 'limit' ? outcome.limit : outcome.reason);

    expect(dangling(records())).toEqual([]);
    if (!outcome.mayPass) expect(overfilled(before, records(), undone?.before)).toEqual([]);
    expect(countedTwice(records())).toEqual([]);
    expect(spentAgain(before, records(), undone?.before)).toEqual([]);
    for (const list of Object.values(records().lists)) {
      if (list !== before.lists[list.id]) expect(wrongTotals(records(), list)).toEqual([]);
    }
    outcome.asked?.forEach((kind) => met.add(kind));
    if (!store.getState().device.isPremium) {
      expect(
        passedLimits(before, records()).filter(
          ([key]) =>
            !undone || passedLimits(undone.before, records()).some(([other]) => other === key),
        ),
      ).toEqual([]);
    }

    if (!roll(3)) {
      if (await store.dispatch(saveNow())) acceptable = [records()];
      else met.add('failedSave');
    }
    if (!roll(80)) {
      // A kill: the old process keeps its device, and can write nothing that the new one sees.
      const left = Object.fromEntries(device.data);
      device.capacity = 0;
      device = fakeStorage(left);
      store = await launch(device);
      expect([...new Set(acceptable)]).toContainEqual(records());
      acceptable = [records()];
      undoables = [];
      const backup = await exportThenImport(store.getState());
      expect(await contentOf(backup.records)).toEqual(await contentOf(records()));
      await store.dispatch(sweepPhotos());
    }
  }
  jest.useRealTimers();
}

test('thousands of actions, with restarts, storage failures and lapses in between', async () => {
  const met = new Set();
  for (const seed of [1, 2, 3]) await run(seed, met);
  const limits = ['lists', 'gifts', 'savedLists', 'santas', 'participants', 'people'];
  const questions = ['person', 'hasPaid', 'hasPledge', 'hasClaim', 'full', 'holdsMoney', 'twin'];
  expect([...met]).toEqual(expect.arrayContaining(questions));
  expect([...met]).toEqual(
    expect.arrayContaining([...limits, 'readOnly', 'missing', 'changedSince', 'failedSave']),
  );
}, 600_000);
