import type { Language } from '../../types/fields';
import type { Line } from '../pasted';
import { fold } from '../text';
import { readItem } from './item';
import { wordsOfLink } from './linkWords';
import { rolesOf } from './outline';
import { readPieces, type Piece } from './pieces';
import type { Draft, Entry } from './types';
import { wordsOf } from './words';

type Open = { draft: Draft; piece: Piece; isAloneInBlock: boolean };

function sharesAWord(name: string, link: string) {
  const linkWords = wordsOf(wordsOfLink(link) ?? '');
  return (
    linkWords.length === 0 ||
    wordsOf(name).some((word) => word.length > 3 && linkWords.includes(word))
  );
}

/** Whether a line with no name tells more of the gift above it. */
function continues({ draft, piece: above, isAloneInBlock }: Open, piece: Piece, isApart: boolean) {
  const { link } = piece.draft;
  if (!link) return !isApart || isAloneInBlock;
  if (draft.link) return draft.link === link;
  if (piece.isListed && piece.marker === above.marker && piece.indent <= above.indent) return false;
  return !isApart || isAloneInBlock || sharesAWord(draft.name ?? '', link);
}

function merge(gift: Draft, more: Draft) {
  const prices = [gift.price, more.price].filter((price) => price !== undefined);
  // Instalments under a price add nothing.
  const isTerms = prices.length > 0 && /R\$/.test(more.notes ?? '');
  const notes = [gift.notes, !isTerms && more.notes].filter(Boolean).join('\n');
  Object.assign(gift, {
    name: gift.name ?? more.name,
    link: gift.link ?? more.link,
    store: more.store ?? gift.store,
    quantity: more.quantity ?? gift.quantity,
    unread: gift.unread ?? more.unread,
    price: prices.length > 0 ? Math.min(...prices) : undefined,
    notes: notes || undefined,
  });
}

/** Reads a list from notes or a chat, or a shop's message. */
export function readFreeText(lines: readonly Line[], language: Language): Entry[] {
  const pieces = readPieces(lines, language);
  const roles = rolesOf(pieces);
  const entries: Entry[] = [];
  let category: string | undefined;
  let open: Open | undefined;
  let isApart = false;

  function itemOf(piece: Piece): Draft {
    const isBook = /^(?:livros|books)/.test(fold(category ?? '')) && piece.draft.quantity;
    const draft = isBook
      ? readItem(piece.words, { language, link: piece.draft.link, isBook: true })
      : piece.draft;
    return {
      ...draft,
      quantity: draft.quantity ?? piece.looseNumber,
      category,
      ticked: piece.ticked || piece.struck,
    };
  }

  pieces.forEach((piece, index) => {
    const role = roles[index];
    const { draft, startsBlock, isListed } = piece;
    isApart ||= startsBlock;
    if (role === 'detail' && open && continues(open, piece, isApart))
      return merge(open.draft, draft);

    // A link or a price may come first, with its name on the next line.
    const endsBlock = roles[index + 1] !== 'item' || pieces[index + 1]?.startsBlock;
    const cameFirst = open?.piece.startsBlock || entries.at(-2)?.skipped;
    const namesIt = open && !open.draft.name && cameFirst && !isApart && !isListed;
    if (role === 'item' && open && namesIt && endsBlock && !(draft.link && open.draft.link)) {
      return merge(open.draft, draft);
    }

    const leadsAGift =
      role === 'detail' &&
      (draft.link ?? (startsBlock && draft.price && roles[index + 1] === 'item'));
    if (role === 'item' || leadsAGift) {
      open = {
        draft: itemOf(piece),
        piece,
        isAloneInBlock: startsBlock || roles[index - 1] !== 'item',
      };
      isApart = false;
      return entries.push({ draft: open.draft });
    }

    if (role === 'heading' || role === 'title') open = undefined;
    if (role === 'heading') category = piece.words;
    const name = role === 'detail' ? piece.words : (draft.name ?? piece.words);
    const asGift = {
      ...draft,
      name: name || undefined,
      category: role === 'talk' ? category : undefined,
    };
    if (entries.at(-1)?.skipped !== piece.raw) entries.push({ draft: asGift, skipped: piece.raw });
  });
  return entries;
}
