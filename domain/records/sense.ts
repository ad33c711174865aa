import type * as z from '../../types/zod';
import {
  COLLECTIONS,
  recordSchemas,
  type Collection,
  type RecordOf,
  type Records,
} from '../../types/records';
import { MIN_PARTICIPANTS } from '../../types/santa';
import { LIMITS } from '../limits';
import { buildPixCode } from '../pix';
import { faultIn, fieldAt, type Fault, type Flaw, type Problem } from './fault';
import { rowsOf, where, type Row } from './tables';

// What records must meet beyond their schemas. An edit and a restore are held to it. A load is
// not, so that nobody is locked out of what an earlier release stored.

/** Far past any count or clock, and far enough below 2^53 to rise for ever. */
const MAX_COUNTER = 2 ** 48;

const when = (isSo: unknown, problem: Problem, field?: string): Flaw | undefined =>
  isSo ? { problem, field } : undefined;

const haveDistinctNumbers = (gifts: readonly { number: number }[]) =>
  new Set(gifts.map(({ number }) => number)).size === gifts.length;

type Rule<C extends Collection> = (row: RecordOf<C>, records: Records) => Flaw | undefined;

const RULES: { [C in Collection]?: Rule<C> } = {
  lists(list, records) {
    const { pixKey: key, pixName: name = '', pixCity: city = '' } = list;
    const gifts = where(records.gifts, 'listId', list.id);
    const isNumbered =
      list.lastGiftNumber <= MAX_COUNTER &&
      haveDistinctNumbers(gifts) &&
      gifts.every(({ number }) => number <= list.lastGiftNumber);
    return (
      when(Math.max(list.version, list.sharedVersion ?? 0) > MAX_COUNTER, 'badValue', 'version') ??
      when(key && !buildPixCode({ key, name, city }).ok, 'pixDetails') ??
      when(where(records.lists, 'shareId', list.shareId).length > 1, 'repeated') ??
      when(gifts.length > LIMITS.gifts.premium, 'tooManyGifts') ??
      when(!isNumbered, 'giftNumbers')
    );
  },
  gifts: ({ id, groupGoal }, { contributions }) =>
    when(
      !groupGoal && where(contributions, 'giftId', id).some((money) => !money.inPlaceOfGift),
      'moneyWithoutGoal',
    ),
  contributions: ({ giftId, listId, inPlaceOfGift }, { gifts }) =>
    when(!giftId === !listId, 'orphan') ??
    when(giftId && !inPlaceOfGift && !gifts[giftId]?.groupGoal, 'moneyWithoutGoal'),
  replies: ({ id, listId, mark }, { replies }) =>
    when(
      where(replies, 'mark', mark).some((other) => other.id !== id && other.listId === listId),
      'repeated',
    ),
  savedLists: ({ id, payload }, { savedLists }) =>
    when(payload.gifts.length > LIMITS.gifts.premium, 'tooManyGifts') ??
    when(!haveDistinctNumbers(payload.gifts), 'giftNumbers') ??
    when(
      Object.values(savedLists).some(
        (other) => other.id !== id && other.payload.shareId === payload.shareId,
      ),
      'repeated',
    ),
  santas({ id, state, drawnAmong }, { participants }) {
    const { length } = where(participants, 'santaId', id);
    return (
      when(length > LIMITS.participants.premium, 'tooManyPeople') ??
      when(
        state === 'drawn' && (length < MIN_PARTICIPANTS || length !== drawnAmong),
        'incompleteDraw',
      )
    );
  },
  participants: ({ santaId, sealedMatch, draws }, { santas }) =>
    when(santas[santaId]?.state === 'drawn' && !(sealedMatch && draws > 0), 'incompleteDraw'),
  exclusions: ({ santaId, giverId, receiverId }, { participants }) =>
    when(
      giverId === receiverId ||
        [giverId, receiverId].some((id) => participants[id]?.santaId !== santaId),
      'badExclusion',
    ),
};

/** zod counts an emoji as one character and spaces as text; forms and links do neither. */
export function textFlawIn(schema: z.ZodMiniType, value: unknown): Flaw | undefined {
  const asCounted = JSON.stringify(value, (_key, part: unknown) =>
    typeof part === 'string' ? part.trim() && part.replace(/[\ud800-\udfff]/g, '_') : part,
  );
  if (asCounted === JSON.stringify(value)) return undefined;
  const { error } = schema.safeParse(JSON.parse(asCounted));
  if (!error) return undefined;
  return {
    problem: error.issues[0]?.code === 'too_big' ? 'tooLong' : 'blank',
    field: fieldAt(error),
  };
}

export function nonsenseIn(records: Records, collection: Collection, row: Row): Flaw | undefined {
  const rule = RULES[collection] as ((row: Row, records: Records) => Flaw | undefined) | undefined;
  return textFlawIn(recordSchemas[collection](), row) ?? rule?.(row, records);
}

export function findNonsense(records: Records): Fault | undefined {
  for (const collection of COLLECTIONS) {
    for (const [index, row] of Object.values(rowsOf(records, collection)).entries()) {
      const flaw = nonsenseIn(records, collection, row);
      if (flaw) return faultIn(collection, index, row, flaw);
    }
  }
}
