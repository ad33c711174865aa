import fc from 'fast-check';
import { aClaim, aContribution, aGift, aList } from '../../testing/records';
import { guestMemorySchema } from '../../types/guestMemory';
import { readLink, toSharedList } from '../share';
import { MAX_CHOICES } from '../share/choices';
import { guest as words } from '../../locales/guest/ptBR';
import { formatMoney } from '../money';
import { choose, giveUp, hasRoomFor, markTold, newMemory, writeReply } from './memory';
import { messageOf } from './message';
import {
  actionOn,
  awaitsOwner,
  deferToNewerLink,
  canGive,
  commitmentsOf,
  mostOf,
  needsTelling,
  ownGifts,
} from './status';

const list = aList();
const ball = aGift(list, { number: 1, name: 'Bola', price: 5000 });
const nappies = aGift(list, { number: 2, name: 'Fralda M', quantity: 20 });
const trip = aGift(list, { number: 3, name: 'Viagem', groupGoal: 30000 });
const MARK = 'abcde12345';
const from = (revision) => ({ reply: { mark: MARK, revision } });

const link = (version, { gifts = [ball, nappies, trip], claims = [], contributions = [] } = {}) =>
  toSharedList({ list: { ...list, version }, gifts, claims, contributions });
const first = link(1);

const pick = (memory, { number, name }, what, on = first) =>
  choose(memory, on, { gift: { number, name }, ...what });
const tell = (memory, on = first) => markTold(writeReply(memory, on, 'Maria').memory, on);
const told = (gift, what) => tell(pick(newMemory(MARK), gift, what));
const statuses = (memory, on) => commitmentsOf(memory, on).map(({ status }) => status);

test('a choice is unsent, then told, then not recorded or recorded in a newer link', () => {
  const picked = pick(newMemory(MARK), ball, { quantity: 1 });
  expect(statuses(picked, first)).toEqual(['unsent']);
  expect(needsTelling(commitmentsOf(picked, first))).toBe(true);
  expect(statuses(tell(picked), first)).toEqual(['told']);
  expect(statuses(tell(picked), link(2))).toEqual(['notRecorded']);
  const recorded = link(2, { claims: [aClaim(ball, from(1))] });
  expect(statuses(tell(picked), recorded)).toEqual(['recorded']);
  expect(ownGifts(commitmentsOf(tell(picked), recorded))).toEqual([1]);
  expect(canGive(tell(picked), recorded, recorded.gifts[0])).toBe(true);
});

test('a gift that went to someone else is not the guest’s', () => {
  const memory = told(ball, { quantity: 1 });
  const other = link(2, { claims: [aClaim(ball, { reply: { mark: 'zzzzzzzzzz', revision: 1 } })] });
  expect(statuses(memory, other)).toEqual(['lost']);
  expect(ownGifts(commitmentsOf(memory, other))).toEqual([]);
  expect(canGive(memory, other, other.gifts[0])).toBe(false);
});

test('a cancelled share counts as nothing, unless a link shows that the reply arrived', () => {
  const { memory } = writeReply(pick(newMemory(MARK), ball, { quantity: 1 }), first, 'Maria');
  expect(statuses(memory, first)).toEqual(['unsent']);
  expect(statuses(giveUp(memory, ball), first)).toEqual([]);
  const recorded = link(2, { claims: [aClaim(ball, from(1))] });
  expect(statuses(memory, recorded)).toEqual(['recorded']);
  expect(statuses(giveUp(memory, ball), recorded)).toEqual(['withdrawing']);
});

test('quantities: what was recorded, what is left, and the most that the guest can give', () => {
  const memory = told(nappies, { quantity: 6 });
  const four = link(2, { claims: [aClaim(nappies, { quantity: 4, ...from(1) })] });
  expect(commitmentsOf(memory, four)).toMatchObject([{ status: 'recounted', count: 4 }]);
  expect(mostOf(memory, four, four.gifts[1])).toBe(20);
  const scarce = link(2, { claims: [aClaim(nappies, { quantity: 18 })] });
  expect(commitmentsOf(memory, scarce)).toMatchObject([{ status: 'fewer', count: 2 }]);
  expect(mostOf(memory, scarce, scarce.gifts[1])).toBe(2);
});

test('an earlier choice stays recorded while a later reply is on its way', () => {
  const recorded = link(2, { claims: [aClaim(ball, from(1))] });
  const both = pick(told(ball, { quantity: 1 }), trip, { amount: 100 }, recorded);
  expect(statuses(both, recorded)).toEqual(['recorded', 'unsent']);
  expect(statuses(tell(both, recorded), recorded)).toEqual(['recorded', 'told']);
  const all = link(3, {
    claims: [aClaim(ball, from(2))],
    contributions: [aContribution(trip, from(2))],
  });
  expect(statuses(tell(both, recorded), all)).toEqual(['recorded', 'recorded']);
});

test('a changed amount is not vouched for by the receipt of the old one', () => {
  const recorded = link(2, { contributions: [aContribution(trip, from(1))] });
  const raised = pick(told(trip, { amount: 100 }), trip, { amount: 200 }, recorded);
  expect(statuses(raised, recorded)).toEqual(['unsent']);
  expect(statuses(tell(raised, recorded), recorded)).toEqual(['told']);
});

test('a choice given up and taken back is not vouched for by its first receipt', () => {
  const recorded = link(2, { claims: [aClaim(ball, from(1))] });
  const left = tell(giveUp(told(ball, { quantity: 1 }), ball), recorded);
  const back = tell(pick(left, ball, { quantity: 1 }, recorded), recorded);
  expect(statuses(back, recorded)).toEqual(['told']);
  expect(awaitsOwner(commitmentsOf(back, recorded))).toBe(true);
  const again = commitmentsOf(back, link(3, { claims: [aClaim(ball, from(3))] }));
  expect(again).toMatchObject([{ status: 'recorded' }]);
  expect(awaitsOwner(again)).toBe(false);
});

test('an older link does not call unrecorded what a newer one may confirm', () => {
  const memory = pick(told(ball, { quantity: 1 }), trip, { amount: 100 });
  for (const older of [first, link(2)]) {
    const rows = deferToNewerLink(commitmentsOf(memory, older));
    expect(rows.map(({ status }) => status)).toEqual(['inNewerLink', 'unsent']);
  }
});

test('a recorded row follows a rename, and a row offers only what can be done', () => {
  const memory = pick(told(ball, { quantity: 1 }), trip, { amount: 100 });
  const actions = (on) => commitmentsOf(memory, on).map((row) => actionOn(row, on));
  const nameIn = (on) => commitmentsOf(memory, on)[0].choice.gift.name;
  const gifts = [{ ...ball, name: 'Bola de vôlei' }];
  const renamed = link(2, { gifts });
  expect(nameIn(renamed)).toBe('Bola');
  expect(nameIn(link(2, { gifts, claims: [aClaim(ball, from(1))] }))).toBe('Bola de vôlei');
  expect(actions(renamed)).toEqual(['change', undefined]);
  const taken = link(2, { claims: [aClaim(ball)] });
  expect(actions(taken)).toEqual([undefined, 'change']);
  const pix = { key: 'ana@example.com', name: 'Ana', city: 'Recife' };
  expect(actions({ ...taken, pix })).toEqual([undefined, 'pay']);
});

test('money for the whole list has its own receipt, and a funded gift says so', () => {
  const memory = tell(choose(told(trip, { amount: 100 }), first, { amount: 500 }));
  const contributions = [
    aContribution({}, { listId: list.id, ...from(2) }),
    aContribution(trip, { amount: 30000, status: 'paid' }),
  ];
  expect(statuses(memory, link(2, { contributions }))).toEqual(['funded', 'recorded']);
});

test('giving up shows until a link no longer has the guest’s claim', () => {
  const claims = [aClaim(ball, from(1))];
  const leaving = giveUp(told(ball, { quantity: 1 }), ball);
  expect(statuses(leaving, link(2, { claims }))).toEqual(['withdrawing']);
  const left = tell(leaving, link(2, { claims }));
  expect(statuses(left, link(3, { claims }))).toEqual(['withdrawn']);
  expect(statuses(left, link(3))).toEqual([]);
});

test('a gift is gone only from a current link that left nothing out', () => {
  const memory = tell(pick(newMemory(MARK), ball, { quantity: 1 }, link(5)), link(5));
  const without = (version) => link(version, { gifts: [trip] });
  expect(statuses(memory, without(6))).toEqual(['gone']);
  expect(statuses(memory, without(4))).toEqual(['told']);
  expect(statuses(memory, { ...without(6), omitted: { gifts: 1 } })).toEqual(['told']);
});

test('one reply holds 100 choices, and no more are taken', () => {
  let memory = newMemory(MARK);
  for (let number = 0; number <= MAX_CHOICES; number++) {
    memory = pick(memory, { number, name: 'x' }, { quantity: 1 });
  }
  expect(memory.items).toHaveLength(MAX_CHOICES);
  expect([0, MAX_CHOICES].map((number) => hasRoomFor(memory, { number }))).toEqual([true, false]);
});

test('the message reads true without the app', () => {
  const before = told(ball, { quantity: 1, amount: 5000 });
  const after = pick(pick(giveUp(before, ball), nappies, { quantity: 6 }), trip, { amount: 10000 });
  const { memory, choices } = writeReply(after, first, ' Tia  Lúcia ');
  const money = (centavos) => formatMoney(centavos, 'pt-BR').replace('\u00a0', ' ');
  const options = { viewerUrl: 'https://listas.example/', words: words.message, money };
  const text = messageOf(choices, commitmentsOf(memory, first), options);
  expect(text.split('\n').slice(0, -2)).toEqual([
    'Oi, aqui é Tia Lúcia! 🎁',
    'Vou dar:',
    '• 6 × Fralda M',
    '• R$ 100,00 para Viagem',
    'Não vou mais dar: Bola (R$ 50,00 por Pix)',
  ]);
  expect(readLink(text).value.choices).toEqual(choices);
});

test('whatever a guest does, a revision has one content, and telling leaves no news', () => {
  const gift = fc.constantFrom(ball, nappies, trip);
  const step = fc.oneof(
    fc.record({ gift, count: fc.integer({ min: 1, max: 2 }) }),
    fc.record({ gift }),
    fc.record({ name: fc.constantFrom('Ana', 'Bia'), isSent: fc.boolean() }),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
      let memory = newMemory(MARK);
      const contents = [];
      for (const { gift, count, name, isSent } of steps) {
        if (count)
          memory = pick(memory, gift, gift === nappies ? { quantity: count } : { amount: count });
        else if (gift) memory = giveUp(memory, gift);
        else {
          const written = writeReply(memory, first, name);
          const { revision } = written.choices;
          expect(revision).toBeGreaterThanOrEqual(contents.length - 1);
          expect(written.choices).toEqual((contents[revision] ??= written.choices));
          expect(written.choices.items).toEqual(expect.arrayContaining(memory.items));
          expect(written.choices.items).toHaveLength(memory.items.length);
          memory = isSent ? markTold(written.memory, first) : written.memory;
          if (isSent) expect(needsTelling(commitmentsOf(memory, first))).toBe(false);
        }
      }
      expect(guestMemorySchema.safeParse(JSON.parse(JSON.stringify(memory))).success).toBe(true);
    }),
    { seed: 13, numRuns: 100 },
  );
});
