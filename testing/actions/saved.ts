import { randomUUID } from 'node:crypto';
import { choose, giveUp, markTold } from '@/domain/guest/memory';
import { encodeShareLink, readLink } from '@/domain/share';
import { importList } from '@/store/commands/saved';
import { changeGiving, prepareReply } from '@/store/commands/savedGiving';
import { noteShared } from '@/store/commands/share';
import { aGift, aList, times } from '../records';

const VIEWER = 'https://listas.example/';

export function savedActions({ any, roll, name, removeOne }) {
  function friendsList() {
    const known = roll(9) ? any('savedLists').payload : any('lists');
    const shareId = (roll(2) && known?.shareId) || randomUUID();
    const list = aList({ shareId, version: roll(9), name: name() });
    const gifts = times(roll(4), () => aGift(list, { notes: roll(2) ? name() : undefined }));
    const { url } = encodeShareLink({ list, gifts, contributions: [] }, VIEWER);
    const omitted = { notes: !roll(3), links: false, gifts: roll(2) };
    return { ...readLink(url).value.list, omitted };
  }

  function rule() {
    const gift = { number: 1 + roll(3), name: name() };
    const choice = [{ gift, quantity: 1 + roll(3) }, { gift, amount: 500 }, { amount: 900 }][
      roll(3)
    ];
    return [
      (memory, list) => choose(memory, list, choice),
      (memory) => giveUp(memory, choice.gift),
      markTold,
    ][roll(3)];
  }

  return [
    [4, () => importList(friendsList())],
    [2, () => removeOne('savedLists')],
    [2, () => changeGiving(any('savedLists').id, rule())],
    [1, () => prepareReply(any('savedLists').id, name())],
    [1, () => noteShared({ version: 1, ...any('lists') })],
  ];
}
