import type { RecordedReply } from '../../../types/recordedReply';
import type { Change, Records } from '../../../types/records';
import { where } from '../../records/tables';
import type { Choices } from '../../share/choices';
import { personKey } from '../samePerson';
import { Draft } from './draft';
import { lineSaying } from './planItem';
import { planReply } from './planReply';
import { digestOf, isMarked, numberOf, UNSAID } from './repliesIn';
import type { Answers, Query, Verdict } from './verdict';
import { Worksheet, type Setting } from './worksheet';

const senderOf = ({ shareId, mark }: Choices) => `${shareId} ${mark}`;

const contentOf = (guest: string, digests: string[]) =>
  [personKey(guest), ...digests.sort()].join();

/** Release 1 kept no log, but stored a pledge under its reply's id. */
function priorOf({ setting, reply, listId, mark }: Worksheet): RecordedReply | undefined {
  const log = setting.draft.log(listId, mark);
  const pledge = setting.draft.records.contributions[mark];
  if (log || !pledge) return log;
  const items = reply.items.map((item) => ({
    giftNumber: numberOf(item),
    said: digestOf(item),
    recordIds: [pledge.id],
  }));
  return { ...reply, id: setting.nextId(), listId, giver: pledge.contributor, items };
}

/** Asks whether to record what looks recorded. Gives the status if it is to be left alone. */
function unlessAgain(sheet: Worksheet, kind: Query['kind'], status: Verdict['status']) {
  const answer = sheet.ask({
    kind,
    options: [{ kind: 'keepAsIs' }, { kind: kind === 'twin' ? 'otherPerson' : 'recordAgain' }],
    assumed: kind === 'differs' ? undefined : 'keepAsIs',
  });
  if (!answer) return 'waiting';
  return answer.kind === 'keepAsIs' ? status : undefined;
}

/** Two people of one name can send the very same release 1 reply. Only the owner can know. */
function unlessTwin(sheet: Worksheet, status: Verdict['status']) {
  if (isMarked(sheet.reply) || unlessAgain(sheet, 'twin', status)) return status;
  sheet.mark = sheet.setting.nextId();
  sheet.follow(undefined);
}

/** Why a reply is not to be planned, in the light of its guest's recorded one. */
function standingAfter(sheet: Worksheet, prior: RecordedReply) {
  const { reply, setting } = sheet;
  if (reply.revision !== prior.revision)
    return reply.revision < prior.revision ? 'replaced' : undefined;
  const items = prior.items.filter(({ said }) => said !== UNSAID);
  const isSame =
    !isMarked(reply) ||
    contentOf(
      prior.guest,
      items.map(({ said }) => said),
    ) === contentOf(reply.guest, reply.items.map(digestOf));
  if (!isSame) return unlessAgain(sheet, 'differs', 'replaced');
  const lost = items.filter(({ recordIds }) => sheet.ownAmong(recordIds).length === 0);
  if (lost.length === 0) return unlessTwin(sheet, 'recorded');
  const isTakenOver = lost.some(({ recordIds }) => recordIds.some((id) => setting.draft.entry(id)));
  return isTakenOver
    ? unlessAgain(sheet, 'takenOver', 'replaced')
    : unlessAgain(sheet, 'undoneSince', 'recorded');
}

function judge(sheet: Worksheet, newestRevision: number, seen: Set<string>) {
  const { reply, verdict } = sheet;
  const said = isMarked(reply) ? contentOf(reply.guest, reply.items.map(digestOf)) : '';
  const content = `${senderOf(reply)} ${said}`;
  sheet.follow(priorOf(sheet));
  let status: Verdict['status'] | undefined;
  if (!sheet.listId) status = 'unknownList';
  else if (reply.revision < newestRevision) status = 'replaced';
  else if (seen.has(content)) status = unlessTwin(sheet, 'repeated');
  else status = sheet.prior && standingAfter(sheet, sheet.prior);
  if (reply.revision === newestRevision) seen.add(content);

  if (status) verdict.status = status;
  else planReply(sheet);
  if (verdict.lines.length === 0)
    verdict.lines = reply.items.map((item) => lineSaying(sheet, item));
}

function givesUp({ setting, listId, reply }: Worksheet) {
  const kept = new Set(reply.items.map(numberOf));
  return !!setting.draft.log(listId, reply.mark)?.items.some((item) => !kept.has(item.giftNumber));
}

export type Circumstances = {
  records: Records;
  isPremium: boolean;
  now: Date;
  /** A fresh random id. The ids of new records count up from it. */
  seedId: string;
};

export type RepliesPlan = { verdicts: Verdict[]; change: Change; basis: Records };

/** A verdict for each reply, and the one change that records those that are `ready`. */
export function planReplies(
  replies: readonly Choices[],
  answers: Answers,
  { records, isPremium, now, seedId }: Circumstances,
): RepliesPlan {
  let made = 0;
  const nextId = () => seedId.slice(0, -6) + (made++).toString(16).padStart(6, '0');
  const setting: Setting = { draft: new Draft(records), answers, isPremium, now, nextId };
  const senders = new Map<string, { revision: number; turn: number }>();
  const sheets = replies.map((reply, index) => {
    const { revision = 0, turn = index } = senders.get(senderOf(reply)) ?? {};
    senders.set(senderOf(reply), { revision: Math.max(revision, reply.revision), turn });
    const [list] = where(records.lists, 'shareId', reply.shareId);
    const sheet = new Worksheet(setting, reply, index, list?.id ?? '');
    // First come, first served, by a guest's first reply. What is given up is free for the others.
    return { sheet, turn: givesUp(sheet) ? turn - replies.length : turn };
  });
  const seen = new Set<string>();
  for (const { sheet } of [...sheets].sort((a, b) => a.turn - b.turn)) {
    judge(sheet, senders.get(senderOf(sheet.reply))?.revision ?? 0, seen);
  }
  const verdicts = sheets.map(({ sheet }) => sheet.verdict);
  return { verdicts, change: setting.draft.change(), basis: records };
}
