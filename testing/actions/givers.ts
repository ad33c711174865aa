import { randomUUID } from 'node:crypto';
import { planReplies } from '@/domain/givers/replies/planReplies';
import { repliesIn } from '@/domain/givers/replies/repliesIn';
import { valueOf } from '@/domain/givers/replies/verdict';
import { encodeReplyLink, readLinks } from '@/domain/share';
import { encodeChoicesLink } from '@/domain/share/encodeChoices';
import {
  recordReplies,
  removeClaims,
  renameGiver,
  saveClaim,
  setReceived,
  setTaken,
  setThanked,
} from '@/store/commands/givers';

const VIEWER = 'https://listas.example/';
const GUESTS = ['Maria', 'Edu', 'Eduardo', 'Bia', 'Caio', '__proto__'];

/** An action's outcome has `mayPass` where the owner chose more givers than a gift's quantity. */
export function giverActions({ any, roll, records, name, idOrNew }) {
  const sent = [];
  const pick = (items) => items[roll(items.length)];

  function newReply() {
    const { listId, number = 1, name: giftName = '?' } = any('gifts');
    const shareId = records().lists[listId]?.shareId ?? randomUUID();
    const who = roll(GUESTS.length * 2);
    const guest = GUESTS[who % GUESTS.length];
    const amount = () => 500 * (1 + roll(2));
    if (!roll(4)) {
      const reply = { shareId, giftNumber: number, giftName, guest, amount: roll(2) * amount() };
      return encodeReplyLink(reply, VIEWER);
    }
    const gifts = Object.values(records().gifts).filter((gift) => gift.listId === listId);
    const items = [undefined, ...gifts.slice(0, 4), ...gifts.slice(4).filter(() => !roll(20))]
      .filter(() => !roll(3))
      .map((gift) => {
        const quantity = gift && roll(3);
        return { gift, quantity, amount: quantity && roll(4) ? undefined : amount() };
      });
    const mark = shareId.slice(0, 8) + String(who).padStart(2, '0');
    return encodeChoicesLink({ shareId, mark, revision: sent.length + 1, guest, items }, VIEWER);
  }

  const pasteReplies = () => (dispatch, getState) => {
    const texts = Array.from({ length: 1 + roll(4) }, () => {
      if (sent.length > 0 && !roll(3)) return pick(sent.slice(-12));
      sent.push(newReply());
      return sent.at(-1);
    });
    const replies = repliesIn(readLinks(texts.join('\n')).value);
    const { isPremium } = getState().device;
    const planWith = (answers) =>
      planReplies(replies, answers, {
        records: records(),
        isPremium,
        now: new Date(),
        seedId: randomUUID(),
      });
    const answers = {};
    for (let round = 0; round < 3; round++) {
      for (const { id, options } of planWith(answers).verdicts.flatMap((each) => each.questions)) {
        answers[id] ??= valueOf(pick(options));
      }
    }
    const plan = planWith(answers);
    const outcome = dispatch(recordReplies(plan));
    // A plan is never refused, and the same paste then has nothing left to record.
    expect(outcome.reason).toBeUndefined();
    const again = planWith({}).verdicts;
    const recorded = plan.verdicts.filter(({ status }) => status === 'ready');
    expect(recorded.filter(({ index }) => again[index].status === 'ready')).toEqual([]);
    const questions = recorded.flatMap((verdict) => verdict.questions);
    const mayPass = questions.some(({ answer }) => answer.kind === 'anyway');
    return { ...outcome, mayPass, asked: questions.map(({ kind }) => kind) };
  };

  const editClaim = () => (dispatch) => {
    const id = idOrNew('claims');
    const giftId = records().claims[id]?.giftId ?? any('gifts').id;
    const mayPass = !roll(5);
    const fields = { id, giftId, giver: roll(3) ? pick(GUESTS) : undefined, quantity: 1 + roll(3) };
    return { ...dispatch(saveClaim(fields, { mayPass })), mayPass };
  };
  const someEntries = () => [any('claims').id, any('contributions').id];

  return [
    [4, () => setTaken(any('gifts').id, !roll(2))],
    [8, pasteReplies],
    [3, editClaim],
    [3, () => removeClaims([any('claims').id])],
    [1, () => setReceived(any('claims').id, !roll(2))],
    [1, () => setThanked(someEntries(), !roll(2))],
    [1, () => renameGiver(someEntries(), name())],
  ];
}
