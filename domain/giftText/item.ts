import type { Language } from '../../types/fields';
import { isShopName } from '../shops';
import { trimEnd } from '../text';
import { withoutPitch } from './pitch';
import { readPrice } from './price';
import { readQuantity } from './quantity';
import type { Draft } from './types';

const EDGE = /[\s,;:|=_–—([\u2190-\u2bff\u{1f000}-\u{1faff}\ufe0f-]/u;
const LEADING = /^[\s,;:|=–—)\]\u2190-\u2bff\u{1f000}-\u{1faff}\ufe0f-]+/u;
const BEFORE_LAST_ITEM = /[,;] (?:e|and)$/;
const QUOTED = /^["“[*_]([^"“”[\]*_]+)["”\]*_]$/;
const STORE_LAST = /(?: [-–—|] | \()(?:n[ao] )?([^()|–—-]{3,20})\)?$/;
/** From this many words on, what comes with a link is the shop's own title. */
const TITLE_WORDS = 6;

/** Dots or an arrow that lead the eye to a price. */
const withoutLeader = (text: string) =>
  /(?:\.{3}|…|>)$/.test(text) ? trimEnd(text, /[.…>]/) : text;

function trimmed(text: string) {
  const words = trimEnd(text.replace(LEADING, '').replace(BEFORE_LAST_ITEM, ''), EDGE).replace(
    QUOTED,
    '$1',
  );
  // A full stop goes, but not that of "un." or "p.".
  return /\p{L}{4}\.$/u.test(words) ? words.slice(0, -1) : words;
}

/** Words that follow the price: a count, a shop, or a note. */
function readTail(text: string): Draft {
  const tail = trimmed(text).replace(/^\(([^()]*)\)$/, '$1');
  const { name, quantity } = readQuantity(`_ (${tail})`, false);
  if (name === '_') return { quantity };
  const store = tail.replace(/^(?:n[ao]|loja:?) /i, '');
  if (isShopName(store)) return { store };
  return { notes: withoutPitch(tail, true).title || undefined };
}

type Context = { language: Language; link?: string; isBook?: boolean };

/** The words of one line as a gift. They may hold no name, as with a price on a line of its own. */
export function readItem(words: string, { language, link, isBook = false }: Context): Draft {
  const priced = readPrice(words, language);
  const hasLink = link !== undefined;
  const before = withoutPitch(trimmed(priced ? withoutLeader(priced.before) : words), hasLink);
  const isNamedLast = !before.title && priced !== undefined;
  const { title, wasPitched } = isNamedLast ? withoutPitch(trimmed(priced.after), hasLink) : before;
  const tail = priced && !isNamedLast ? readTail(priced.after) : {};

  const shop = STORE_LAST.exec(title);
  const store = shop?.[1] && isShopName(shop[1]) ? shop[1] : undefined;
  const isTitle = isBook || wasPitched || (hasLink && title.split(' ').length >= TITLE_WORDS);
  const counted = readQuantity(trimmed(store ? title.slice(0, shop?.index) : title), isTitle);
  const quantity = counted.quantity ?? tail.quantity;
  const price = priced?.price;
  return {
    name: trimmed(counted.name) || undefined,
    quantity,
    price: price && priced.isTotal ? Math.round(price / (quantity ?? 1)) : price,
    link,
    store: store ?? tail.store,
    notes: priced?.note ?? tail.notes,
    unread: priced?.unread,
  };
}

const LABELLED =
  /^(?:(loja|store|onde comprar)|(qtde?|quantidade|qty|quantity)|(produto|nome|item|presente|product|name))\.?: ?(.+)$/i;
const DETAIL =
  /^(?:(?:cor|tam|tamanho|numeração|número|voltagem|marca|modelo|medidas?|obs|observação|colou?r|size|brand|notes?)\.?:|(?:cor|tam\.?|tamanho|voltagem|n[º°]|size) \S+(?: \S+)?$|(?:110|127|220) ?v$|bivolt$|de preferência |\([^()]+\)$)/i;

/** "Loja: Havan", "Qtd: 2" or "Cor: azul": a line that tells more of the gift above it. */
export function readDetail(words: string): Draft | undefined {
  const [, store, quantity, , value = ''] = LABELLED.exec(words) ?? [];
  if (store || isShopName(words)) return { store: value || words };
  if (quantity) return { quantity: readTail(value).quantity };
  return DETAIL.test(words) ? { notes: words.replace(/^\((.*)\)$/, '$1') } : undefined;
}

/** "Produto: Air fryer" names the gift "Air fryer". */
export function withoutLabel(words: string) {
  const [, , , isName, value = ''] = LABELLED.exec(words) ?? [];
  return isName ? value : words;
}
