import { MAX_LENGTH } from '../types/fields';
import { fail, ok, type Result } from '../types/result';
import { stripInvisible } from './text';

export type StoreLinkRefusal = 'notALink' | 'tooLong';

const MAX_PASTED_LENGTH = 5 * MAX_LENGTH.link;

const WITH_SCHEME = /https?:\/\/[^\s<>"“”]+/i;
const WITH_WWW = /(?:^|[\s(“"])(www\.[^\s<>"“”]+)/i;
/** A host in Latin letters, with no `user@`: `https://amazon.com.br@b.example` is not the shop. */
const PARTS = /^(https?:\/\/(?:[\wà-öø-ÿ-]+\.)+[a-z\d-]{2,}(?::\d{1,5})?)([/?#].*)?$/i;
const BARE_ADDRESS = /^(?:[\wà-öø-ÿ-]+\.)+[a-z]{2,}(?:[/?#]\S*)?$/i;

const OPENERS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

/** Drops the sentence's own punctuation, but not a bracket that the link itself opened. */
function withoutTrailingPunctuation(link: string): string {
  let end = link.length;
  for (; end > 0; end--) {
    const last = link.charAt(end - 1);
    const opener = OPENERS[last];
    const isStray = opener ? !link.includes(opener) : ".,;:!?…'’*".includes(last);
    if (!isStray) break;
  }
  return link.slice(0, end);
}

function findLink(text: string): string {
  const withScheme = WITH_SCHEME.exec(text)?.[0];
  if (withScheme) return withScheme;
  // Inside a sentence, "loja.Veja" is a missing space, so a bare address must stand alone.
  const bare = WITH_WWW.exec(text)?.[1] ?? BARE_ADDRESS.exec(text)?.[0];
  return bare ? `https://${bare}` : '';
}

/** Finds the http(s) link in typed or pasted text. Only its scheme and host are lower-cased. */
export function parseStoreLink(text: string): Result<string, StoreLinkRefusal> {
  if (text.length > MAX_PASTED_LENGTH) return fail('tooLong');
  const found = withoutTrailingPunctuation(findLink(stripInvisible(text).trim()));
  const [, origin, rest = ''] = PARTS.exec(found) ?? [];
  if (!origin) return fail('notALink');
  const link = origin.toLowerCase() + rest;
  return link.length > MAX_LENGTH.link ? fail('tooLong') : ok(link);
}

/** `amazon.com.br`: where a link really leads, to show beside it. Absent if it is no web link. */
export const hostOf = (link: string) =>
  PARTS.exec(link)?.[1]
    ?.toLowerCase()
    .replace(/^https?:\/\/(www\.)?/, '');
