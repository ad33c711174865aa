import { createHash } from 'node:crypto';
import { openMatch, sealMatch, startKeys } from './seal';

const hash = async (text) => createHash('sha256').update(text).digest('hex');
const group = ['ana', 'bia', 'caio', 'davi'].map((id) => ({ id }));
const enrol = async (pin) => ({ salt: 'salt', ...(await startKeys(pin, 'salt', hash)) });
const draw = async (giver, id) => ({ ...giver, ...(await sealMatch(giver, id, hash)) });

test('the PIN opens the latest match, however many draws there were', async () => {
  let giver = await enrol('0420');
  for (const id of ['bia', 'davi', 'davi', 'caio']) {
    giver = await draw(giver, id);
    expect(await openMatch(JSON.parse(JSON.stringify(giver)), '0420', group, hash)).toEqual({ id });
  }
});

test('a wrong PIN opens nothing, and neither does the right one before a draw', async () => {
  const giver = await enrol('0420');
  expect(await openMatch(giver, '0420', group, hash)).toBeUndefined();
  expect(await openMatch(await draw(giver, 'bia'), '0421', group, hash)).toBeUndefined();
});

test('nothing stored after a draw works as the key to its match', async () => {
  const before = await enrol('0420');
  const after = { ...(await draw(before, 'bia')), pinHash: await hash('salt:0420') };
  const opens = async (nextKey) =>
    (await sealMatch({ nextKey, draws: 0 }, 'bia', hash)).sealedMatch === after.sealedMatch;

  expect(await opens(before.nextKey)).toBe(true);
  for (const stored of Object.values(after)) expect(await opens(stored)).toBe(false);
});

test('drawing the same person again looks different', async () => {
  const first = await draw(await enrol('0420'), 'bia');
  expect((await draw(first, 'bia')).sealedMatch).not.toBe(first.sealedMatch);
});
