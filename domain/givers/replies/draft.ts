import type { Claim } from '../../../types/claim';
import type { RecordedReply } from '../../../types/recordedReply';
import type { Change, Records } from '../../../types/records';
import { byId, where } from '../../records/tables';
import { changeOf, isClaim, type Entry } from '../entry';
import { Roster } from './roster';

/** What one gift holds. `paid` and `pledged` are towards its goal. */
type Holding = { claims: Map<string, Claim>; given: number; paid: number; pledged: number };

function at<T>(map: Map<string, T>, key: string, make: () => T): T {
  const value = map.get(key) ?? make();
  map.set(key, value);
  return value;
}

/**
 * The records as they would stand after the replies planned so far. It keeps running sums, so that
 * a reply costs the same however many came before it.
 */
export class Draft {
  private readonly written = new Map<string, Entry>();
  private readonly deleted = new Map<string, Entry>();
  private readonly logs = new Map<string, RecordedReply>();
  private readonly holdings = new Map<string, Holding>();
  private readonly rosters = new Map<string, Roster>();

  constructor(readonly records: Records) {
    for (const table of [records.claims, records.contributions]) {
      for (const entry of Object.values<Entry>(table)) this.count(entry, 1);
    }
  }

  entry(id: string): Entry | undefined {
    if (this.deleted.has(id)) return undefined;
    return this.written.get(id) ?? this.records.claims[id] ?? this.records.contributions[id];
  }

  holding = (giftId: string) =>
    at(this.holdings, giftId, (): Holding => ({
      claims: new Map(),
      given: 0,
      paid: 0,
      pledged: 0,
    }));

  roster = (listId: string) => at(this.rosters, listId, () => new Roster());

  log = (listId: string, mark: string) =>
    this.logs.get(`${listId} ${mark}`) ??
    where(this.records.replies, 'mark', mark).find((log) => log.listId === listId);

  apply(log: RecordedReply, written: readonly Entry[], deleted: readonly Entry[]) {
    this.logs.set(`${log.listId} ${log.mark}`, log);
    for (const { id } of [...written, ...deleted]) {
      const old = this.entry(id);
      if (old) this.count(old, -1);
    }
    for (const entry of deleted) this.deleted.set(entry.id, entry);
    for (const entry of written) {
      this.written.set(entry.id, entry);
      this.count(entry, 1);
    }
  }

  change = (): Change => ({
    ...changeOf([...this.written.values()], [...this.deleted.values()]),
    replies: byId([...this.logs.values()]),
  });

  private count(entry: Entry, sign: 1 | -1) {
    const { giftId = '' } = entry;
    const listId = this.records.gifts[giftId]?.listId ?? (isClaim(entry) ? '' : entry.listId);
    this.roster(listId ?? '')[sign > 0 ? 'add' : 'remove'](entry);
    const holding = this.holding(giftId);
    if (isClaim(entry)) {
      holding.given += sign * entry.quantity;
      if (sign > 0) holding.claims.set(entry.id, entry);
      else holding.claims.delete(entry.id);
    } else if (!entry.inPlaceOfGift) holding[entry.status] += sign * entry.amount;
  }
}
