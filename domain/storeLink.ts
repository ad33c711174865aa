import { MAX_LENGTH } from '../types/fields';
import { fail, ok, type Result } from '../types/result';
import { stripInvisible } from './text';

export type StoreLinkRefusal = 'notALink' | 'tooLong';

export type FoundLink = {
  link: string;
  start: number;
  end: number;
  /** It leads to an app, a chat or a map, so it is no product. */
  isAside: boolean;
  /** Only a site's name, as in "Amazon.com.br". */
  isMention: boolean;
};

const MAX_PASTED_LENGTH = 5 * MAX_LENGTH.link;

/** Inside a sentence "loja.Veja" is a missing space, so a bare address needs a common ending. */
const ADDRESS =
  /https?:\/\/[^\s<>"“”]+|(^|[\s(“":[_*~])((?:www\.[a-z\d]|(?:[a-z\d-]{1,63}\.){1,4}(?:com(?:\.br)?(?![\w@-])|(?:br|net|org|co|to|ee|ly|la|lu|me|shop|store)\/))[^\s<>"“”]*)/gi;
const BARE_ADDRESS = /^(?:[\wà-öø-ÿ-]+\.)+[a-z]{2,}(?:[/?#]\S*)?$/i;
/** A host in Latin letters, with no `user@`: `https://amazon.com.br@b.example` is not the shop. */
const PARTS = /^(https?:\/\/(?:[\wà-öø-ÿ-]+\.)+[a-z\d-]{2,}(?::\d{1,5})?)([/?#].*)?$/i;

/** An emoji ends a link, unless Shopee's product number is still to come. So does `[text](`. */
const GLUED = /\]\(|[\u2190-\u2bff\u{1f000}-\u{1faff}\ufe0f\u203c](?!.{0,300}-i\.\d)/u;
const OPENERS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

const ASIDE =
  /^https?:\/\/(?:(?:play\.google|(?:apps|itunes)\.apple|(?:chat|api|www)\.whatsapp|whatsapp|maps\.google)\.com|(?:wa|t)\.me|maps\.app\.goo\.gl)\/|^https?:\/\/[^/]+\/(?:apps?|aplicativo|download|baixe[\w-]*|mobile-apps?)\/?(?:$|[?#])/i;
const INVITES_TO_APP =
  /\b(?:baix[ae]r?|instale|download|get)\b.{0,20}\b(?:app|aplicativo)\b[^.!?\n]{0,40}[.!]?\s*$/i;

const countOf = (text: string, mark: string) => text.split(mark).length - 1;

/** Drops the sentence's own marks, but not a bracket that the link itself opened. */
function withoutGlue(candidate: string, before: string): string {
  const link = candidate.split(GLUED, 1)[0] ?? '';
  // `_` and `~` may end an address, so they go only where the text opened them.
  const emphasis = [...before.matchAll(/(?:^|\s)[(*]?([_~]+)/g)].map(([, marks]) => marks).join('');
  const unopened = new Map(
    Object.entries(OPENERS).map(([close, open]) => [
      close,
      countOf(link, close) - countOf(link, open),
    ]),
  );
  let end = link.length;
  for (; end > 0; end--) {
    const last = link.charAt(end - 1);
    const extra = unopened.get(last) ?? 0;
    if (extra > 0) unopened.set(last, extra - 1);
    else if (!`.,;:!?…'’»*\`${emphasis}`.includes(last)) break;
  }
  return link.slice(0, end);
}

/** Only the scheme and host are lower-cased. */
function asLink(address: string): string | undefined {
  const [, origin, rest = ''] =
    PARTS.exec(hasScheme(address) ? address : `https://${address}`) ?? [];
  return origin && origin.toLowerCase() + rest;
}

const hasScheme = (address: string) => /^https?:\/\//i.test(address);
const hasPath = (link: string) => /\/\/[^/?#]+[/?#]./.test(link);

/** Every web address in a text that has no invisible marks. */
export function findLinks(text: string): FoundLink[] {
  const found: FoundLink[] = [];
  for (const { 0: matched, 1: lead = '', index } of text.matchAll(ADDRESS)) {
    const start = index + lead.length;
    const before = text.slice(Math.max(found.at(-1)?.end ?? 0, start - 200), start);
    const address = withoutGlue(matched.slice(lead.length), before);
    const link = asLink(address);
    if (!link) continue;
    found.push({
      link,
      start,
      end: start + address.length,
      isAside: ASIDE.test(link) || INVITES_TO_APP.test(before),
      isMention: !hasScheme(address) && !/^www\./i.test(address) && !hasPath(link),
    });
  }
  return found;
}

/** Finds the product's http(s) link in typed or pasted text. */
export function parseStoreLink(text: string): Result<string, StoreLinkRefusal> {
  if (text.length > MAX_PASTED_LENGTH) return fail('tooLong');
  const typed = stripInvisible(text).trim();
  const links = findLinks(typed);
  const wanted = links.filter(({ isAside, isMention }) => !isAside && !isMention);
  const best =
    wanted.find(({ link }) => hasPath(link)) ??
    wanted[0] ??
    links.findLast(({ isMention }) => !isMention) ??
    links[0];
  const alone = withoutGlue(typed, '');
  const link = BARE_ADDRESS.test(alone) && !/\s/.test(typed) ? asLink(alone) : best?.link;
  if (!link) return fail('notALink');
  return link.length > MAX_LENGTH.link ? fail('tooLong') : ok(link);
}

/** `amazon.com.br`: where a link really leads, to show beside it. Absent if it is no web link. */
export const hostOf = (link: string) =>
  PARTS.exec(link)?.[1]
    ?.toLowerCase()
    .replace(/^https?:\/\/(www\.)?/, '');
