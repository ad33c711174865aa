import { toSharedList } from '@/domain/share';
import { encodeChoicesLink } from '@/domain/share/encodeChoices';
import { shareInputOf } from '@/domain/share/shareInput';
import { aGift, aList } from '@/testing/records';
import { ownerWith } from '@/testing/replyDesk';
import { choose, giveUp, markTold, newMemory, writeReply } from './memory';
import { commitmentsOf } from './status';

test('the owner’s next link confirms each reply: a first one, a change and a withdrawal', async () => {
  const list = aList();
  const nappies = aGift(list, { name: 'Fralda M', quantity: 20 });
  const fridge = aGift(list, { name: 'Geladeira', groupGoal: 30_000 });
  const book = aGift(list, { name: 'Livro', price: 4000 });
  const owner = await ownerWith({ lists: [list], gifts: [nappies, fridge, book] });
  const link = () =>
    toSharedList(shareInputOf(owner.records(), owner.records().lists[list.id], undefined));

  let memory = newMemory('abcde12345');
  const pick = (gift, quantity, amount) => {
    const named = gift && { number: gift.number, name: gift.name };
    memory = choose(memory, link(), { gift: named, quantity, amount });
  };
  function tellAndLook() {
    const written = writeReply(memory, link(), 'Ana');
    memory = markTold(written.memory, link());
    owner.paste(encodeChoicesLink(written.choices, 'https://listas.example/'));
    return commitmentsOf(memory, link()).map(({ status }) => status);
  }

  pick(nappies, 6);
  pick(fridge, undefined, 5000);
  pick(book, 1, 4000);
  pick(undefined, undefined, 700);
  expect(tellAndLook()).toEqual(Array(4).fill('recorded'));

  pick(nappies, 2);
  memory = giveUp(memory, book);
  expect(tellAndLook()).toEqual(Array(3).fill('recorded'));
  expect(link().gifts).toMatchObject([{ given: 2 }, {}, { taken: false }]);
});
