import { choose, markTold } from '@/domain/guest/memory';
import { commitmentsIn } from '@/domain/saved/giving';
import { toSharedList } from '@/domain/share';
import { aGift, aList, aSavedList, times } from '@/testing/records';
import { storeWith } from '@/testing/store';
import { importList } from './saved';
import { changeGiving, prepareReply } from './savedGiving';

function friendsList() {
  const list = aList();
  return toSharedList({ list, gifts: times(2, () => aGift(list)), contributions: [] });
}

/** Chooses the last gift of the last saved list, and tells its owner. */
async function told(savedLists) {
  const { id, payload } = savedLists.at(-1);
  const store = await storeWith({ savedLists });
  const { number, name } = payload.gifts.at(-1);
  const choice = { gift: { number, name }, quantity: 1 };
  store.dispatch(changeGiving(id, (memory, list) => choose(memory, list, choice)));
  const { choices } = store.dispatch(prepareReply(id, 'Rosa'));
  store.dispatch(changeGiving(id, markTold));
  const statuses = () =>
    commitmentsIn(store.getState().records.savedLists[id]).map(({ status }) => status);
  return { store, id, payload, choices, statuses };
}

test('an update keeps the choices and their mark, so the reply sent again is the same', async () => {
  const { store, id, payload, choices, statuses } = await told([aSavedList(friendsList())]);
  store.dispatch(importList({ ...payload, version: 2 }));
  expect(statuses()).toEqual(['notRecorded']);
  expect(choices.mark).toMatch(/^[0-9a-z]{10}$/);
  expect(store.dispatch(prepareReply(id, 'Rosa')).choices).toEqual(choices);
});

test('a link that left the gift out says nothing of its reply', async () => {
  const { store, payload, statuses } = await told([aSavedList(friendsList())]);
  const omitted = { ...payload.omitted, gifts: 1 };
  store.dispatch(importList({ ...payload, version: 2, omitted, gifts: payload.gifts.slice(0, 1) }));
  expect(statuses()).toEqual(['told']);
});

test('a list that stopped updating when Premium ended can still be given from', async () => {
  const { store, payload, statuses } = await told(times(6, () => aSavedList(friendsList())));
  expect(store.dispatch(importList({ ...payload, version: 2 })).reason).toBe('readOnly');
  expect(statuses()).toEqual(['told']);
});

test('a reply written after restoring an old backup outranks those sent since', async () => {
  const { store, id } = await told([aSavedList(friendsList())]);
  const backedUp = store.getState().records.savedLists[id];
  store.dispatch(prepareReply(id, 'Tia Rosa'));
  const lastSent = store.dispatch(prepareReply(id, 'Dona Rosa')).choices;

  const restored = await storeWith({ savedLists: [backedUp] });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  const { choices } = restored.dispatch(prepareReply(id, 'Vó Rosa'));
  clock.mockRestore();
  expect(choices.mark).toBe(lastSent.mark);
  expect(choices.revision).toBeGreaterThan(lastSent.revision);
});
