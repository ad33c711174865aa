import { randomUUID } from 'node:crypto';
import { encodeShareLink, readLink } from '@/domain/share';
import { importList } from '@/store/commands/saved';
import { aList } from '../records';

const VIEWER = 'https://listas.example/';

export function savedActions({ any, roll, name, removeOne }) {
  function friendsList() {
    const shareId = (roll(2) && any('savedLists').payload?.shareId) || randomUUID();
    const list = aList({ shareId, version: roll(9), name: name() });
    return readLink(encodeShareLink({ list, gifts: [], contributions: [] }, VIEWER).url).value.list;
  }

  return [
    [4, () => importList(friendsList())],
    [2, () => removeOne('savedLists')],
  ];
}
