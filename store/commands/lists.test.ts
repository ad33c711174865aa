import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { isWrapUpDue, nextYearsName } from '@/domain/lists/nextYear';
import { findNonsense } from '@/domain/records/sense';
import { aClaim, aContribution, aGift, aList, PIX, times } from '@/testing/records';
import { storeWith } from '@/testing/store';
import { sortedGiftsOf } from '../selectors/gifts';
import { deleteGifts, saveList, setArchived, setCategory, transferGifts } from './lists';

beforeEach(() =>
  jest.useFakeTimers({ now: new Date(2028, 0, 6, 12), doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

const REPLY = { mark: 'abc', revision: 1 };
const some = (kind, from, gifts) => ({
  kind,
  fromId: from.id,
  giftIds: new Set(gifts.map(({ id }) => id)),
});
const aNewList = () => ({ id: randomUUID(), newName: 'Nova' });

async function christmas(more = {}) {
  const from = aList({
    name: 'Natal',
    occasion: 'christmas',
    eventDate: '2027-12-25',
    sharedVersion: 1,
    ...PIX,
  });
  const to = aList({ name: 'Outra' });
  const nappies = aGift(from, { name: 'Fralda', quantity: 20 });
  const fridge = aGift(from, { name: 'Geladeira', groupGoal: 100_000, shareAmount: 20_000 });
  const ball = aGift(from, { name: 'Bola' });
  const oven = aGift(from, { name: 'Forno', groupGoal: 5_000 });
  const store = await storeWith({
    lists: [from, to],
    gifts: [nappies, fridge, ball, oven, aGift(to, { name: 'Zabumba' })],
    claims: [aClaim(nappies, { quantity: 6, giver: 'Bia', reply: REPLY }), aClaim(ball)],
    contributions: [
      aContribution(fridge, { status: 'paid', amount: 30_000 }),
      aContribution(fridge, { reply: REPLY }),
      aContribution(oven, { status: 'paid', amount: 5_000 }),
    ],
    ...more,
  });
  const records = () => store.getState().records;
  const giftsOn = ({ id }) => sortedGiftsOf(store.getState(), id);
  return { store, records, giftsOn, from, to, nappies, fridge, ball };
}

test('a moved gift takes a new number, its givers and its money, and one undo returns them', async () => {
  const { store, records, giftsOn, from, to, nappies, fridge } = await christmas();
  const before = records();
  const { undo } = store.dispatch(transferGifts(some('move', from, [nappies, fridge]), to));
  expect(giftsOn(to)).toMatchObject([
    { id: nappies.id, number: 2 },
    { id: fridge.id, number: 3 },
    { number: 1 },
  ]);
  for (const table of ['claims', 'contributions']) {
    expect(Object.values(records()[table])).toEqual(
      Object.values(before[table]).map((row) => ({ ...row, reply: undefined })),
    );
  }
  for (const { id, version } of [from, to])
    expect(records().lists[id].version).toBeGreaterThan(version);

  expect(store.dispatch(undo).ok).toBe(true);
  expect({ ...records(), lists: {} }).toEqual({ ...before, lists: {} });
});

test('undoing a move to a new list deletes that list and nothing else', async () => {
  const { store, records, from, nappies, fridge } = await christmas();
  const before = records();
  const { undo } = store.dispatch(transferGifts(some('move', from, [nappies, fridge]), aNewList()));
  expect(store.dispatch(undo).ok).toBe(true);
  expect(Object.keys(records().lists)).toEqual(Object.keys(before.lists));
  expect({ ...records(), lists: {} }).toEqual({ ...before, lists: {} });
});

test('a gift that is moved back does not get its old number, which old replies still name', async () => {
  const { store, records, from, to, ball } = await christmas();
  store.dispatch(transferGifts(some('move', from, [ball]), to));
  store.dispatch(transferGifts(some('move', to, [ball]), from));
  expect(records().gifts[ball.id]).toMatchObject({ listId: from.id, number: 5 });
});

test('a copy has no givers or money, and copying again adds nothing', async () => {
  const { store, records, giftsOn, from, to, nappies, fridge } = await christmas();
  const { claims, contributions } = records();
  times(2, () => store.dispatch(transferGifts(some('copy', from, [nappies, fridge]), to)));
  expect(giftsOn(to)).toMatchObject([
    { quantity: 20 },
    { groupGoal: 100_000 },
    { name: 'Zabumba' },
  ]);
  expect(giftsOn(from)).toHaveLength(4);
  expect(records().claims).toEqual(claims);
  expect(records().contributions).toEqual(contributions);
});

test('a duplicate is a list that was never shared, for the next time that its date comes', async () => {
  const { store, records, giftsOn, from } = await christmas();
  const copy = aNewList();
  store.dispatch(transferGifts({ kind: 'duplicate', fromId: from.id }, copy));
  const list = records().lists[copy.id];
  expect(list).toMatchObject({ name: 'Nova', eventDate: '2028-12-25', ...PIX });
  expect(list.shareId).not.toBe(from.shareId);
  expect(list.sharedVersion).toBeUndefined();
  expect(giftsOn(copy).map(({ name }) => name)).toEqual(giftsOn(from).map(({ name }) => name));
  expect(Object.keys(records().claims)).toHaveLength(2);
  expect(Object.keys(records().contributions)).toHaveLength(3);
});

test('carrying takes only the units and the money still missing, and archives the list whole', async () => {
  const { store, records, giftsOn, from, to } = await christmas();
  const kept = giftsOn(from);
  const { undo } = store.dispatch(transferGifts({ kind: 'carry', fromId: from.id }, to));
  expect(giftsOn(to)).toMatchObject([
    { name: 'Fralda', quantity: 14 },
    { name: 'Geladeira', groupGoal: 70_000, shareAmount: 20_000 },
    { name: 'Zabumba' },
  ]);
  expect(giftsOn(from)).toEqual(kept);
  expect(records().lists[from.id].archived).toBe(true);
  store.dispatch(undo);
  expect(giftsOn(to)).toHaveLength(1);
  expect(isWrapUpDue(records().lists[from.id], '2028-01-06')).toBe(true);
});

test('the free limits hold, and a refusal changes nothing', async () => {
  const [from, full, third] = times(3, () => aList());
  const gifts = [aGift(from, { name: 'A' }), aGift(from, { name: 'B' })];
  const store = await storeWith({
    lists: [from, full, third],
    gifts: [...gifts, ...times(29, () => aGift(full))],
  });
  const { records } = store.getState();
  for (const [transfer, to, limit] of [
    [some('copy', from, gifts), full, 'gifts'],
    [some('move', from, gifts), full, 'gifts'],
    [{ kind: 'carry', fromId: from.id }, full, 'gifts'],
    [some('move', from, gifts), aNewList(), 'lists'],
    [{ kind: 'duplicate', fromId: from.id }, aNewList(), 'lists'],
  ]) {
    expect(store.dispatch(transferGifts(transfer, to))).toEqual({
      ok: false,
      reason: 'limit',
      limit,
    });
  }
  expect(store.getState().records).toBe(records);
  // The archived list frees the place that the new one takes.
  expect(store.dispatch(transferGifts({ kind: 'carry', fromId: from.id }, aNewList())).ok).toBe(
    true,
  );
});

test('after a lapse nothing goes into a read-only list, or moves out of one', async () => {
  const lists = times(4, () => aList());
  const [first, , , last] = lists;
  const [free, locked] = [aGift(first, { name: 'A' }), aGift(last, { name: 'B' })];
  const store = await storeWith({ lists, gifts: [free, locked] });
  for (const command of [
    transferGifts(some('copy', first, [free]), last),
    transferGifts(some('move', first, [free]), last),
    transferGifts(some('move', last, [locked]), first),
    setCategory([locked.id], 'Casa'),
  ]) {
    expect(store.dispatch(command).reason).toBe('readOnly');
  }
  expect(store.dispatch(deleteGifts([locked.id])).ok).toBe(true);
});

test('no run of transfers loses a giver or money, or gives a number twice', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom('move', 'copy', 'duplicate', 'carry'),
          fc.nat(),
          fc.nat(),
          fc.nat(15),
        ),
        { maxLength: 8 },
      ),
      async (steps) => {
        const { store, records, giftsOn } = await christmas({ isPremium: true });
        const tiesIn = ({ claims, contributions, gifts }) =>
          Object.values({ ...claims, ...contributions }).map(({ id, giftId }) => [
            id,
            gifts[giftId].name,
          ]);
        const ties = tiesIn(records());
        const numbered = new Map();
        for (const [kind, source, target, mask] of steps) {
          const lists = Object.values(records().lists);
          const from = lists[source % lists.length];
          const others = lists.filter((list) => list !== from);
          const picked = giftsOn(from).filter((_, index) => mask & (1 << (index % 4)));
          const transfer = ['move', 'copy'].includes(kind)
            ? some(kind, from, picked)
            : { kind, fromId: from.id };
          const to = others[target % lists.length] ?? aNewList();
          expect(store.dispatch(transferGifts(transfer, to)).ok).toBe(true);
          for (const { id, listId, number } of Object.values(records().gifts)) {
            expect(numbered.get(listId + number) ?? id).toBe(id);
            numbered.set(listId + number, id);
          }
        }
        expect(tiesIn(records())).toEqual(ties);
        expect(findNonsense(records())).toBeUndefined();
      },
    ),
    { seed: 14, numRuns: 40 },
  ));

test('the offer to archive comes three days after the date, once for each date', async () => {
  const { store, records, from } = await christmas();
  const isDue = (today) => isWrapUpDue(records().lists[from.id], today);
  expect(['2027-12-27', '2027-12-28'].map(isDue)).toEqual([false, true]);
  store.dispatch(setArchived(from.id, true));
  store.dispatch(setArchived(from.id, false));
  store.dispatch(
    saveList(from.id, { name: 'Festas', occasion: 'christmas', eventDate: from.eventDate }),
  );
  expect(isDue('2028-01-06')).toBe(false);
  store.dispatch(
    saveList(from.id, { name: 'Festas', occasion: 'christmas', eventDate: '2028-12-25' }),
  );
  expect(['2028-01-06', '2028-12-28'].map(isDue)).toEqual([false, true]);
});

test.each([
  ['Natal 2027', 'christmas', '2027-12-25', 'Natal 2028'],
  ['Natal', 'christmas', '2027-12-25', 'Natal 2028'],
  ['Natal', 'christmas', '2028-12-25', undefined],
  ['Casamento', 'wedding', '2027-09-18', undefined],
])('after %s (%s, %s) comes %s', (name, occasion, eventDate, next) => {
  expect(nextYearsName(aList({ name, occasion, eventDate }), '2028-01-06')).toBe(next);
});
