import { randomUUID } from 'node:crypto';
import { readOnlyLimit } from '@/domain/limits';
import { photos } from '@/services/photos';
import { aContribution, aGift, aList, PIX, stateOf, times } from '@/testing/records';
import { storeWith } from '@/testing/store';
import { hasChangedSinceShared } from '@/types/wishList';
import { commit, patch, remove } from './commit';
import { markPaid, splitAmong } from './payments';
import { saveGift } from './gifts';
import { setTaken } from './givers';
import { deleteList, markShared, saveList, setArchived } from './lists';
import { holdPhotos, sweepPhotos } from './photos';
import { setPremium, updatePreferences } from './settings';
import { replaceAll, saveNow } from './wholeState';

const addGift = (list, id = randomUUID()) =>
  saveGift(list.id, id, { name: 'Bola', priority: 'low' });
const addList = () => saveList(randomUUID(), { name: 'Natal', occasion: 'christmas' });
const records = (store) => store.getState().records;

describe('limits', () => {
  test('a fourth active list is refused, whether new or unarchived', async () => {
    const archived = aList({ archived: true });
    const store = await storeWith({ lists: [archived, aList(), aList()] });
    const refusal = { ok: false, reason: 'limit', limit: 'lists' };
    expect(store.dispatch(addList()).ok).toBe(true);
    expect(store.dispatch(addList())).toEqual(refusal);
    expect(store.dispatch(setArchived(archived.id, false))).toEqual(refusal);
    store.dispatch(setPremium(true));
    expect(store.dispatch(addList()).ok).toBe(true);
  });

  test('an undo cannot squeeze in a 31st gift', async () => {
    const list = aList();
    const gifts = times(30, () => aGift(list));
    const store = await storeWith({ lists: [list], gifts });
    const { undo } = store.dispatch(remove('gifts', gifts[0].id));
    expect(store.dispatch(addGift(list)).ok).toBe(true);
    expect(store.dispatch(undo)).toMatchObject({ reason: 'limit', limit: 'gifts' });
  });

  test('after a lapse the oldest records stay editable, and the rest can only go', async () => {
    const lists = times(4, () => aList());
    const gifts = [...times(32, () => aGift(lists[0], { groupGoal: 100 })), aGift(lists[3])];
    const pledge = aContribution(gifts[31]);
    const store = await storeWith({ lists, gifts, contributions: [pledge] });
    const refused = (limit) => ({ ok: false, reason: 'readOnly', limit });

    expect(store.dispatch(setTaken(gifts[29].id, true)).ok).toBe(true);
    expect(store.dispatch(setTaken(gifts[30].id, true))).toEqual(refused('gifts'));
    expect(store.dispatch(markPaid(pledge.id))).toEqual(refused('gifts'));
    expect(store.dispatch(setTaken(gifts[32].id, true))).toEqual(refused('lists'));
    expect(store.dispatch(addGift(lists[3]))).toEqual(refused('lists'));
    expect(store.dispatch(markShared(lists[3].id, 1)).ok).toBe(true);

    const { undo } = store.dispatch(remove('gifts', gifts[31].id));
    expect(store.dispatch(undo).ok).toBe(true);
    expect(records(store).contributions[pledge.id]).toEqual(pledge);

    expect(store.dispatch(setArchived(lists[1].id, true)).ok).toBe(true);
    expect(readOnlyLimit(records(store), false, 'gifts', gifts[32].id)).toBeUndefined();
  });
});

test('what could not load again is never stored', async () => {
  const list = aList();
  const store = await storeWith({ lists: [list] });
  const before = records(store);
  const put = (gift) => store.dispatch(commit({ gifts: { [gift.id]: gift } })).reason;
  expect(put(aGift(list, { price: 1.5 }))).toBe('invalid');
  expect(put(aGift(list, { photoPath: '../../secret.jpg' }))).toBe('invalid');
  expect(put(aGift(aList()))).toBe('missing');
  expect(records(store)).toBe(before);
});

test('a list takes its gifts, contributions and photos with it, but not a linked date', async () => {
  const [own, shared, orphan] = await Promise.all(times(3, () => photos.addBase64('anBlZw==')));
  const [list, other] = [aList(), aList()];
  const gifts = [
    aGift(list, { photoPath: own }),
    aGift(list, { photoPath: shared }),
    aGift(other, { photoPath: shared }),
  ];
  const date = {
    id: randomUUID(),
    title: 'Festa',
    date: '2027-05-09',
    yearly: false,
    noticeDays: 0,
  };
  const store = await storeWith({
    lists: [list, other],
    gifts,
    contributions: [aContribution(gifts[0])],
    specialDates: [{ ...date, listId: list.id }],
  });

  store.dispatch(deleteList(list.id));
  await store.dispatch(saveNow());
  expect(records(store)).toEqual(
    stateOf({ lists: [other], gifts: [gifts[2]], specialDates: [date] }).records,
  );
  expect(await photos.names()).toEqual([shared, orphan]);
  await store.dispatch(sweepPhotos());
  expect(await photos.names()).toEqual([shared]);
});

test('a deleted gift’s photo outlasts its twin for as long as the Undo does', async () => {
  const photoPath = await photos.addBase64('anBlZw==');
  const [list, other] = [aList(), aList()];
  const gifts = [aGift(list, { photoPath }), aGift(other, { photoPath })];
  const store = await storeWith({ lists: [list, other], gifts });
  const settle = store.dispatch(holdPhotos([photoPath]));
  store.dispatch(remove('gifts', gifts[0].id));
  store.dispatch(deleteList(other.id));
  await store.dispatch(sweepPhotos());
  expect(await photos.names()).toContain(photoPath);
  await settle();
  expect(await photos.names()).not.toContain(photoPath);
});

test('saving twice adds once, and a deleted gift’s number is not reused', async () => {
  const list = aList();
  const store = await storeWith({ lists: [list] });
  const id = randomUUID();
  store.dispatch(addGift(list, id));
  store.dispatch(addGift(list, id));
  store.dispatch(remove('gifts', id));
  store.dispatch(addGift(list));
  expect(Object.values(records(store).gifts)).toMatchObject([{ number: 2 }]);
});

test('undoing an archive after adding a gift does not hand its number out again', async () => {
  const list = aList();
  const store = await storeWith({ lists: [list] });
  const { undo } = store.dispatch(setArchived(list.id, true));
  store.dispatch(addGift(list));
  store.dispatch(undo);
  store.dispatch(addGift(list));
  expect(Object.values(records(store).gifts)).toMatchObject([{ number: 1 }, { number: 2 }]);
});

describe('a list’s version', () => {
  const list = aList({ ...PIX, sharedVersion: 1 });
  const gift = aGift(list, { groupGoal: 100 });
  const pledge = aContribution(gift);
  const contents = { lists: [list], gifts: [gift], contributions: [pledge] };

  test.each([
    [true, 'renaming it', patch('lists', list.id, { name: 'Outro' })],
    [true, 'a new gift', addGift(list)],
    [true, 'a taken gift', setTaken(gift.id, true)],
    [true, 'a deleted gift', remove('gifts', gift.id)],
    [true, 'a payment', markPaid(pledge.id)],
    [true, 'the owner’s name', updatePreferences({ ownerName: 'Ana' })],
    [true, 'Premium', setPremium(true)],
    [false, 'archiving', setArchived(list.id, true)],
    [false, 'a photo', patch('gifts', gift.id, { photoPath: `${randomUUID()}.jpg` })],
    [false, 'saving a gift unchanged', saveGift(list.id, gift.id, { ...gift, store: undefined })],
  ])('rises (%s) with %s', async (rises, _, command) => {
    const store = await storeWith(contents);
    await store.dispatch(command);
    expect(hasChangedSinceShared(records(store).lists[list.id])).toBe(rises);
  });

  const restored = async (store) => {
    await store.dispatch(replaceAll(stateOf(contents)));
    return records(store).lists[list.id];
  };

  test('rises with a restore, which changes nothing for guests, however often', async () => {
    const store = await storeWith(contents);
    for (const after of [await restored(store), await restored(store)]) {
      expect(after.version).toBeGreaterThan(list.version);
      expect(hasChangedSinceShared(after)).toBe(false);
    }
  });

  test('passes a link that was sent with the clock at 2040, which the restore outdates', async () => {
    const version = (Date.UTC(2040, 0, 1) - Date.UTC(2027, 0, 1)) / 1000;
    const later = { ...list, name: 'Outro', version, sharedVersion: version, lastGiftNumber: 9 };
    const after = await restored(await storeWith({ lists: [later] }));
    expect(after).toMatchObject({ name: list.name, version: version + 1, lastGiftNumber: 9 });
    expect(hasChangedSinceShared(after)).toBe(true);
  });

  test('rises with an undo too', async () => {
    const store = await storeWith(contents);
    const { undo } = store.dispatch(patch('lists', list.id, { name: 'Outro' }));
    const { version } = records(store).lists[list.id];
    store.dispatch(undo);
    expect(records(store).lists[list.id].name).toBe(list.name);
    expect(records(store).lists[list.id].version).toBeGreaterThan(version);
  });
});

describe('undo', () => {
  test('of a move to a new list brings the gift back, though the list goes', async () => {
    const [from, to] = [aList(), aList({ lastGiftNumber: 1 })];
    const moved = aGift(from);
    const store = await storeWith({ lists: [from], gifts: [moved] });
    const move = { lists: { [to.id]: to }, gifts: { [moved.id]: { ...moved, listId: to.id } } };
    store.dispatch(store.dispatch(commit(move)).undo);
    expect(Object.values(store.getState().records.gifts)).toEqual([moved]);
  });

  const list = aList();
  const gift = aGift(list, { price: 100, groupGoal: 100 });
  const pledge = aContribution(gift);
  const newId = randomUUID();
  const onFirstShare = (command) => (dispatch, getState) =>
    dispatch(command(Object.keys(getState().records.contributions).at(-1)));
  const start = () => storeWith({ lists: [list], gifts: [gift], contributions: [pledge] });

  test('keeps a later edit of another field', async () => {
    const store = await start();
    const { undo } = store.dispatch(patch('gifts', gift.id, { priority: 'high' }));
    store.dispatch(patch('gifts', gift.id, { price: 999 }));
    expect(store.dispatch(undo).ok).toBe(true);
    expect(records(store).gifts[gift.id]).toEqual({ ...gift, price: 999 });
  });

  test('of a new gift does not free its number', async () => {
    const store = await start();
    store.dispatch(store.dispatch(addGift(list)).undo);
    store.dispatch(addGift(list));
    expect(Object.values(records(store).gifts)).toMatchObject([{ number: 1 }, { number: 3 }]);
  });

  test.each([
    [
      'the field was edited',
      patch('gifts', gift.id, { price: 5 }),
      patch('gifts', gift.id, { price: 6 }),
    ],
    [
      'a share of the split was paid',
      splitAmong(gift.id, { people: [{ name: 'Ana' }, { name: 'Edu' }], total: 20_000 }),
      onFirstShare(markPaid),
    ],
    ['the archived list was deleted', setArchived(list.id, true), deleteList(list.id)],
    [
      'the new gift holds money',
      saveGift(list.id, newId, { name: 'TV', priority: 'low', groupGoal: 9 }),
      splitAmong(newId, { people: [{ name: 'Ana' }], total: 9 }),
    ],
    [
      'the goal of the deleted money is gone',
      remove('contributions', pledge.id),
      patch('gifts', gift.id, { groupGoal: undefined }),
    ],
  ])('is refused once %s', async (_, first, later) => {
    const store = await start();
    const { undo } = store.dispatch(first);
    expect(store.dispatch(later).ok).toBe(true);
    const before = records(store);
    expect(store.dispatch(undo)).toEqual({ ok: false, reason: 'changedSince' });
    expect(records(store)).toBe(before);
  });
});
