import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { MAX_FILE_BYTES } from '@/domain/backup/format';
import { encodeShareLink, readLink } from '@/domain/share';
import { shareInputOf } from '@/domain/share/shareInput';
import { replaceAll, saveNow } from '@/store/commands/wholeState';
import { fakeStorage } from '@/testing/fakeStorage';
import { times } from '@/testing/records';
import { release1Records } from '@/testing/releasedData';
import { launch } from '@/testing/store';
import { COLLECTIONS } from '@/types/records';
import { shareBackup, stageBackup } from './backup';

const mockDisk = { photos: new Map(), room: Infinity, shared: undefined };

jest.mock('expo-crypto', () => require('@/testing/nodeCrypto'));
jest.mock('./photos/folder', () => ({
  photoFolder: {
    async write(name, base64) {
      if (mockDisk.photos.size >= mockDisk.room) throw new Error('ENOSPC');
      mockDisk.photos.set(name, base64);
    },
    readBase64: async (name) => mockDisk.photos.get(name),
    names: async () => [...mockDisk.photos.keys()],
    remove: async (name) => void mockDisk.photos.delete(name),
  },
}));
jest.mock('./files', () => ({
  async shareWrittenFile(_file, write) {
    let text = '';
    await write(async (piece) => {
      if (mockDisk.room === 0) throw new Error('ENOSPC');
      text += piece;
    });
    mockDisk.shared = text;
  },
}));

// Written by the first release. Every later one must open it.
const FILE = readFileSync('testing/released/backup-1.json', 'utf8');
const FILE_2 = readFileSync('testing/released/backup-2.json', 'utf8');

function stage(content, chunk = Infinity) {
  const bytes = new Uint8Array(Buffer.from(content));
  const read = async (offset, length) => bytes.subarray(offset, offset + Math.min(length, chunk));
  return stageBackup({ size: bytes.length, read, release() {} }, () => {});
}

function edited(edit) {
  const file = JSON.parse(FILE);
  edit(file);
  return JSON.stringify(file);
}

/** A backup with each photo's content in place of its name, which every import chooses anew. */
const contentOf = (backup) =>
  JSON.parse(JSON.stringify(backup), (key, value) =>
    key === 'photoPath' ? mockDisk.photos.get(value) : value,
  );

const reversedKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

beforeEach(() => Object.assign(mockDisk, { photos: new Map(), room: Infinity, shared: undefined }));

test.each([
  [1, FILE, release1Records],
  [2, FILE_2, JSON.parse(FILE_2).records],
])('the backup of release %d gives every record and photo', async (release, file, expected) => {
  const { photos, preferences } = JSON.parse(file);
  const records = JSON.parse(JSON.stringify(expected));
  const backup = contentOf((await stage(file)).value);
  for (const gift of records.gifts) {
    gift.photoPath = photos.find(({ name }) => name === gift.photoPath)?.base64;
  }
  for (const collection of COLLECTIONS) {
    // Release 1 kept no log of replies.
    expect(records[collection].length > 0).toBe(release > 1 || collection !== 'replies');
    expect(Object.values(backup.records[collection])).toEqual(records[collection]);
  }
  expect(backup.preferences).toMatchObject(preferences);
});

test('export then import gives the same data, whatever the text and however it is read', async () => {
  const { value: backup } = await stage(FILE);
  const [gift] = Object.values(backup.records.gifts);
  const texts = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 20 })
    .filter((text) => text.trim());
  await fc.assert(
    fc.asyncProperty(texts, fc.integer({ min: 7, max: 999 }), async (name, chunk) => {
      gift.name = name;
      await shareBackup(backup, 'backup.json', () => {});
      expect(contentOf((await stage(mockDisk.shared, chunk)).value)).toEqual(contentOf(backup));
    }),
  );
});

test('a gift whose photo file is gone is exported without it', async () => {
  const { value: backup } = await stage(FILE);
  mockDisk.photos.delete(Object.values(backup.records.gifts)[0].photoPath);
  await shareBackup(backup, 'backup.json', () => {});
  expect(JSON.parse(mockDisk.shared).photos).toHaveLength(1);
  expect(contentOf((await stage(mockDisk.shared)).value)).toEqual(contentOf(backup));
});

test.each([
  ['a byte order mark', `\uFEFF${FILE}`],
  ['CRLF', FILE.replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(FILE), null, '\t')],
  ['other key order', JSON.stringify(JSON.parse(FILE), reversedKeys)],
  ['escapes', FILE.replaceAll('/', '\\/').replaceAll('á', '\\u00e1')],
])('a file saved again with %s imports the same', async (_name, text) => {
  expect(contentOf((await stage(text)).value)).toEqual(contentOf((await stage(FILE)).value));
});

const newer = edited((file) => Object.assign(file, { schemaVersion: 99, photos: [{ webp: '' }] }));
const badRecord = (collection, name, problem, field) => ({
  reason: 'badRecord',
  fault: { collection, name, problem, field, position: expect.any(Number) },
});
const withRecords = (edit) => edited((file) => edit(file.records));
const [LIST, GIFT] = ['Chá 👶🏽 da Júlia', 'Carrinho de bebê'];
const copyOf = (row, fields) => ({ ...row, id: crypto.randomUUID(), ...fields });

test.each([
  ['nothing', '', { reason: 'empty' }],
  ['a picture', [0xff, 0xd8, 0xff, 0xe0], { reason: 'foreign' }],
  ['other JSON', '{"records":{},"photos":[1]}', { reason: 'foreign' }],
  ['endless nesting', `{"a":${'['.repeat(1e6)}`, { reason: 'foreign' }],
  ['a newer schema', newer, { reason: 'newer' }],
  [
    'a newer schema, told last',
    JSON.stringify(JSON.parse(newer), reversedKeys),
    { reason: 'newer' },
  ],
  ['no end', FILE.slice(0, -10), { reason: 'cut' }],
  ['text after the end', `${FILE}{}`, { reason: 'damaged' }],
  ['a changed photo', FILE.replace('"/9j/4', '"/9j/5'), { reason: 'badPhoto' }],
  ['a photo twice', edited((file) => file.photos.push(file.photos[0])), { reason: 'badPhoto' }],
  [
    'a lost photo',
    edited((file) => file.photos.pop()),
    badRecord('gifts', `TV 50" d'água`, 'photoMissing'),
  ],
  ['a lost table', edited((file) => delete file.records.people), { reason: 'partMissing' }],
  ['a lost list', edited((file) => file.records.lists.shift()), badRecord('gifts', GIFT, 'orphan')],
  [
    'a bad price',
    FILE.replace('"price":124990', '"price":-1'),
    badRecord('gifts', GIFT, 'badValue', 'price'),
  ],
  [
    'a path for a name',
    FILE.replaceAll(/[\w-]+\.jpg/g, '../$&'),
    badRecord('gifts', GIFT, 'badValue', 'photoPath'),
  ],
  [
    'two gifts with one number',
    withRecords(({ gifts }) => (gifts[1].number = 1)),
    badRecord('lists', LIST, 'giftNumbers'),
  ],
  [
    'a saved list with one number twice',
    withRecords(({ savedLists: [{ payload }] }) => payload.gifts.push(payload.gifts[0])),
    badRecord('savedLists', 'Aniversário do Theo', 'giftNumbers'),
  ],
  [
    'money that no screen shows',
    withRecords(({ gifts }) => delete gifts[0].groupGoal),
    badRecord('gifts', GIFT, 'moneyWithoutGoal'),
  ],
  [
    'a Pix key of 123',
    withRecords(({ lists }) => (lists[0].pixKey = '123')),
    badRecord('lists', LIST, 'pixDetails'),
  ],
  [
    'one share id twice',
    withRecords(({ lists }) => (lists[1].shareId = lists[0].shareId)),
    badRecord('lists', LIST, 'repeated'),
  ],
  [
    'a blank name',
    withRecords(({ gifts }) => (gifts[0].name = '  ')),
    badRecord('gifts', undefined, 'blank', 'name'),
  ],
  [
    'a name of 101 emoji',
    withRecords(({ gifts }) => (gifts[0].name = '🎁'.repeat(101))),
    badRecord('gifts', `${'🎁'.repeat(40)}…`, 'tooLong', 'name'),
  ],
  [
    'an owner of 41 emoji',
    edited(({ preferences }) => (preferences.ownerName = '🎁'.repeat(41))),
    { reason: 'badSettings' },
  ],
  [
    'a draw without a participant',
    withRecords(({ participants }) => participants.splice(1, 1)),
    badRecord('santas', 'Natal da família', 'incompleteDraw'),
  ],
  [
    'a draw without a match',
    withRecords(({ participants }) => delete participants[1].sealedMatch),
    badRecord('participants', 'Bia', 'incompleteDraw'),
  ],
  [
    '10,001 gifts',
    withRecords(({ gifts }) =>
      gifts.push(...times(9998, (n) => copyOf(gifts[2], { number: n + 4 }))),
    ),
    badRecord('lists', LIST, 'tooManyGifts'),
  ],
  [
    'the highest version',
    withRecords(({ lists }) => (lists[0].version = 2 ** 53 - 1)),
    badRecord('lists', LIST, 'badValue', 'version'),
  ],
])('a file with %s is refused and leaves nothing behind', async (_name, content, failure) => {
  expect(await stage(content)).toEqual({ ok: false, ...failure });
  expect(mockDisk.photos.size).toBe(0);
});

test('a backup never names a stored file, and brings no Premium, PIN or unused photo', async () => {
  const { value } = await stage(
    edited((file) => {
      Object.assign(file.preferences, { isPremium: true, pinHash: 'x' });
      Object.assign(file, { device: { isPremium: true } });
      file.photos.push({ ...file.photos[0], name: '../../evil.js' });
    }),
  );
  expect(JSON.stringify(value.preferences)).not.toMatch(/isPremium|pinHash/);
  expect(value).not.toHaveProperty('device');
  expect([...mockDisk.photos.keys()].filter((name) => !FILE.includes(name))).toHaveLength(2);
  expect(mockDisk.photos.size).toBe(2);
});

test('a file over the limit is refused unread, and an endless value before it is all read', async () => {
  const read = jest.fn(
    async (offset, length) =>
      new Uint8Array(Buffer.from(offset ? ' '.repeat(length) : FILE.slice(0, 35))),
  );
  const stageSized = (size) => stageBackup({ size, read, release() {} }, () => {});
  expect(await stageSized(MAX_FILE_BYTES + 1)).toMatchObject({ reason: 'tooLarge' });
  expect(read).not.toHaveBeenCalled();
  expect(await stageSized(MAX_FILE_BYTES)).toMatchObject({ reason: 'partTooLarge' });
  expect(read.mock.lastCall[0]).toBeLessThan(MAX_FILE_BYTES / 10);
});

test('a full disk and an unreadable file are told apart, and leave nothing behind', async () => {
  const { value: backup } = await stage(FILE);
  Object.assign(mockDisk, { photos: new Map(), room: 1 });
  expect(await stage(FILE)).toMatchObject({ reason: 'noSpace' });
  expect(mockDisk.photos.size).toBe(0);

  const gone = { size: 9, read: () => Promise.reject(new Error('EIO')), release() {} };
  expect(await stageBackup(gone, () => {})).toMatchObject({ reason: 'unreadable' });

  mockDisk.room = 0;
  expect(await shareBackup(backup, 'backup.json', () => {})).toMatchObject({
    reason: 'notWritten',
  });
  expect(mockDisk.shared).toBeUndefined();
});

test('fuzz: a file cut anywhere says so', async () => {
  const bytes = Buffer.from(FILE.trimEnd());
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: bytes.length - 1 }), async (length) => {
      expect(await stage(bytes.subarray(0, length))).toEqual({ ok: false, reason: 'cut' });
      expect(mockDisk.photos.size).toBe(0);
    }),
    { numRuns: 300, examples: [[1], [20], [33]] },
  );
});

test('fuzz: changed bytes are refused cleanly, or leave the photos intact', async () => {
  const originals = JSON.parse(FILE).photos.map(({ base64 }) => base64);
  const change = fc.tuple(fc.nat(Buffer.byteLength(FILE) - 1), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 3 }), async (changes) => {
      mockDisk.photos.clear();
      const bytes = Buffer.from(FILE);
      for (const [at, byte] of changes) bytes[at] = byte;
      const outcome = await stage(bytes);
      if (outcome.ok)
        expect(originals).toEqual(expect.arrayContaining([...mockDisk.photos.values()]));
      else {
        expect([
          'foreign',
          'newer',
          'cut',
          'damaged',
          'badPhoto',
          'badSettings',
          'badRecord',
          'partMissing',
        ]).toContain(outcome.reason);
        expect(mockDisk.photos.size).toBe(0);
      }
    }),
    { numRuns: 1000 },
  );
});

test('whatever a restore accepts loads again, and shares as a readable link', async () => {
  const odd = fc.oneof(
    fc.constantFrom(
      undefined,
      0,
      1,
      2,
      2 ** 48,
      2 ** 53 - 1,
      ' ',
      '123',
      '0001-01-01',
      'https://?',
      true,
      false,
    ),
    fc.integer({ min: 35, max: 110 }).map((count) => '🎁'.repeat(count)),
    fc.string({ unit: 'binary', maxLength: 5 }),
  );
  const edit = fc.tuple(
    fc.constantFrom('lists', 'gifts', 'contributions'),
    fc.nat(2),
    fc.nat(),
    odd,
  );
  let accepted = 0;
  await fc.assert(
    fc.asyncProperty(edit, async ([collection, row, field, value]) => {
      const staged = await stage(
        withRecords((records) => {
          const target = records[collection][row] ?? records[collection][0];
          const fields = Object.keys(target);
          target[fields[field % fields.length]] = value;
        }),
      );
      if (!staged.ok) return;
      accepted++;
      const device = fakeStorage();
      const store = await launch(device);
      expect(await store.dispatch(replaceAll(staged.value))).toBe(true);
      await store.dispatch(saveNow());
      const { records, preferences } = (await launch(device)).getState();
      for (const list of Object.values(records.lists)) {
        const { url } = encodeShareLink(
          shareInputOf(records, list, preferences.ownerName),
          'https://listas.example/',
        );
        expect(readLink(url).ok).toBe(true);
      }
    }),
    { seed: 11, numRuns: 600 },
  );
  expect(accepted).toBeGreaterThan(50);
});
