import { encodeShareLink } from '@/domain/share';
import { aList } from '@/testing/records';
import { aGuest } from '@/testing/replies';
import { sortPaste } from './sortPaste';

const [own, friends, another] = [aList(), aList(), aList()];
const linkTo = (list) =>
  encodeShareLink({ list, gifts: [], contributions: [] }, 'https://x.example/').url;
const reply = aGuest('Ana')(own);
const cut = reply.slice(0, -20);

test.each([
  [
    'a friend’s list, once cut and once whole',
    [linkTo(friends).slice(0, -20), linkTo(friends)],
    { kind: 'list' },
  ],
  ['only the owner’s list', [linkTo(own)], { kind: 'list' }],
  ['two lists', [linkTo(friends), linkTo(another)], { links: Array(2).fill({}) }],
  ['the owner’s list and a reply', [linkTo(own), reply], { links: Array(1).fill({}) }],
  ['the owner’s list and a cut reply', [linkTo(own), cut], { reason: 'incomplete' }],
  ['a reply and a cut one', [reply, cut], { links: Array(2).fill({}) }],
  ['no link', ['Vou dar a fralda'], { reason: 'notALink' }],
])('sorts %s', (_, texts, expected) => {
  expect(sortPaste(texts.join('\n'), { [own.id]: own })).toMatchObject(expected);
});
