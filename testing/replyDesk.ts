import { randomUUID } from 'node:crypto';
import { planReplies } from '@/domain/givers/replies/planReplies';
import { repliesIn } from '@/domain/givers/replies/repliesIn';
import { valueOf } from '@/domain/givers/replies/verdict';
import { readLinks } from '@/domain/share';
import { recordReplies } from '@/store/commands/givers';
import { storeWith } from './store';

/** An owner with these records, who pastes replies. */
export async function ownerWith(contents) {
  const store = await storeWith(contents);
  const records = () => store.getState().records;

  /** `picks` gives the kind of option to pick for each kind of question. */
  function plan(texts, picks = {}) {
    const replies = repliesIn(readLinks([texts].flat().join('\n')).value);
    const { isPremium } = store.getState().device;
    const circumstances = { records: records(), isPremium, now: new Date(), seedId: randomUUID() };
    const answers = {};
    for (let round = 0; round < 4; round++) {
      const { verdicts } = planReplies(replies, answers, circumstances);
      for (const { id, kind, options } of verdicts.flatMap(({ questions }) => questions)) {
        if (picks[kind]) answers[id] = valueOf(options.find((each) => each.kind === picks[kind]));
      }
    }
    return planReplies(replies, answers, circumstances);
  }

  return {
    store,
    records,
    plan,
    /** Records what is ready. Gives the first verdict, with every status and the undo. */
    paste(texts, picks) {
      const planned = plan(texts, picks);
      const { ok, undo } = store.dispatch(recordReplies(planned));
      expect(ok).toBe(true);
      const { verdicts } = planned;
      const asked = verdicts.flatMap(({ questions }) => questions.map(({ kind }) => kind));
      return {
        ...verdicts[0],
        verdicts,
        statuses: verdicts.map(({ status }) => status),
        asked,
        undo,
      };
    },
    /** Every entry, such as `Ana: 2 Fralda` and `Edu: 5000 paid Geladeira`. */
    entries() {
      const { gifts, claims, contributions } = records();
      const place = ({ giftId }) => gifts[giftId]?.name ?? 'list';
      return [
        ...Object.values(claims).map((row) => `${row.giver ?? '?'}: ${row.quantity} ${place(row)}`),
        ...Object.values(contributions).map(
          (row) =>
            `${row.contributor}: ${row.amount} ${row.status} ${row.inPlaceOfGift ? 'as ' : ''}${place(row)}`,
        ),
      ].sort();
    },
  };
}
