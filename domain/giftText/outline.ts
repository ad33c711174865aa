import type { Piece } from './pieces';
import { isKind, isPlace, isPurpose, isTitle } from './words';

type Role = Piece['kind'] | 'heading' | 'title';
/** A likely heading counts only in a text that has other headings. */
type Sign = 'sure' | 'likely' | undefined;

const isShouted = ({ words }: Piece) => /\p{Lu}{4}/u.test(words) && !/[\p{Ll}\d]/u.test(words);
const isBare = ({ draft }: Piece) =>
  draft.link === undefined && draft.price === undefined && draft.quantity === undefined;
const isTopic = ({ words }: Piece) => isPlace(words) || isKind(words);
/** "Este ano eu me comportei e queria ganhar:" leads to gifts, but is no category. */
const isSentence = (piece: Piece) => piece.words.split(' ').length > 6 && !isTopic(piece);

/** A bulleted or numbered line heads only lines that are set differently. */
function listedSign(piece: Piece, next: Piece): Sign {
  const isOverOthers = next.indent > piece.indent || next.marker !== piece.marker;
  const looksIt = piece.heading === 'colon' || (next.isListed && (isTopic(piece) || piece.heading));
  return isOverOthers && looksIt ? 'sure' : undefined;
}

function plainSign(piece: Piece, next: Piece): Sign {
  const { heading, marker, startsBlock } = piece;
  // "Panela:" over "Jarra:" leaves room for a guest's name.
  const isLikeNext = next.heading === heading && !next.isListed && !isTopic(next);
  if (heading === 'colon') return isLikeNext ? undefined : 'sure';
  if (heading === 'bold' && (next.heading !== 'bold' || next.isListed)) {
    return startsBlock || next.isListed || isTopic(piece) ? 'sure' : 'likely';
  }
  if (next.isListed && (isShouted(piece) || marker === 'emoji' || isTopic(piece))) return 'sure';
  const standsOut = (isShouted(piece) && !isShouted(next)) || (marker === 'emoji' && !next.marker);
  if (isTopic(piece)) {
    if (standsOut) return 'sure';
    return startsBlock && !next.startsBlock ? 'likely' : undefined;
  }
  const opensSection = startsBlock || /^0?1\D/.test(next.raw);
  return (standsOut || next.isListed) && opensSection ? 'likely' : undefined;
}

/** "Tamanho RN" and "Até R$ 50:" tell of the gifts below them when they open a section. */
const headsAsDetail = ({ words, draft, heading, startsBlock }: Piece, next: Piece | undefined) =>
  startsBlock &&
  draft.notes !== undefined &&
  (heading !== undefined || /^tam/i.test(words)) &&
  next?.kind === 'item' &&
  !next.startsBlock;

/** How far a line's looks and its neighbour say that it heads the lines below. */
function headingSign(piece: Piece, next: Piece | undefined): Sign {
  if (!isBare(piece)) return undefined;
  if (piece.kind === 'detail') return headsAsDetail(piece, next) ? 'sure' : undefined;
  if (isPlace(piece.words)) return 'sure';
  if (!next) return undefined;
  if (next.kind === 'detail' && !next.isListed) {
    return piece.heading && isTopic(piece) ? 'sure' : undefined;
  }
  if (piece.heading === 'hash') return 'sure';
  if (piece.isListed) return listedSign(piece, next);
  if (next.isListed && isPurpose(piece.words)) return 'sure';
  return piece.kind === 'talk' ? undefined : plainSign(piece, next);
}

/** In a list with numbers or bullets, where the plain lines before it end and those after it start. */
function bodyOf(pieces: readonly Piece[]): [start: number, end: number] {
  const listed = pieces.filter(({ isListed }) => isListed);
  const plain = pieces.filter((piece) => !piece.isListed && piece.kind === 'item' && isBare(piece));
  if (listed.length < 2 || listed.length < plain.length) return [0, Infinity];
  const first = pieces.findIndex(({ isListed }) => isListed);
  const last = pieces.findLastIndex(({ isListed }) => isListed);
  const end = pieces.findIndex((piece, at) => at > last && piece.startsBlock);
  // A plain line just above a bullet, or in a later chat message, is likely a gift too.
  const start = listed.every(({ marker }) => marker === 'number')
    ? first
    : pieces.findLastIndex((piece, at) => at <= first && piece.startsBlock);
  return [start, end < 0 || pieces[end]?.sender ? Infinity : end];
}

/** A first line that names the list by its looks alone: framed in emoji, shouted, exclaimed, or over a heading. */
function looksLikeTitle(piece: Piece, next: Piece, signs: readonly Sign[], hasSections: boolean) {
  if (!isBare(piece) || next.kind === 'detail') return false;
  if (signs[1] === 'sure') return true;
  const isFramed =
    piece.marker === 'emoji' && !piece.raw.endsWith(piece.words) && next.marker !== 'emoji';
  const isApart = next.startsBlock || next.kind === 'talk';
  const isHeadline = isShouted(piece) && !isShouted(next) && piece.words.split(' ').length > 3;
  if (isApart && (isFramed || isHeadline || piece.words.endsWith('!'))) return true;
  return !hasSections && (isFramed || (signs[0] === 'sure' && piece.heading !== 'colon'));
}

/** What each piece is, given the whole text. */
export function rolesOf(pieces: readonly Piece[]): Role[] {
  const signs = pieces.map((piece, index) => headingSign(piece, pieces[index + 1]));
  const hasSections = pieces.filter(({ words }, at) => signs[at] && !isTitle(words)).length > 1;
  const [start, end] = bodyOf(pieces);
  // Under a heading, plain lines are gifts again.
  const resumed = signs.findIndex((sign, at) => at >= end && sign === 'sure');

  function namesTheList(piece: Piece, index: number) {
    const next = pieces[index + 1];
    if (!next || piece.isListed || piece.draft.price !== undefined || isTopic(piece)) return false;
    if (index === 0) return isTitle(piece.words) || looksLikeTitle(piece, next, signs, hasSections);
    const standsOut = index < 3 || piece.startsBlock || piece.heading !== undefined;
    return standsOut && next.kind !== 'detail' && isTitle(piece.words);
  }

  return pieces.map((piece, index) => {
    if (namesTheList(piece, index)) return 'title';
    if (signs[index] === 'sure' || (signs[index] === 'likely' && hasSections))
      return isSentence(piece) ? 'title' : 'heading';
    const isOutside =
      (index < start || (index >= end && (resumed < 0 || index < resumed))) &&
      pieces[index + 1]?.kind !== 'detail';
    return piece.kind === 'item' && isOutside && isBare(piece) ? 'talk' : piece.kind;
  });
}
