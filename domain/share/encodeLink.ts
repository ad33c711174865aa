import type { SharedList } from '../../types/sharedList';
import { inWishOrder } from '../order';
import { pack, withFragment } from './envelope';
import { writeList } from './listMessage';
import { readLink } from './readLink';
import { toSharedList, type ShareInput } from './toSharedList';

const MAX_FRAGMENT_LENGTH = 6 * 1024;
const MAX_QR_LENGTH = 2000;
/** A description longer than this goes with the notes, when a QR code has no room for them. */
const GREETING_LENGTH = 200;
const FIRST_PROBE = 64;

const fragmentOf = (list: SharedList) => pack(writeList(list));

/** The list's fragment, if it fits. A long list is ruled out by a part, without deflating it all. */
function fragmentWithin(list: SharedList, room: number): string | undefined {
  for (let count = FIRST_PROBE; count * 2 < list.gifts.length; count *= 2) {
    if (fragmentOf({ ...list, gifts: list.gifts.slice(0, count) }).length > room) return undefined;
  }
  const fragment = fragmentOf(list);
  return fragment.length <= room ? fragment : undefined;
}

function without(field: 'notes' | 'link', list: SharedList): SharedList {
  if (!list.gifts.some((gift) => gift[field])) return list;
  return {
    ...list,
    omitted: { ...list.omitted, [field === 'link' ? 'links' : 'notes']: true },
    gifts: list.gifts.map((gift) => ({ ...gift, [field]: undefined })),
  };
}

function withoutDescription(list: SharedList, longerThan = 0): SharedList {
  if ((list.description?.length ?? 0) <= longerThan) return list;
  return { ...list, description: undefined, omitted: { ...list.omitted, notes: true } };
}

/** As many of the most wanted gifts as fit, and none if not even one does. */
function mostWantedWithin(list: SharedList, room: number): SharedList {
  const ranked = inWishOrder(list.gifts);
  const top = (count: number) => ({
    ...list,
    omitted: { ...list.omitted, gifts: ranked.length - count },
    gifts: ranked.slice(0, count).sort((a, b) => a.number - b.number),
  });
  let fitting = 0;
  let tooMany = ranked.length + 1;
  while (tooMany - fitting > 1) {
    const count = Math.min(fitting * 2 + FIRST_PROBE, Math.floor((fitting + tooMany) / 2));
    if (fragmentOf(top(count)).length <= room) fitting = count;
    else tooMany = count;
  }
  return top(fitting);
}

/** The link to send. Over 6 KB it drops the gifts' notes; still over, it is `oversize`. */
export function encodeShareLink(input: ShareInput, viewerUrl: string) {
  const whole = toSharedList(input);
  const wholeFragment = fragmentWithin(whole, MAX_FRAGMENT_LENGTH);
  const sent = wholeFragment ? whole : without('notes', whole);
  const fragment = wholeFragment ?? fragmentOf(sent);
  const url = withFragment(viewerUrl, fragment);
  const oversize = fragment.length > MAX_FRAGMENT_LENGTH;
  // Only an oversize link can hold more than readers accept.
  return { url, omitted: sent.omitted, oversize, opens: !oversize || readLink(url).ok };
}

/** A link that a camera can read: without notes, then store links, then the less wanted gifts. */
export function encodeQrLink(input: ShareInput, viewerUrl: string) {
  const room = MAX_QR_LENGTH - withFragment(viewerUrl, '').length;
  const whole = toSharedList(input);
  const noNotes = withoutDescription(without('notes', whole), GREETING_LENGTH);
  const noLinks = without('link', noNotes);
  for (const list of new Set([whole, noNotes, noLinks])) {
    const fragment = fragmentWithin(list, room);
    if (fragment) return { url: withFragment(viewerUrl, fragment), omitted: list.omitted };
  }
  let list = mostWantedWithin(noLinks, room);
  if (list.gifts.length === 0) list = mostWantedWithin(withoutDescription(noLinks), room);
  return { url: withFragment(viewerUrl, fragmentOf(list)), omitted: list.omitted };
}
