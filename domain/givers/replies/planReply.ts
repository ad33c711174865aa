import type { RecordedReply } from '../../../types/recordedReply';
import { blockingLimit } from '../../limits';
import { byId } from '../../records/tables';
import { changeOf, giverOf, withGiver } from '../entry';
import { personKey } from '../samePerson';
import { sureGift } from './findGift';
import { findGiver } from './findGiver';
import { giftOf, lineOf, planItem, withdraw } from './planItem';
import { digestOf, numberOf, UNSAID } from './repliesIn';
import type { Worksheet } from './worksheet';

/** A guest keeps the name that the owner knows them by, until they sign with another. */
function nameFor(sheet: Worksheet) {
  const { prior } = sheet;
  if (!prior) return findGiver(sheet);
  const entries = prior.items.flatMap(({ recordIds }) => sheet.ownAmong(recordIds));
  const known = entries.map(giverOf).find(Boolean) ?? prior.giver;
  if (personKey(prior.guest) === personKey(sheet.reply.guest)) return known;
  sheet.verdict.notes.push({ kind: 'renamed', name: known });
  return findGiver(sheet);
}

/**
 * Plans what differs from the guest's last recorded reply, so that the owner's corrections to the
 * rest stand. The draft takes all of a reply or none of it.
 */
export function planReply(sheet: Worksheet) {
  const { reply, verdict, mark, listId, prior } = sheet;
  const { draft, isPremium, nextId } = sheet.setting;
  const giver = nameFor(sheet);
  if (!giver) return;
  verdict.giver = giver;

  const source = { mark, revision: reply.revision };
  const earlier = new Map(prior?.items.map((item) => [item.giftNumber, item]));
  const used = new Set(
    [
      ...reply.items.map(({ gift }) => gift && sureGift(sheet, gift)),
      ...[...earlier.values()].map(({ recordIds }) => giftOf(sheet, sheet.ownAmong(recordIds))),
    ].map((gift) => gift?.id ?? ''),
  );
  const items = reply.items.map((item): RecordedReply['items'][number] => {
    const [giftNumber, said] = [numberOf(item), digestOf(item)];
    const before = earlier.get(giftNumber);
    earlier.delete(giftNumber);
    const own = sheet.ownAmong(before?.recordIds);
    const isAsBefore = own.length > 0 && before?.said === said;
    if (isAsBefore) verdict.lines.push(lineOf(sheet, own, 'asBefore'));
    const entries = isAsBefore ? own : planItem(sheet, item, own, used);
    for (const entry of entries) sheet.write({ ...withGiver(entry, giver), reply: source });
    return { giftNumber, said, recordIds: entries.map(({ id }) => id) };
  });
  for (const dropped of earlier.values()) {
    const own = sheet.ownAmong(dropped.recordIds);
    // A moved gift is missing from this list's newer links, so the guest could not have kept it.
    const isMoved = (giftOf(sheet, own)?.listId ?? listId) !== listId;
    if (isMoved) {
      items.push({ ...dropped, said: UNSAID });
      if (dropped.said !== UNSAID)
        verdict.notes.push({ kind: 'movedStays', gift: giftOf(sheet, own)?.name });
    } else if (own.length > 0) {
      verdict.lines.push(lineOf(sheet, own, 'withdrawn'));
      withdraw(sheet, own);
    }
  }

  const log = { id: prior?.id ?? nextId(), listId, ...source, guest: reply.guest, giver, items };
  const [written, deleted] = [[...sheet.written.values()], [...sheet.deleted.values()]];
  const change = { ...changeOf(written), replies: byId([log]) };
  if (blockingLimit(draft.records, change, isPremium)) {
    Object.assign(verdict, { status: 'readOnly', questions: [], letDown: [] });
  }
  if (verdict.status === 'ready') draft.apply(log, written, deleted);
}
