import type { Claim } from '../../types/claim';
import type { Contribution } from '../../types/contribution';
import type { Change } from '../../types/records';
import { byId } from '../records/tables';

/** Something that someone gives: so many of a gift, or money. */
export type Entry = Claim | Contribution;

export const isClaim = (entry: Entry): entry is Claim => 'quantity' in entry;
export const isMoney = (entry: Entry): entry is Contribution => !isClaim(entry);

export const giverOf = (entry: Entry) => (isClaim(entry) ? entry.giver : entry.contributor);

export const withGiver = (entry: Entry, name: string): Entry =>
  isClaim(entry) ? { ...entry, giver: name } : { ...entry, contributor: name };

/** Received or paid. No reply takes that back. */
export const hasArrived = (entry: Entry) =>
  isClaim(entry) ? entry.received : entry.status === 'paid';

const deletionOf = (rows: readonly Entry[]) => Object.fromEntries(rows.map(({ id }) => [id, null]));

export const changeOf = (written: readonly Entry[], deleted: readonly Entry[] = []): Change => ({
  claims: { ...byId(written.filter(isClaim)), ...deletionOf(deleted.filter(isClaim)) },
  contributions: { ...byId(written.filter(isMoney)), ...deletionOf(deleted.filter(isMoney)) },
});
