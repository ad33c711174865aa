import type { SharedList } from '../../types/sharedList';

const OTHER_KEYS_KEPT = 2;

/** `key` is blank for a list without Pix. */
type SeenLink = { key: string; version: number; fragment: string };

/**
 * The newest link of one list that was opened with each Pix key. The first has the key that the
 * guest knows. Anyone can forge a link, so one with another key never displaces it unasked.
 */
export type Seen = SeenLink[];

type Opened = Pick<SharedList, 'version' | 'pix'>;

const keyOf = ({ pix }: Opened) => pix?.key ?? '';

export function noteLink(seen: Seen, list: Opened, fragment: string): Seen {
  const link = { key: keyOf(list), version: list.version, fragment };
  const kept = seen.find(({ key }) => key === link.key);
  if (!kept) return [...seen.slice(0, 1), ...[...seen.slice(1), link].slice(-OTHER_KEYS_KEPT)];
  // Of two links to one version, the shorter left something out.
  const gain = link.version - kept.version || fragment.length - kept.fragment.length;
  return gain > 0 ? seen.map((other) => (other === kept ? link : other)) : seen;
}

/** The guest has checked this link's key with the owner, so links with other keys count no more. */
export const trustKey = (seen: Seen, list: Opened): Seen =>
  seen.filter(({ key }) => key === keyOf(list));

/** How a link compares with those opened before. `newer` is the fragment of one safe to offer. */
export function judgeLink(seen: Seen, list: Opened) {
  const later = seen.filter(({ version }) => version > list.version);
  return {
    keyDiffers: seen[0] !== undefined && seen[0].key !== keyOf(list),
    isOlder: later.length > 0,
    newer: later.find(({ key }) => key === keyOf(list))?.fragment,
  };
}
