import { randomUUID } from 'node:crypto';
import { times } from '@/testing/records';
import { aSecretSanta, pinOf } from '@/testing/santaRecords';
import { deviceWith, launch } from '@/testing/store';
import { exclusionsOf, participantsOf } from '../selectors/santa';
import {
  discardDraw,
  drawSanta,
  removeParticipant,
  revealMatch,
  saveParticipant,
  addExclusions,
  removePairRule,
  setPairRule,
} from './santa';
import { saveNow } from './wholeState';

jest.mock('expo-crypto', () => require('@/testing/nodeCrypto'));

const NAMES = ['Ana', 'Bia', 'Caio', 'Davi'];

async function setUp(names = NAMES, options = {}) {
  const records = await aSecretSanta(names, options);
  const device = await deviceWith(records);
  const { dispatch, getState } = await launch(device);
  const santaId = records.santas[0].id;
  const ids = records.participants.map(({ id }) => id);
  const revealAll = () =>
    Promise.all(
      ids.map(async (id, place) => (await dispatch(revealMatch(id, pinOf(place)))).value),
    );
  const group = () => participantsOf(getState(), santaId);
  return { device, dispatch, getState, santaId, ids, group, revealAll };
}

test('a draw is stored without naming a match, and opens on another phone', async () => {
  const { dispatch, santaId, ids, group, getState, revealAll } = await setUp();
  await dispatch(drawSanta(santaId));
  for (const giver of group()) {
    const others = group().filter((other) => other !== giver);
    for (const { id, name } of others)
      expect(JSON.stringify(giver)).not.toMatch(new RegExp(`${id}|${name}`));
  }
  const matches = await revealAll();
  expect([...matches].sort()).toEqual(NAMES);

  const copy = JSON.stringify({
    santas: Object.values(getState().records.santas),
    participants: group(),
  });
  const otherPhone = await launch(await deviceWith(JSON.parse(copy)));
  expect((await otherPhone.dispatch(revealMatch(ids[0], pinOf(0)))).value).toBe(matches[0]);
});

test('a redraw resets every viewed flag', async () => {
  const { dispatch, santaId, group, revealAll } = await setUp(NAMES, { drawn: true });
  await revealAll();
  expect(group().map(({ viewed }) => viewed)).toEqual([true, true, true, true]);
  await dispatch(drawSanta(santaId));
  expect(group().map(({ viewed }) => viewed)).toEqual([false, false, false, false]);
  expect((await revealAll()).sort()).toEqual(NAMES);
});

test('the group and its PINs cannot change until the draw is discarded', async () => {
  const { dispatch, getState, santaId, ids, revealAll } = await setUp(NAMES, { drawn: true });
  const edit = async () => [
    await dispatch(saveParticipant(santaId, ids[0], { name: 'Ana', pin: '9999' })),
    await dispatch(saveParticipant(santaId, randomUUID(), { name: 'Eva', pin: '9999' })),
    dispatch(addExclusions(santaId, { giverId: ids[0], receiverIds: [ids[1]], bothWays: false })),
    dispatch(removeParticipant(santaId, ids[3])),
  ];
  const { records } = getState();
  expect((await edit()).map(({ ok }) => ok)).toEqual([false, false, false, false]);
  expect(getState().records).toBe(records);

  dispatch(discardDraw(santaId));
  expect((await revealAll()).filter(Boolean)).toEqual([]);
  expect((await edit()).map(({ ok }) => ok)).toEqual([true, true, true, true]);
  await dispatch(drawSanta(santaId));
  expect((await dispatch(revealMatch(ids[0], pinOf(0)))).reason).toBe('wrongPin');
  expect(['Caio', 'Eva']).toContain((await dispatch(revealMatch(ids[0], '9999'))).value);
});

test('a repeated name or a bad PIN is refused, and a new name keeps the PIN', async () => {
  const { dispatch, santaId, ids, revealAll } = await setUp();
  for (const fields of [
    { name: 'aná', pin: '1234' },
    { name: 'Eva', pin: '123' },
    { name: 'Eva' },
  ]) {
    expect((await dispatch(saveParticipant(santaId, randomUUID(), fields))).ok).toBe(false);
  }
  await dispatch(saveParticipant(santaId, ids[0], { name: 'Ana Lu' }));
  await dispatch(drawSanta(santaId));
  expect((await revealAll()).sort()).toEqual(['Ana Lu', 'Bia', 'Caio', 'Davi']);
});

test('someone removed during a draw is left out of it', async () => {
  const { dispatch, santaId, ids, revealAll } = await setUp();
  const drawing = dispatch(drawSanta(santaId));
  dispatch(removeParticipant(santaId, ids[3]));
  await drawing;
  expect((await revealAll()).sort()).toEqual(['Ana', 'Bia', 'Caio', undefined]);
});

test('each pair is a rule of its own, one way or both', async () => {
  const { dispatch, getState, santaId, ids } = await setUp(NAMES, { excluded: [['Ana', 'Bia']] });
  const after = (command) => {
    dispatch(command);
    return exclusionsOf(getState(), santaId)
      .map(({ giverId, receiverId }) => `${ids.indexOf(giverId)}>${ids.indexOf(receiverId)}`)
      .sort();
  };
  const couple = { giverId: ids[0], receiverIds: [ids[2]], bothWays: true };
  const rule = { giverId: ids[2], receiverId: ids[0] };
  expect(after(addExclusions(santaId, couple))).toEqual(['0>1', '0>2', '2>0']);
  expect(after(setPairRule(santaId, { ...rule, bothWays: false }))).toEqual(['0>1', '2>0']);
  expect(after(addExclusions(santaId, couple))).toEqual(['0>1', '0>2', '2>0']);
  expect(after(dispatch(removePairRule(santaId, rule)).undo)).toEqual(['0>1', '0>2', '2>0']);

  const { undo } = dispatch(removePairRule(santaId, rule));
  await dispatch(drawSanta(santaId));
  expect(after(undo)).toEqual(['0>1']);
});

test('five wrong PINs block only that person, also after a restart', async () => {
  const { device, dispatch, ids } = await setUp(NAMES, { drawn: true });
  await Promise.all(times(5, () => dispatch(revealMatch(ids[0], '9999'))));
  await dispatch(saveNow());
  const restarted = await launch(device);
  expect((await restarted.dispatch(revealMatch(ids[0], pinOf(0)))).reason).toBe('blocked');
  expect((await restarted.dispatch(revealMatch(ids[1], pinOf(1)))).value).toBe('Caio');
});

test('after a lapse a large group can reveal and go back to draft, but not draw', async () => {
  const names = times(10, (place) => `P${place}`);
  const { dispatch, santaId, ids, group, revealAll } = await setUp(names, { drawn: true });
  expect((await dispatch(drawSanta(santaId))).reason).toBe('readOnly');
  expect(await revealAll()).toEqual([...names.slice(1), 'P0']);
  expect(group().every(({ viewed }) => viewed)).toBe(true);

  expect(dispatch(discardDraw(santaId)).ok).toBe(true);
  for (const id of ids.slice(0, 2)) dispatch(removeParticipant(santaId, id));
  expect((await dispatch(drawSanta(santaId))).ok).toBe(true);
});
