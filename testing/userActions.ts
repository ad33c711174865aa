import { randomUUID } from 'node:crypto';
import { judgeReply } from '@/domain/payments/judgeReply';
import { encodeReplyLink, encodeShareLink, readLink } from '@/domain/share';
import { photos } from '@/services/photos';
import { remove } from '@/store/commands/commit';
import { markPaid, recordPledge, splitAmong } from '@/store/commands/payments';
import { saveDate } from '@/store/commands/dates';
import { saveGift, setTaken } from '@/store/commands/gifts';
import { deleteList, saveList, setArchived } from '@/store/commands/lists';
import { savePerson, savePlannedGift } from '@/store/commands/planner';
import * as santa from '@/store/commands/santa';
import { importList } from '@/store/commands/saved';
import { aList, PIX } from './records';

const VIEWER = 'https://listas.example/';
const NAMES = ['Ana', 'Chá 👶🏽', `TV 50" d'água`, '<b>{{x}}', 'Água\\', '__proto__'];

/**
 * What a user can do, by weight. Each takes `any(collection)`, which picks a stored record or one
 * that no longer exists, and `roll(n)`, and gives a command.
 */
export function userActions({ any, roll, records }) {
  const name = () => `${NAMES[roll(NAMES.length)]} ${roll(50)}`;
  const idOrNew = (collection) => (roll(3) ? randomUUID() : any(collection).id);
  const giftFields = async () => ({
    name: name(),
    priority: 'high',
    groupGoal: 1 + roll(90_000),
    photoPath: roll(8) ? undefined : await photos.addBase64(btoa(name().slice(-2))),
  });

  function friendsList() {
    const shareId = (roll(2) && any('savedLists').payload?.shareId) || randomUUID();
    const list = aList({ shareId, version: roll(9), name: name() });
    return readLink(encodeShareLink({ list, gifts: [], contributions: [] }, VIEWER).url).value.list;
  }

  function guestsReply() {
    const { listId, number: giftNumber = 0, name: giftName = '?' } = any('gifts');
    const shareId = records().lists[listId]?.shareId ?? randomUUID();
    const link = encodeReplyLink(
      { shareId, giftNumber, giftName, guest: name(), amount: 500 },
      VIEWER,
    );
    const { reply } = readLink(link).value;
    const { gift, openPledge } = judgeReply(records(), reply).value ?? {};
    return recordPledge(reply, gift?.id ?? randomUUID(), openPledge?.id);
  }

  function exclusion() {
    const { id: giverId, santaId } = any('participants');
    const receiver = any('participants');
    const receiverIds = receiver.santaId === santaId ? [receiver.id] : [];
    return santa.setExclusions(santaId, { giverId, receiverIds, bothWays: !roll(2) });
  }

  const removable = [
    'gifts',
    'contributions',
    'savedLists',
    'people',
    'plannedGifts',
    'specialDates',
  ];
  const removeOne = (collection) => remove(collection, any(collection).id);
  const withSanta = (command) => () => command(any('santas').id);

  return [
    [2, () => saveList(idOrNew('lists'), { name: name(), occasion: 'other', ...PIX })],
    [3, () => setArchived(any('lists').id, !roll(2))],
    // The app asks before deleting a list, and offers no undo.
    [1, () => (dispatch) => ({ ok: dispatch(deleteList(any('lists').id)).ok })],
    [
      40,
      async () =>
        saveGift(Object.keys(records().lists)[0] ?? randomUUID(), randomUUID(), await giftFields()),
    ],
    [10, async () => saveGift(any('lists').id, idOrNew('gifts'), await giftFields())],
    [4, () => setTaken(any('gifts').id, !roll(2))],
    [3, () => splitAmong(any('gifts').id, ['Bia', 'Caio'], 2 + roll(9000))],
    [3, () => markPaid(any('contributions').id)],
    [3, guestsReply],
    [4, () => importList(friendsList())],
    [2, () => santa.saveSanta(idOrNew('santas'), { name: name() })],
    [
      12,
      () => santa.saveParticipant(any('santas').id, randomUUID(), { name: name(), pin: '1234' }),
    ],
    [2, exclusion],
    [1, () => (({ santaId, id }) => santa.removeParticipant(santaId, id))(any('participants'))],
    [1, withSanta(santa.drawSanta)],
    [3, withSanta(santa.discardDraw)],
    [2, () => santa.revealMatch(any('participants').id, roll(2) ? '1234' : '0000')],
    [2, () => removeOne('santas')],
    [3, () => savePerson(idOrNew('people'), { name: name(), budget: roll(9000) })],
    [
      2,
      () =>
        savePlannedGift(randomUUID(), {
          personId: any('people').id,
          name: name(),
          price: 1,
          bought: true,
        }),
    ],
    [
      2,
      () =>
        saveDate(randomUUID(), {
          title: name(),
          date: '2028-02-29',
          yearly: true,
          noticeDays: roll(61),
          personId: any('people').id,
          listId: any('lists').id,
        }),
    ],
    [10, () => removeOne(removable[roll(removable.length)])],
  ].flatMap(([weight, action]) => Array(weight).fill(action));
}
