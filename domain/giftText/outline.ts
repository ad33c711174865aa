import type { Piece } from './pieces';
import { isKind, isPlace, isPurpose, isTitle } from './words';

export type Role = Piece['kind'] | 'heading' | 'title';

const isShouted = ({ words }: Piece) => /\p{Lu}{4}/u.test(words) && !/[\p{Ll}\d]/u.test(words);
const isBare = ({ draft }: Piece) =>
  draft.link === undefined && draft.price === undefined && draft.quantity === undefined;

/** How far a line's looks and its neighbours say that it heads the lines below. */
function headingSign(piece: Piece, next: Piece | undefined): 'sure' | 'likely' | undefined {
  if (!isBare(piece) || piece.kind === 'detail') return undefined;
  if (isPlace(piece.words) || (piece.heading === 'hash' && next?.kind !== 'detail')) return 'sure';
  if (next?.isListed && !piece.isListed && isPurpose(piece.words)) return 'sure';
  if (!next || piece.kind === 'talk') return undefined;
  const isOverDetail = next.kind === 'detail' && !next.isListed;
  if (isOverDetail) return piece.heading && isKind(piece.words) ? 'sure' : undefined;
  if (piece.heading === 'colon')
    return next.kind === 'detail' && piece.isListed ? undefined : 'sure';
  if (piece.isListed) {
    const isOverOthers =
      next.isListed && (next.indent > piece.indent || next.marker !== piece.marker);
    return isOverOthers && (isKind(piece.words) || piece.heading) ? 'sure' : undefined;
  }
  if (piece.heading === 'bold' && (next.heading !== 'bold' || next.isListed)) {
    return piece.startsBlock || next.isListed || isKind(piece.words) ? 'sure' : 'likely';
  }
  const standsOut =
    next.isListed ||
    (isShouted(piece) && !isShouted(next)) ||
    (piece.marker === 'emoji' && !next.marker);
  if (isKind(piece.words))
    return standsOut ? 'sure' : piece.startsBlock && !next.startsBlock ? 'likely' : undefined;
  if (next.isListed && (isShouted(piece) || piece.marker === 'emoji')) return 'sure';
  return standsOut && (piece.startsBlock || /^0?1\D/.test(next.raw)) ? 'likely' : undefined;
}

/** In a list with numbers or bullets, where the plain lines before it end and those after it start. */
function bodyOf(pieces: readonly Piece[]): [start: number, end: number] {
  const listed = pieces.filter(({ isListed }) => isListed);
  const plain = pieces.filter((piece) => !piece.isListed && piece.kind === 'item' && isBare(piece));
  if (listed.length < 2 || listed.length < plain.length) return [0, Infinity];
  const first = pieces.findIndex(({ isListed }) => isListed);
  const last = pieces.findLastIndex(({ isListed }) => isListed);
  const isNumbered = listed.every(({ marker }) => marker === 'number');
  // A plain line just above a bullet, or in a later chat message, is likely a gift too.
  const start = isNumbered
    ? first
    : pieces.findLastIndex((piece, at) => at <= first && piece.startsBlock);
  const end = pieces.findIndex((piece, at) => at > last && piece.startsBlock);
  return [start, isNumbered && end >= 0 && !pieces[end]?.sender ? end : Infinity];
}

/** What each piece is, given the whole text. */
export function rolesOf(pieces: readonly Piece[]): Role[] {
  const signs = pieces.map((piece, index) => headingSign(piece, pieces[index + 1]));
  // One line that stands out may be a gift. Several are the list's sections.
  const hasSections =
    signs.filter((sign, at) => sign && !isTitle(pieces[at]?.words ?? '')).length > 1;
  const [start, end] = bodyOf(pieces);

  return pieces.map((piece, index) => {
    const { words, kind, isListed, heading, raw, marker } = piece;
    const next = pieces[index + 1];
    const isTopic = isPlace(words) || isKind(words);
    const mayBeTitle =
      !isListed && !isTopic && piece.draft.price === undefined && next !== undefined;
    if (mayBeTitle && isTitle(words) && (piece.draft.link || next.kind !== 'detail' || index === 0))
      return 'title';
    const isHeading = signs[index] === 'sure' || (signs[index] === 'likely' && hasSections);
    if (index === 0 && mayBeTitle && isBare(piece) && next.kind !== 'detail') {
      const isFramed = marker === 'emoji' && !raw.endsWith(words) && next.marker !== 'emoji';
      const standsAlone = next.startsBlock || next.kind === 'talk' || signs[1] === 'sure';
      if (isFramed && !hasSections) return 'title';
      if (isHeading && heading !== 'colon' && !hasSections) return 'title';
      if (standsAlone && (signs[1] === 'sure' || isFramed)) return 'title';
    }
    if (isHeading) return 'heading';
    const isOutside = (index < start || index >= end) && isBare(piece) && next?.kind !== 'detail';
    return kind === 'item' && isOutside ? 'talk' : kind;
  });
}
