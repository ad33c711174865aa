import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { MAX_FILE_BYTES } from '@/domain/backup/format';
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

test("the first release's backup gives every record and photo", async () => {
  const { records, photos, preferences } = JSON.parse(FILE);
  const backup = contentOf((await stage(FILE)).value);
  for (const gift of records.gifts) {
    gift.photoPath = photos.find(({ name }) => name === gift.photoPath)?.base64;
  }
  for (const collection of COLLECTIONS) {
    expect(records[collection].length).toBeGreaterThan(0);
    expect(Object.values(backup.records[collection])).toEqual(records[collection]);
  }
  expect(backup.preferences).toMatchObject(preferences);
});

test('export then import gives the same data, whatever the text and however it is read', async () => {
  const { value: backup } = await stage(FILE);
  const [gift] = Object.values(backup.records.gifts);
  const texts = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 });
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

const newer = edited((file) => Object.assign(file, { schemaVersion: 2, photos: [{ webp: '' }] }));
const damaged = (place) => ({ reason: 'damaged', place });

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
  ['text after the end', `${FILE}{}`, damaged(undefined)],
  ['a changed photo', FILE.replace('"/9j/4', '"/9j/5'), damaged('photos[0]')],
  ['a photo twice', edited((file) => file.photos.push(file.photos[0])), damaged('photos[2]')],
  ['a lost photo', edited((file) => file.photos.pop()), damaged('gifts[1].photoPath')],
  ['a lost table', edited((file) => delete file.records.people), damaged('records.people')],
  ['a lost list', edited((file) => file.records.lists.shift()), damaged('gifts[0]')],
  ['a bad price', FILE.replace('"price":124990', '"price":-1'), damaged('gifts[0].price')],
  ['a path for a name', FILE.replaceAll(/[\w-]+\.jpg/g, '../$&'), damaged('gifts[0].photoPath')],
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
  expect(await stageSized(MAX_FILE_BYTES)).toMatchObject({ reason: 'tooLarge' });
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
    fc.asyncProperty(fc.integer({ min: 35, max: bytes.length - 1 }), async (length) => {
      expect(await stage(bytes.subarray(0, length))).toEqual({ ok: false, reason: 'cut' });
      expect(mockDisk.photos.size).toBe(0);
    }),
    { numRuns: 300 },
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
        expect(['foreign', 'newer', 'cut', 'damaged']).toContain(outcome.reason);
        expect(mockDisk.photos.size).toBe(0);
      }
    }),
    { numRuns: 1000 },
  );
});
