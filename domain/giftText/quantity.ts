import { fold } from '../text';

// A number that may be part of the name stays in the name.

const UNITS = String.raw`(?:unidades?|unids?|unds?|un|units?)\b\.?`;
const PACKS = String.raw`(?:pacotes?|pcts?|pares|par|caixas?|cxs?|jogos?|kits?|packs?|pairs?)\b\.?`;
const COUNT = String.raw`(0?[1-9]\d{0,2})`;
const pattern = (source: string) => new RegExp(source, 'i');

const STATED_FIRST = pattern(
  String.raw`^(?:[([]?${COUNT} ?(?:[x×](?=[ )\]])(?! \d+(?:cm|m)?\b)|${UNITS}(?: de\b)?)[)\]]?|[x×]${COUNT}(?= )|\[${COUNT}\]) ?[-–—:]? ?(?=\S)`,
);
const STATED_LAST = pattern(
  String.raw`(?: ?[-–—:,|])? ?\(?\b(?:qtde?|quant(?:idade)?|qty|quantity)[.:]* ?${COUNT}\)?$`,
);
/** A capital X is a model, as in "Poco X6", and after a number it is a size. */
const TIMES_LAST = /([^\d\s])(?: ?[-–—])? (?:[x×] ?([1-9]\d{0,2})|([1-9]\d?) ?[x×])$/;
const SET_APART = pattern(
  String.raw`(?: ?[([](?:[x×] ?)?${COUNT} ?([x×]|${UNITS}|${PACKS})?[)\]]|(?: [-–—|=]|:|,(?= \d+ ?[a-z])|\.{3,}) ?(?:[x×] ?)?${COUNT} ?([x×]|${UNITS}|${PACKS})?)$`,
);
const PACKS_LAST = pattern(String.raw` ${COUNT} (?:pacotes?|pcts?)\.?$`);
const DOZENS = /^(?:(meia|1\/2)|uma|0?1) d[úu]zia de (?=\S)/i;
const BARE_FIRST = pattern(`^${COUNT} [a-zà-ÿ]`);

/** After a leading number, these make it a measure, a range or a well-known title. */
const NOT_COUNTED =
  /^(?:(?:em|in|a|ou|e|x|por) \d|(?:kg|g|gramas|quilos?|ml|l|litros?|m|cm|mm|metros?|pol|polegadas|anos?|mes|meses|dias|noites|horas|pecas|pcs|w|v|volts|gb|tb|mil|reais|bocas|lugares|fios|duzias?|d|coracoes|wonders|tons de|regras|leis|habitos|dalmatas|licoes|historias|coisas|passos|minutos)\b)/;
/** A count after these is what the set holds. */
const SET = /^(?:kit|jogo|conjunto|cj|pacote|caixa|pack|set|box|aparelho de|faqueiro)\b/;
/** A larger number after these is a size. */
const SIZED =
  /\b(?:tenis|sapat\w+|calcados?|sandalia|chinelo|bota|havaianas?|rasteir\w+|chuteira|pantufa|crocs|patins|calca|jeans|shorts?|bermuda|saia|vestido|camisa|blazer|sutia|anel|alianca|tv|monitor|notebook|iphone|bicicleta|aro|tamanho|tam|numero|shoes|sneakers|boots)\b/;
/** After these, "10x" is a size or a zoom. */
const MAGNIFIED = /\d ?c?m$|\b(?:zoom|aumento|binoculos?|lupa|luneta|microscopio|telescopio)$/;
const SMALLEST_SIZE = 13;
const NUMBER_WORDS = new Map(
  Object.entries({
    dois: 2,
    duas: 2,
    tres: 3,
    quatro: 4,
    cinco: 5,
    seis: 6,
    sete: 7,
    oito: 8,
    nove: 9,
    dez: 10,
    doze: 12,
    two: 2,
    three: 3,
    four: 4,
  }),
);

type Counted = { name: string; quantity?: number };

const countIn = (match: RegExpExecArray) =>
  Number(match.slice(1).find((part) => /^\d+$/.test(part)));

function countedLast(text: string): Counted | undefined {
  const stated = STATED_LAST.exec(text);
  if (stated) return { name: text.slice(0, stated.index), quantity: countIn(stated) };
  const times = TIMES_LAST.exec(text);
  if (times && !MAGNIFIED.test(fold(text.slice(0, times.index + 1)))) {
    return { name: text.slice(0, times.index + 1), quantity: countIn(times) };
  }
  const apart = SET_APART.exec(text);
  const packs = !SET.test(fold(text)) && PACKS_LAST.exec(text);
  if (!apart)
    return packs ? { name: text.slice(0, packs.index), quantity: countIn(packs) } : undefined;
  const [name, quantity, unit] = [text.slice(0, apart.index), countIn(apart), apart[2] ?? apart[4]];
  const isName = unit
    ? /^un/i.test(unit) && quantity > 2 && SET.test(fold(name))
    : quantity > 99 || (quantity >= SMALLEST_SIZE && SIZED.test(fold(name)));
  return isName ? undefined : { name, quantity };
}

function countedFirst(text: string): Counted | undefined {
  const dozens = DOZENS.exec(text);
  if (dozens) return { name: text.slice(dozens[0].length), quantity: dozens[1] ? 6 : 12 };
  const [first = '', next = ''] = text.split(' ', 2);
  const name = text.slice(first.length + 1);
  const isLowerPlural = /^[a-zà-ÿ]+s$/.test(next);
  const quantity = BARE_FIRST.test(text)
    ? Number(first)
    : isLowerPlural
      ? NUMBER_WORDS.get(fold(first))
      : undefined;
  if (!quantity || NOT_COUNTED.test(fold(name))) return undefined;
  // "100 fraldas", but not "212 VIP" or "365 desenhos".
  return quantity < 100 || (quantity % 10 === 0 && /s$/i.test(next))
    ? { name, quantity }
    : undefined;
}

/** Takes a count off a gift's words. In a title, as of a shop or a book, only "2x" counts. */
export function readQuantity(text: string, isTitle: boolean): Counted {
  const stated = STATED_FIRST.exec(text);
  if (stated) return { name: text.slice(stated[0].length), quantity: countIn(stated) };
  if (isTitle) return { name: text };
  return countedFirst(text) ?? countedLast(text) ?? { name: text };
}
