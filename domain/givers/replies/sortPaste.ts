import type { Records } from '../../../types/records';
import type { SharedList } from '../../../types/sharedList';
import { where } from '../../records/tables';
import { listIn, readLinks, type FoundLink, type LinkRefusal } from '../../share/readLink';

export type PasteRefusal = LinkRefusal | 'tooMuch';

type Paste =
  | { kind: 'refused'; reason: PasteRefusal }
  | { kind: 'list'; list: SharedList }
  | { kind: 'several'; links: FoundLink[] };

/** What a pasted text is: nothing to read, one list to import at once, or links to look through. */
export function sortPaste(text: string, ownLists: Records['lists']): Paste {
  const found = readLinks(text);
  if (!found.ok)
    return { kind: 'refused', reason: found.reason === 'tooLarge' ? 'tooMuch' : found.reason };
  // A copied chat has the owner's own link among the replies to it.
  const others = found.value.filter(
    (link) => where(ownLists, 'shareId', listIn(link)?.shareId ?? '').length === 0,
  );
  const links = others.length > 0 ? others : found.value;
  const [first] = links;
  if (first && !first.ok && links.length === 1) return { kind: 'refused', reason: first.reason };
  const [only, ...more] = links.filter((link) => link.ok);
  const list = more.length === 0 && listIn(only);
  return list ? { kind: 'list', list } : { kind: 'several', links };
}
