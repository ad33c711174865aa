import { hashNewPin, isRightPin } from './pinHash';

jest.mock('expo-crypto', () => require('@/testing/nodeCrypto'));

test('only the PIN that was set is right', async () => {
  const stored = await hashNewPin('0042');
  expect(await isRightPin('0042', stored)).toBe(true);
  for (const pin of ['42', '0043', '00420', '']) expect(await isRightPin(pin, stored)).toBe(false);
});

test('equal PINs get different hashes', async () => {
  expect((await hashNewPin('1234')).pinHash).not.toBe((await hashNewPin('1234')).pinHash);
});

test('the stored form is SHA-256 of "salt:pin", which later releases must keep reading', async () => {
  const pinHash = '35c56314f89066056408d6d269daf9e69217b9953215f286eec86cec3076271a';
  expect(await isRightPin('1234', { salt: 'salt', pinHash })).toBe(true);
});
