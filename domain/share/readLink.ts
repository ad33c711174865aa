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
const MAX_CANDIDATES = 5;

/** Every fragment of ours starts with zlib's header. E-mail may have wrapped it over lines. */
const FRAGMENT = /(?:^|#)(eN[o-r][\w\r\n-]*)/g;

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

/** Reads the first intact link of ours in any text, whatever address comes before its `#`. */
export function readLink(text: string): Result<Content, LinkRefusal> {
  if (text.length > MAX_TEXT_LENGTH) return fail('tooLarge');
  const candidates = stripInvisible(text).trim().match(FRAGMENT) ?? [];
  let firstFailure: Result<Content, LinkRefusal> | undefined;
  for (const candidate of candidates.slice(0, MAX_CANDIDATES)) {
    const content = readFragment(candidate.replace('#', ''));
    if (content.ok) return content;
    firstFailure ??= content;
  }
  return firstFailure ?? fail('notALink');
}

/** As `readLink`, for callers that want only a list. */
export function decodeShareLink(text: string): Result<SharedList, LinkRefusal | 'reply'> {
  const content = readLink(text);
  if (!content.ok) return content;
  return content.value.kind === 'list' ? ok(content.value.list) : fail('reply');
}

/** The deep link that opens a viewer's link in the app. */
export const toAppLink = (link: string) => withFragment(APP_ADDRESS, link.replace(/^[^#]*#?/, ''));
