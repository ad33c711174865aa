import { MAX_LENGTH, type Language } from '../../types/fields';
import type { Line } from '../pasted';
import { findLinks } from '../storeLink';
import { readDetail, readItem, withoutLabel } from './item';
import type { Draft } from './types';
import { isAnnouncement, isPlace, isShopLabel, isSpeech } from './words';

/** A line, or one gift's part of a line, read on its own. Its neighbours settle what it is. */
export type Piece = Line & {
  /** Without its link. */
  words: string;
  draft: Draft;
  /** A `detail` is a price, a link or a note with no name. */
  kind: 'item' | 'detail' | 'talk';
  /** It has a number or a bullet. */
  isListed: boolean;
};

/** Longer than any shop's title with its pitch, so it is prose. This also bounds every pattern. */
const MAX_WORDS_LENGTH = 600;
const AGREES_IN_NUMBER = /^(?:1 [a-zà-ÿ-]+[^s ]|[2-9] [a-zà-ÿ-]+s)(?: |$)/;
const COMMA = /[,;] (?![^()]*\))/;

/** "Panela, copos e toalha" as three, or undefined if the commas may belong to one name. */
function enumerated(text: string, atLeast: number): string[] | undefined {
  if (text.length > MAX_LENGTH.notes || /https?:/.test(text)) return undefined;
  const parts = text.split(COMMA);
  if (parts.length > 1) parts.push(...(parts.pop() ?? '').split(/ (?:e|and) (?![^()]*\))/));
  const areNames = parts.every(
    (part) => part.split(' ').length <= 7 && !/^\d+ ?[a-z]{1,2}$/i.test(part),
  );
  return parts.length >= atLeast && areNames ? parts : undefined;
}

/** "Cozinha: panela, copos" is a heading and its gifts, and so is a whole list on one line. */
function unfold(line: Line, isAlone: boolean): Line[] {
  const [, head = '', rest = ''] = /^([^:]{3,40}): (.+)$/.exec(line.text) ?? [];
  const isHeaded = isPlace(head) || (isAlone && head !== '');
  const parts = isHeaded
    ? enumerated(rest, isPlace(head) ? 1 : 3)
    : isAlone && enumerated(line.text, 3);
  if (!parts) return [line];
  const items = parts.map((text): Line => ({
    ...line,
    text,
    raw: text,
    marker: 'bullet',
    startsBlock: false,
  }));
  return isHeaded
    ? [{ ...line, text: head, raw: head, heading: 'colon', marker: undefined }, ...items]
    : items;
}

/** Each link with the words before it. The last also takes the words after it. */
function aroundLinks(text: string): { words: string; link?: string; isAside?: boolean }[] {
  const links = findLinks(text).filter(({ isMention }) => !isMention);
  if (links.length === 0) return [{ words: text }];
  return links.map(({ link, start, end, isAside }, index) => {
    const before = text
      .slice(links[index - 1]?.end ?? 0, start)
      .replace(/(?:\]\(|[(<_*]{1,3})$/, (open) => (open === '](' ? ']' : ''));
    const after = index === links.length - 1 ? text.slice(end).replace(/^[)>_*.,]+/, '') : '';
    return { words: `${before.trim()} ${after.trim()}`.trim(), link, isAside };
  });
}

function piecesOf(line: Line, language: Language): Piece[] {
  const isListed = line.marker === 'number' || line.marker === 'bullet';
  return aroundLinks(line.text.replace(/\t+/g, ' ')).map(({ words, link, isAside }, index) => {
    const piece = { ...line, words, isListed, startsBlock: line.startsBlock && index === 0 };
    if (words.length > MAX_WORDS_LENGTH) {
      const name = words.slice(0, MAX_LENGTH.notes);
      return {
        ...piece,
        words: words.slice(0, MAX_WORDS_LENGTH),
        kind: 'talk',
        draft: { name, link },
      };
    }
    const detail = readDetail(words);
    const draft = detail ? { ...detail, link } : readItem(withoutLabel(words), { language, link });
    const isEmpty = Object.values(draft).every((value) => value === undefined);
    // In a numbered slot even "Pix" is a gift.
    if (isEmpty && line.marker === 'number')
      return { ...piece, kind: 'item', draft: { name: words } };
    const isPlain = !isListed && !link && draft.price === undefined;
    const isTalk =
      isAside ||
      isEmpty ||
      isAnnouncement(words) ||
      (isPlain && (isSpeech(draft.name ?? '') || isShopLabel(words)));
    return { ...piece, draft, kind: isTalk ? 'talk' : draft.name ? 'item' : 'detail' };
  });
}

/** "1 berço, 2 lençóis, 3 toalhas" runs like numbering, but its plurals make the numbers counts. */
function withCounts(lines: readonly Line[]): readonly Line[] {
  const isNumbered = ({ marker }: Line) => marker === 'number';
  if (!lines.filter(isNumbered).every(({ raw }) => AGREES_IN_NUMBER.test(raw))) return lines;
  return lines.map((line) =>
    isNumbered(line) ? { ...line, looseNumber: parseInt(line.raw, 10) } : line,
  );
}

export function readPieces(lines: readonly Line[], language: Language): Piece[] {
  return withCounts(lines)
    .filter(({ text }) => text !== '')
    .flatMap((line) => unfold(line, lines.length === 1))
    .flatMap((line) => piecesOf(line, language));
}
