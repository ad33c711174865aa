import { fail, ok, type Result } from '../../types/result';
import type { SharedList } from '../../types/sharedList';
import { stripInvisible } from '../text';
import { CHOICES_KIND, readChoices, type Choices } from './choices';
import { unpack, withFragment, type EnvelopeRefusal, type Format } from './envelope';
import { LIST_KIND, readList } from './listMessage';
import { readReply, REPLY_KIND, type Reply } from './reply';

/** `notALink` means not one of ours at all; the others, one of ours that cannot be read. */
export type LinkRefusal = 'notALink' | EnvelopeRefusal;

type Content =
  | { kind: 'list'; list: SharedList }
  | { kind: 'reply'; reply: Reply }
  | { kind: 'choices'; choices: Choices };

const APP_ADDRESS = 'giftwishlist://open';

/** About the longest address that a browser opens. */
const MAX_TEXT_LENGTH = 2_000_000;
export const MAX_LINKS = 5000;
/** Each costs a full inflate, so a text of many is refused. */
const MAX_OVERSIZED = 5;

/**
 * Every fragment of ours starts with zlib's header. E-mail may have wrapped it over lines, and a
 * redirect may have escaped its `#`.
 */
const FRAGMENT = /(?:^|#|%23)(eN[o-r][\w\r\n-]*)/g;

/** By format, and then by the kind of message. */
const READERS: Record<Format, Record<number, (message: unknown[]) => Content>> = {
  1: {
    [LIST_KIND]: (message) => ({ kind: 'list', list: readList(message) }),
    [REPLY_KIND]: (message) => ({ kind: 'reply', reply: readReply(message) }),
    [CHOICES_KIND]: (message) => ({ kind: 'choices', choices: readChoices(message) }),
  },
};

function readFragment(fragment: string): Result<Content, LinkRefusal> {
  const unpacked = unpack(fragment.replace(/[\r\n]/g, ''));
  if (!unpacked.ok) return unpacked;
  const { format, message } = unpacked.value;
  const [kind] = message;
  if (typeof kind !== 'number') return fail('damaged');
  const read = READERS[format][kind];
  try {
    return read ? ok(read(message)) : fail('newer');
  } catch {
    return fail('damaged');
  }
}

/** One link in a text. `before` is what was written since the link before it. */
export type FoundLink = Result<Content, LinkRefusal> & { fragment: string; before: string };

const leftOut = ({ omitted }: SharedList) =>
  4 * omitted.gifts + 2 * +omitted.links + +omitted.notes;

/** Of one version, the fuller link is the better. */
const outranks = (a: SharedList, b: SharedList) =>
  (a.version - b.version || leftOut(b) - leftOut(a)) > 0;

/**
 * Every link of ours in any text, in order, whatever address comes before its `#`. Of several
 * links to one list only the newest is given, in the place of the first.
 */
export function readLinks(text: string): Result<FoundLink[], 'notALink' | 'tooLarge'> {
  if (text.length > MAX_TEXT_LENGTH) return fail('tooLarge');
  const pieces = stripInvisible(text).trim().split(FRAGMENT);
  if (pieces.length > 2 * MAX_LINKS + 1) return fail('tooLarge');
  const links = new Map<string | number, FoundLink>();
  let oversized = 0;
  for (let at = 1; at < pieces.length; at += 2) {
    const [before = '', fragment = ''] = pieces.slice(at - 1, at + 1);
    const link = { ...readFragment(fragment), fragment, before };
    if (!link.ok && link.reason === 'tooLarge' && ++oversized > MAX_OVERSIZED)
      return fail('tooLarge');
    const list = listIn(link);
    const rival = list && listIn(links.get(list.shareId));
    if (!rival || outranks(list, rival)) links.set(list?.shareId ?? at, link);
  }
  return links.size > 0 ? ok([...links.values()]) : fail('notALink');
}

export const listIn = (link?: Result<Content, LinkRefusal>) =>
  link?.ok && link.value.kind === 'list' ? link.value.list : undefined;

/** The first intact link in a text, or what is wrong with the first link. A list goes before a reply. */
export function readLink(text: string): Result<Content, LinkRefusal> {
  const found = readLinks(text);
  if (!found.ok) return found;
  const links = found.value;
  const link = links.find(listIn) ?? links.find((each) => each.ok) ?? links[0];
  return link?.ok ? ok(link.value) : fail(link?.reason ?? 'notALink');
}

/** As `readLink`, for callers that want only a list. */
export function decodeShareLink(text: string): Result<SharedList, LinkRefusal | 'reply'> {
  const content = readLink(text);
  if (!content.ok) return content;
  return content.value.kind === 'list' ? ok(content.value.list) : fail('reply');
}

/** The deep link that opens a viewer's link in the app. */
export const toAppLink = (link: string) => withFragment(APP_ADDRESS, link.replace(/^[^#]*#?/, ''));
