import { readLink, toSharedList } from '@/domain/share';
import { receiptOf } from '@/domain/share/receipt';
import { shareInputOf } from '@/domain/share/shareInput';
import { patch, remove } from '@/store/commands/commit';
import { recordReplies, renameGiver, setReceived } from '@/store/commands/givers';
import { markPaid } from '@/store/commands/payments';
import { aClaim, aContribution, aGift, aList, times } from '@/testing/records';
import { aGuest, release1Reply } from '@/testing/replies';
import { ownerWith } from '@/testing/replyDesk';
import { isNearName } from './findGift';

const list = aList();
const nappies = aGift(list, { name: 'Fralda M', quantity: 20 });
const fridge = aGift(list, { name: 'Geladeira', groupGoal: 30_000 });
const book = aGift(list, { name: 'Livro', price: 4000 });
const ownerOf = (more = {}) =>
  ownerWith({ lists: [list], gifts: [nappies, fridge, book], ...more });
const idOf = (owner, table) => Object.keys(owner.records()[table])[0];
const pay = (owner) => owner.store.dispatch(markPaid(idOf(owner, 'contributions')));

describe('a paste', () => {
  test('records every kind of choice of every reply, and one undo takes all of it back', async () => {
    const owner = await ownerOf();
    const { statuses, asked, undo } = owner.paste([
      aGuest('Ana')(list, [nappies, 6], [fridge, 0, 5000], [undefined, 0, 700]),
      aGuest('Bia')(list, [book, 1, 4000]),
      release1Reply(list, nappies, 'Caio'),
    ]);
    expect([statuses, asked]).toEqual([['ready', 'ready', 'ready'], []]);
    expect(owner.entries()).toEqual([
      'Ana: 5000 pledged Geladeira',
      'Ana: 6 Fralda M',
      'Ana: 700 pledged list',
      'Bia: 1 Livro',
      'Bia: 4000 pledged as Livro',
      'Caio: 1 Fralda M',
    ]);
    owner.store.dispatch(undo);
    expect([owner.entries(), owner.records().replies]).toEqual([[], {}]);
  });

  test('counts a reply once: repeated, pasted again, or tapped twice', async () => {
    const owner = await ownerOf();
    const reply = aGuest('Ana')(list, [nappies, 6]);
    const plan = owner.plan([reply, reply]);
    expect(plan.verdicts.map(({ status }) => status)).toEqual(['ready', 'repeated']);
    owner.store.dispatch(recordReplies(plan));
    expect(owner.store.dispatch(recordReplies(plan)).reason).toBe('changedSince');
    expect(owner.paste(reply).status).toBe('recorded');
    expect(owner.entries()).toEqual(['Ana: 6 Fralda M']);
  });

  test('serves first who replied first, and frees what someone gives up', async () => {
    const owner = await ownerOf();
    const [ana, bia] = [aGuest('Ana'), aGuest('Bia')];
    const texts = [ana(list, [book, 1]), bia(list, [book, 1]), ana(list, [book, 1], [nappies, 2])];
    expect(owner.paste(texts).statuses).toEqual(['replaced', 'waiting', 'ready']);
    expect(owner.paste([texts[1], ana(list)]).statuses).toEqual(['ready', 'ready']);
    expect(owner.entries()).toEqual(['Bia: 1 Livro']);
  });

  test('records the rest when one reply is for another list or a read-only gift', async () => {
    const long = aList();
    const gifts = times(31, () => aGift(long));
    const owner = await ownerWith({ lists: [long], gifts });
    const texts = [
      aGuest('Ana')(list, [book, 1]),
      ...[30, 0].map((at) => aGuest(`G${at}`)(long, [gifts[at], 1])),
    ];
    expect(owner.paste(texts).statuses).toEqual(['unknownList', 'readOnly', 'ready']);
  });
});

describe('a later reply', () => {
  test('replaces the earlier, which is known as replaced even once the money is paid', async () => {
    const owner = await ownerOf();
    const edu = aGuest('Edu');
    const fifty = edu(list, [fridge, 0, 5000]);
    owner.paste(fifty);
    expect(owner.paste(edu(list, [fridge, 0, 8000])).asked).toEqual([]);
    pay(owner);
    expect(owner.paste(fifty).status).toBe('replaced');
    expect(owner.entries()).toEqual(['Edu: 8000 paid Geladeira']);
  });

  test('keeps the owner’s corrections, and gives the guest a receipt for all of it', async () => {
    const owner = await ownerOf();
    const ana = aGuest('Ana');
    owner.paste(ana(list, [nappies, 6]));
    owner.store.dispatch(patch('claims', idOf(owner, 'claims'), { quantity: 4 }));
    owner.store.dispatch(renameGiver([idOf(owner, 'claims')], 'Tia Ana'));
    const { reply } = owner.paste(ana(list, [nappies, 6], [book, 1]));
    expect(owner.entries()).toEqual(['Tia Ana: 1 Livro', 'Tia Ana: 4 Fralda M']);
    const shared = toSharedList(shareInputOf(owner.records(), list));
    expect(shared.gifts.map(({ receipts }) => receipts)).toEqual([
      [receiptOf(reply, 4)],
      undefined,
      [receiptOf(reply, 1)],
    ]);
    expect(JSON.stringify(shared)).not.toMatch(/Ana/);
  });

  test('never takes back what was paid or received', async () => {
    const owner = await ownerOf();
    const ana = aGuest('Ana');
    owner.paste(ana(list, [nappies, 6], [fridge, 0, 5000], [book, 1]));
    pay(owner);
    owner.store.dispatch(setReceived(idOf(owner, 'claims'), true));
    expect(owner.paste(ana(list)).notes.map(({ kind }) => kind)).toEqual([
      'receivedStays',
      'paidStays',
    ]);
    expect(owner.entries()).toEqual(['Ana: 5000 paid Geladeira', 'Ana: 6 Fralda M']);
    expect(owner.paste(ana(list, [fridge, 0, 5000])).asked).toEqual(['hasPaid']);
  });

  test.each([
    ['thatOne', []],
    ['difference', ['Ana: 3000 pledged Geladeira']],
    ['inAddition', ['Ana: 8000 pledged Geladeira']],
  ])('for more than was paid asks: %s', async (hasPaid, added) => {
    const owner = await ownerOf();
    const ana = aGuest('Ana');
    owner.paste(ana(list, [fridge, 0, 5000]));
    pay(owner);
    const more = ana(list, [fridge, 0, 8000]);
    expect(owner.paste(more).status).toBe('waiting');
    owner.paste(more, { hasPaid });
    expect(owner.paste(more).status).toBe('recorded');
    expect(owner.entries()).toEqual(['Ana: 5000 paid Geladeira', ...added].sort());
  });

  test('can turn a gift into its value by Pix, and back', async () => {
    const owner = await ownerOf();
    const ana = aGuest('Ana');
    owner.paste(ana(list, [book, 1]));
    owner.paste(ana(list, [book, 1, 4000]));
    expect(owner.entries()).toEqual(['Ana: 1 Livro', 'Ana: 4000 pledged as Livro']);
    owner.paste(ana(list, [book, 1]));
    expect(owner.entries()).toEqual(['Ana: 1 Livro']);
  });

  test('that withdraws, opened first, stops the earlier one from counting', async () => {
    const owner = await ownerOf();
    const ana = aGuest('Ana');
    const [first, second] = [ana(list, [book, 1]), ana(list)];
    owner.paste(second);
    expect([owner.paste(first).status, owner.entries()]).toEqual(['replaced', []]);
  });
});

describe('people', () => {
  test('two Marias who each pledge R$ 100 both count', async () => {
    const owner = await ownerOf();
    const texts = times(2, () => aGuest('Maria')(list, [fridge, 0, 10_000]));
    expect(owner.paste(texts).statuses).toEqual(['ready', 'ready']);
    expect(owner.entries()).toEqual([
      'Maria (2): 10000 pledged Geladeira',
      'Maria: 10000 pledged Geladeira',
    ]);
  });

  test('hundreds of namesakes each get a name of their own', async () => {
    const owner = await ownerOf();
    owner.paste(times(300, () => aGuest('M'.repeat(80))(list, [fridge, 0, 100])));
    expect(new Set(owner.entries()).size).toBe(300);
  });

  test('one Maria in two browsers counts once, when the owner says so', async () => {
    const owner = await ownerOf();
    const texts = times(2, () => aGuest('Maria')(list, [fridge, 0, 10_000]));
    owner.paste(texts, { person: 'samePerson', hasPledge: 'thatOne' });
    expect(owner.paste(texts).statuses).toEqual(['replaced', 'recorded']);
    expect(owner.entries()).toEqual(['Maria: 10000 pledged Geladeira']);
  });

  test('says that Tia Lúcia has paid, and waits', async () => {
    const paid = aContribution(fridge, { contributor: 'Tia Lúcia', status: 'paid' });
    const owner = await ownerOf({ contributions: [paid] });
    const reply = aGuest('tia lucia')(list, [fridge, 0, 10_000]);
    const { status, questions } = owner.paste(reply);
    expect([status, questions.at(-1)]).toMatchObject([
      'waiting',
      { kind: 'hasPaid', amount: 10_000 },
    ]);
    owner.paste(reply, { hasPaid: 'thatOne' });
    expect(owner.entries()).toEqual(['Tia Lúcia: 10000 paid Geladeira']);
  });

  test.each([
    ['samePerson', ['Edu: 3000 pledged Geladeira']],
    ['otherPerson', ['Edu: 3000 pledged Geladeira', 'Eduardo: 3000 pledged Geladeira']],
  ])('asks whether Eduardo is Edu, who has a share: %s', async (person, entries) => {
    const share = aContribution(fridge, { contributor: 'Edu', amount: 3000 });
    const owner = await ownerOf({ contributions: [share] });
    const reply = aGuest('Eduardo')(list, [fridge, 0, 3000]);
    expect(owner.paste(reply)).toMatchObject({ status: 'waiting', asked: ['person'] });
    owner.paste(reply, { person });
    expect(owner.entries()).toEqual(entries);
  });
});

describe('release 1’s replies', () => {
  const [fifty, eighty] = [5000, 8000].map((amount) => release1Reply(list, fridge, 'Edu', amount));

  test.each(['this release', 'release 1'])(
    'a 50 that %s recorded is known as replaced by the 80',
    async (by) => {
      const old = aContribution(fridge, {
        id: readLink(fifty).value.reply.id,
        contributor: 'Edu',
        amount: 5000,
      });
      const owner = await ownerOf({ contributions: by === 'release 1' ? [old] : [] });
      expect(owner.paste(fifty).status).toBe(by === 'release 1' ? 'recorded' : 'ready');
      expect(owner.paste(eighty).status).toBe('waiting');
      owner.paste(eighty, { hasPledge: 'replaceAmount' });
      pay(owner);
      expect(owner.paste(fifty).status).toBe('replaced');
      expect(owner.entries()).toEqual(['Edu: 8000 paid Geladeira']);
    },
  );

  test('two alike to the letter count once, unless the owner says that they are two people', async () => {
    const owner = await ownerOf();
    expect(owner.paste([fifty, fifty]).statuses).toEqual(['ready', 'repeated']);
    owner.paste(fifty, { twin: 'otherPerson' });
    expect(owner.entries()).toEqual([
      'Edu (2): 5000 pledged Geladeira',
      'Edu: 5000 pledged Geladeira',
    ]);
  });
});

describe('a gift that cannot take the reply as it is', () => {
  test.each([
    ['onlyFree', ['Ana: 2 Fralda M'], ['Fralda M']],
    ['anyway', ['Ana: 6 Fralda M'], []],
    ['leaveOut', [], ['Fralda M']],
  ])('nearly full: says who has it, and takes %s', async (fewLeft, added, letDown) => {
    const owner = await ownerOf({ claims: [aClaim(nappies, { giver: 'Bia', quantity: 18 })] });
    const reply = aGuest('Ana')(list, [nappies, 6]);
    expect(owner.paste(reply)).toMatchObject({
      status: 'waiting',
      questions: [{ count: 2, holders: [{ giver: 'Bia', quantity: 18 }] }],
    });
    expect(owner.paste(reply, { fewLeft }).letDown).toEqual(letDown);
    expect(owner.entries()).toEqual([...added, 'Bia: 18 Fralda M']);
  });

  test('marked as taken without a name: the reply can put its name to it', async () => {
    const owner = await ownerOf({ claims: [aClaim(nappies, { quantity: 20 })] });
    owner.paste(aGuest('Ana')(list, [nappies, 6]), { full: 'theUnnamed' });
    expect(owner.entries()).toEqual(['?: 14 Fralda M', 'Ana: 6 Fralda M']);
  });

  test('holding money: says how much, and does not close by itself', async () => {
    const owner = await ownerOf({
      contributions: [aContribution(fridge, { amount: 22_500, status: 'paid' })],
    });
    expect(owner.paste(release1Reply(list, fridge, 'Ana'))).toMatchObject({
      status: 'waiting',
      questions: [{ kind: 'holdsMoney', amount: 22_500 }],
      letDown: ['Geladeira'],
    });
  });

  test('its value, sent when it was taken, counts as money and only once', async () => {
    const owner = await ownerOf({ claims: [aClaim(book, { giver: 'Bia' })] });
    const ana = aGuest('Ana');
    owner.paste(ana(list, [book, 1, 4000]), { full: 'moneyOnly' });
    pay(owner);
    expect(owner.paste(ana(list, [book, 1, 4000], [undefined, 0, 900])).status).toBe('ready');
    expect(owner.entries()).toEqual([
      'Ana: 4000 paid list',
      'Ana: 900 pledged list',
      'Bia: 1 Livro',
    ]);
  });

  test('what was left out can be recorded once the gift is free', async () => {
    const owner = await ownerOf({ claims: [aClaim(book, { giver: 'Bia' })] });
    const reply = aGuest('Ana')(list, [book, 1], [nappies, 2]);
    owner.paste(reply, { full: 'leaveOut' });
    owner.store.dispatch(remove('claims', idOf(owner, 'claims')));
    expect(owner.paste(reply).status).toBe('recorded');
    owner.paste(reply, { undoneSince: 'recordAgain' });
    expect(owner.entries()).toEqual(['Ana: 1 Livro', 'Ana: 2 Fralda M']);
  });

  test('renamed: a spelling passes, and another name is asked about', async () => {
    const owner = await ownerOf();
    expect(
      owner.paste(aGuest('Ana')(list, [{ ...fridge, name: 'Geladera' }, 0, 100])).asked,
    ).toEqual([]);
    const reply = aGuest('Bia')(list, [{ ...book, name: 'Bola' }, 1]);
    expect(owner.paste(reply)).toMatchObject({ status: 'waiting', asked: ['whichGift'] });
    owner.paste(reply, { whichGift: 'thisGift' });
    expect(owner.entries()).toEqual(['Ana: 100 pledged Geladeira', 'Bia: 1 Livro']);
  });

  test('deleted, or without its goal: money is offered for the list', async () => {
    const owner = await ownerOf();
    const gone = { number: 9, name: 'Fogão' };
    owner.paste([aGuest('Ana')(list, [gone, 0, 100], [book, 0, 200])], {
      giftGone: 'moneyOnly',
      noGoal: 'moneyOnly',
    });
    expect(owner.entries()).toEqual(['Ana: 100 pledged list', 'Ana: 200 pledged list']);
    expect(owner.paste(aGuest('Bia')(list, [gone, 1])).letDown).toEqual(['Fogão']);
  });

  test('moved: it is offered on its new list, and a reply from a newer link leaves it be', async () => {
    const other = aList({ name: 'Natal' });
    const moved = aGift(other, { name: 'Livro' });
    const owner = await ownerWith({ lists: [list, other], gifts: [nappies, moved] });
    const ana = aGuest('Ana');
    owner.paste(ana(list, [book, 1]), { whichGift: 'movedGift' });
    const later = ana(list, [nappies, 2]);
    expect(owner.paste(later).notes).toEqual([{ kind: 'movedStays', gift: 'Livro' }]);
    expect(owner.paste(later).status).toBe('recorded');
    expect(owner.entries()).toEqual(['Ana: 1 Livro', 'Ana: 2 Fralda M']);
  });
});

test.each([
  ['Geladera', 'Geladeira', true],
  ['Liquidificaodr', 'Liquidificador', true],
  ['Geladeira frost free', 'Geladeira Frost Free, 400 L', true],
  ['Geladeira frost free', 'Geladeira', true],
  ['Jogo de panelas antiaderente com tampa …', 'Jogo de panelas antiaderente com tampa', true],
  ['Jogo de panelas', 'Jogo de cama', false],
  ['Fralda M', 'Fralda G', false],
  ['Bola', 'Bota', false],
  ['Livro 1', 'Livro 12', false],
  ['🎁', '🎸', false],
])('"%s" is near "%s": %s', (said, name, isNear) => {
  expect(isNearName(said, name)).toBe(isNear);
});

test('a full name that replies again from another browser is not counted twice unasked', async () => {
  const owner = await ownerOf();
  const again = (...items) => aGuest('Marta Quintela')(list, ...items);
  owner.paste(again([fridge, 0, 10_000], [nappies, 2]));
  expect(owner.paste(again([fridge, 0, 10_000])).status).toBe('waiting');
  expect(owner.paste(again([nappies, 2])).status).toBe('waiting');
  owner.paste(again([book, 1]));
  owner.paste(again([fridge, 0, 10_000]), { person: 'otherPerson' });
  expect(owner.entries()).toEqual([
    'Marta Quintela (2): 10000 pledged Geladeira',
    'Marta Quintela: 1 Livro',
    'Marta Quintela: 10000 pledged Geladeira',
    'Marta Quintela: 2 Fralda M',
  ]);
});
