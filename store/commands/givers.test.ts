import { giversOf, searchGivers, totalsOfGivers } from '@/domain/givers/byPerson';
import { aClaim, aContribution, aGift, aList } from '@/testing/records';
import { aGuest } from '@/testing/replies';
import { ownerWith } from '@/testing/replyDesk';
import { patch, remove } from './commit';
import { removeClaims, saveClaim, setTaken, setThanked } from './givers';

const list = aList();
const nappies = aGift(list, { name: 'Fralda', quantity: 20 });
const book = aGift(list, { name: 'Livro' });
const six = aClaim(nappies, { giver: 'Ana', quantity: 6 });
const ownerOf = (more) => ownerWith({ lists: [list], gifts: [nappies, book], ...more });

test('"taken" takes what is left, once, and turning it off spares those with a name', async () => {
  const { store, entries } = await ownerOf({ claims: [six] });
  [true, true].forEach((taken) => store.dispatch(setTaken(nappies.id, taken)));
  expect(entries()).toEqual(['?: 14 Fralda', 'Ana: 6 Fralda']);
  [false, false].forEach((taken) => store.dispatch(setTaken(nappies.id, taken)));
  expect(entries()).toEqual(['Ana: 6 Fralda']);
});

test('an entry passes the quantity only by the owner’s choice, and can then be corrected', async () => {
  const { store } = await ownerOf({ claims: [six] });
  expect(store.dispatch(saveClaim({ ...six, quantity: 22 })).reason).toBe('invalid');
  expect(store.dispatch(saveClaim({ ...six, quantity: 22 }, { mayPass: true })).ok).toBe(true);
  expect(store.dispatch(saveClaim({ ...six, quantity: 21 })).ok).toBe(true);
});

test.each([
  ['pledged', []],
  ['paid', ['Bia Lima: 4000 paid as Livro']],
])('a gift’s %s value follows its entry', async (status, left) => {
  const claim = aClaim(book, { giver: 'Bia' });
  const value = aContribution(book, { amount: 4000, inPlaceOfGift: true, status });
  const { store, entries } = await ownerOf({ claims: [claim], contributions: [value] });
  store.dispatch(saveClaim({ ...claim, giver: 'Bia Lima' }));
  store.dispatch(removeClaims([claim.id]));
  expect(entries()).toEqual(left);
});

describe('an undo is refused', () => {
  test('when someone else has taken the gift since', async () => {
    const claim = aClaim(book, { giver: 'Bia' });
    const { store, paste } = await ownerOf({ claims: [claim] });
    const { undo } = store.dispatch(removeClaims([claim.id]));
    paste(aGuest('Caio')(list, [book, 1]));
    expect(store.dispatch(undo).reason).toBe('changedSince');
  });

  test('when the deleted payment’s bank credit has paid for another', async () => {
    const [first, second] = [{ status: 'paid', creditKey: 'k' }, {}].map((fields) =>
      aContribution({}, { listId: list.id, ...fields }),
    );
    const { store } = await ownerOf({ contributions: [first, second] });
    const { undo } = store.dispatch(remove('contributions', first.id));
    store.dispatch(patch('contributions', second.id, { status: 'paid', creditKey: 'k' }));
    expect(store.dispatch(undo).reason).toBe('changedSince');
  });

  test('when givers have filled a raised quantity', async () => {
    const { store, paste } = await ownerOf();
    const { undo } = store.dispatch(patch('gifts', book.id, { quantity: 3 }));
    paste(aGuest('Caio')(list, [book, 2]));
    expect(store.dispatch(undo).reason).toBe('changedSince');
  });

  test('when the entry’s reply has been recorded again, and not before', async () => {
    const { store, paste, records, entries } = await ownerOf();
    const ana = aGuest('Ana');
    paste(ana(list, [nappies, 2]));
    expect(store.dispatch(store.dispatch(remove('gifts', nappies.id)).undo).ok).toBe(true);
    const { undo } = store.dispatch(removeClaims(Object.keys(records().claims)));
    paste(ana(list, [nappies, 2], [book, 1]));
    expect(store.dispatch(undo).reason).toBe('changedSince');
    expect(entries()).toEqual(['Ana: 1 Livro', 'Ana: 2 Fralda']);
  });
});

test('gifts and money show together by person, and the totals are their sums', async () => {
  const { store, records } = await ownerOf({
    claims: [
      { ...six, received: true },
      aClaim(nappies, { quantity: 3 }),
      aClaim(book, { giver: 'Bia' }),
    ],
    contributions: [
      aContribution(book, { amount: 4000, inPlaceOfGift: true, status: 'paid' }),
      aContribution({}, { listId: list.id, contributor: 'ana ❤️', amount: 700 }),
    ],
  });
  const givers = () => giversOf(records(), list.id);
  expect(givers().map(({ name, given }) => [name, given.length])).toEqual([
    ['Ana', 2],
    ['Bia', 1],
    ['', 1],
  ]);
  store.dispatch(
    setThanked(
      givers()[0].entries.map(({ id }) => id),
      true,
    ),
  );
  expect(totalsOfGivers(givers())).toEqual({
    people: 2,
    thanked: 1,
    given: 9,
    received: 6,
    money: 4700,
    paid: 4000,
  });
  expect(searchGivers(givers(), 'LIVRO').map(({ name }) => name)).toEqual(['Bia']);
  expect(records().lists[list.id].version).toBe(list.version);
});
