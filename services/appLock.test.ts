import { secondsBlocked, triesLeft } from '@/domain/pin';
import { createAppLock } from './appLock';

jest.mock('expo-crypto', () => require('@/testing/nodeCrypto'));

let entries;
let keychain;

async function launch(firstRun = false) {
  const lock = createAppLock(keychain);
  await lock.load({ firstRun });
  return lock;
}
const pass = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);
const refuse = () => Promise.reject(new Error('Keychain error'));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
  entries = new Map();
  keychain = {
    read: async (key) => entries.get(key) ?? null,
    write: async (key, value) => void entries.set(key, value),
    remove: async (key) => void entries.delete(key),
  };
  await (await launch()).setPin('024680');
});

test('locks at launch, opens for the right PIN only, and never stores the PIN', async () => {
  const lock = await launch();
  expect(await lock.unlock('24680')).toBe(false);
  expect(lock.getState().status).toBe('locked');
  expect(await lock.unlock('024680')).toBe(true);
  expect(lock.getState().status).toBe('open');
  expect([...entries.values()].join()).not.toContain('024680');
});

test('tries and the block survive restarts, and the block refuses even the right PIN', async () => {
  for (let tries = 5; tries > 0; tries--) {
    const lock = await launch();
    expect(triesLeft(lock.getState().throttle)).toBe(tries);
    await lock.unlock('1111');
  }
  pass(29_999);
  expect(await (await launch()).unlock('024680')).toBe(false);
  pass(1);
  expect(await (await launch()).unlock('024680')).toBe(true);
});

test('tries made at once, or with a keychain that cannot write, still count', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const lock = await launch();
  keychain.write = refuse;
  await Promise.all(['1111', '2222', '3333', '4444', '5555'].map(lock.unlock));
  expect(secondsBlocked(lock.getState().throttle, new Date())).toBe(30);
  warn.mockRestore();
});

test('a clock set back does not stretch a block', async () => {
  const lock = await launch();
  for (let count = 0; count < 5; count++) await lock.unlock('1111');
  pass(-86_400_000);
  await lock.correctClock();
  pass(30_000);
  expect(await lock.unlock('024680')).toBe(true);
});

test.each([
  [59_999, 'open'],
  [60_000, 'locked'],
  [-5000, 'locked'],
])('back after %i ms in the background: %s', async (away, status) => {
  const lock = await launch();
  await lock.unlock('024680');
  lock.leave();
  pass(away);
  lock.leave();
  lock.comeBack();
  expect(lock.getState().status).toBe(status);
});

test('a short trip to the background does not open a locked app', async () => {
  const lock = await launch();
  lock.leave();
  lock.comeBack();
  expect(lock.getState().status).toBe('locked');
});

test('a PIN left by an earlier install is dropped for good', async () => {
  expect((await launch(true)).getState().status).toBe('off');
  expect((await launch()).getState().status).toBe('off');
});

test.each(['', '{', '{"salt":"s"}'])('the damaged entry %j locks nobody out', async (text) => {
  entries.set('app-lock', text);
  expect((await launch()).getState().status).toBe('off');
});

test('a keychain that cannot be read keeps the app closed', async () => {
  keychain.read = refuse;
  expect((await launch()).getState().status).toBe('unreadable');
});

test('a PIN that is malformed or cannot be saved leaves the old one', async () => {
  const lock = await launch();
  for (const pin of ['123', '1234567', '12a4']) await expect(lock.setPin(pin)).rejects.toThrow();
  const { write } = keychain;
  keychain.write = refuse;
  await expect(lock.setPin('1357')).rejects.toThrow();
  keychain.write = write;
  expect(await lock.unlock('024680')).toBe(true);
});
