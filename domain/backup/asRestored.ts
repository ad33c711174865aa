import type { Records } from '../../types/records';
import type { Preferences } from '../../types/settings';
import { hasChangedSinceShared, type WishList } from '../../types/wishList';
import { raised } from '../records/listVersions';
import { byId, where } from '../records/tables';
import { shareInputOf } from '../share/shareInput';
import { toSharedList } from '../share/toSharedList';

type Data = { records: Records; preferences: Preferences };

function contentOf(list: WishList, { records, preferences }: Data) {
  const shared = toSharedList(shareInputOf(records, list, preferences.ownerName));
  return JSON.stringify({ ...shared, version: 0, asOf: '' });
}

function restoredList(list: WishList, data: Data, replaced: Data, now: Date): WishList {
  const [twin = list] = where(replaced.records.lists, 'shareId', list.shareId);
  // Guests hold the last link that was sent, which may be from after the backup.
  const wasSharedLater = (twin.sharedVersion ?? -1) > (list.sharedVersion ?? -1);
  const lastShared = wasSharedLater ? twin : list;
  const guestsAreUpToDate =
    lastShared.sharedVersion !== undefined &&
    !hasChangedSinceShared(lastShared) &&
    (!wasSharedLater || contentOf(twin, replaced) === contentOf(list, data));

  const next = raised({ ...list, version: Math.max(list.version, twin.version) }, now);
  return {
    ...next,
    lastGiftNumber: Math.max(list.lastGiftNumber, twin.lastGiftNumber),
    sharedVersion: guestsAreUpToDate ? next.version : lastShared.sharedVersion,
  };
}

/** An older copy, with its lists' counters past all that went out in links before it came back. */
export function asRestored<T extends Data>(data: T, replaced: Data, now: Date): T {
  const lists = Object.values(data.records.lists).map((list) =>
    restoredList(list, data, replaced, now),
  );
  return { ...data, records: { ...data.records, lists: byId(lists) } };
}
