import type { Language } from '../../types/fields';
import { parseMoney } from '../money';

const NUMBER = String.raw`(?:\d{1,3}(?: \d{3})+,\d\d|\d(?:[\d.,]{0,16}\d)?)`;
/** With its currency, or with centavos at the end of a part. `Tapete 1,50 x 2,00` has no amount. */
const AMOUNT = new RegExp(
  String.raw`(?:\bR ?\$|\bBRL|(?:^| )\$):? ?(${NUMBER})( ?mil\b|k\b)?(?: reais)?|\b(${NUMBER})( mil)? ?(?:reais\b|R?\$(?! ?\d))|(?:^|[ (])((?:\d{1,3}(?:\.\d{3})+|[1-9]\d{1,5}),\d\d)(?=$|\)| [-–—|(]| (?:cada|no pix|[àa] vista|por|ou|sem juros)\b)`,
  'gi',
);

const INSTALMENT =
  /(?:\b(?:ou|em|até|por) )*\b\d{1,2} ?(?:x|vezes|parcelas)(?: sem juros| s\/ juros)?(?: de)? ?$/i;
const NOT_THE_PRICE =
  /\b(?:frete|economize|economia|cupom|desconto|cashback|acima|shipping)(?: de)?:? ?$/i;
const NOT_THE_PRICE_AFTER = /^ ?(?:off\b|de (?:desconto|frete|cashback)|\/ ?m[eê]s|por m[eê]s)/i;
const BOUND = /\b(?:até|entre|máx(?:imo)?\.?|up to|under):? ?$/i;
const RANGE = /^ ?(?:a|e|até|to|-|–) ?(?:R\$ ?)?\d[\d.,]*(?: reais)?\)?$/i;
const TOTAL = /\btotal:? ?$/i;
const LEAD =
  /(?:(?:^|[ (])(?:de|por|apenas|somente|só|era|agora|pre[çc]o|valor|custa|uns|cerca|aprox\.?|em média|média|a partir|total|for|only|price|about|\+\/?-|±):?|[\s(~*:=,|–—-])$/i;
const TERMS =
  /^(?:[\s).,!~*/|–—-]|\(?(?:[àa] vista|(?:no|via|com|pelo) (?:pix|boleto|cartão)|sem juros|cada|each|(?:a |por )?un(?:id(?:ade)?)?|no total|-?\d+% ?(?:off|de desconto))(?![a-zà-ú]))+/i;

export type Priced = {
  before: string;
  after: string;
  price?: number;
  /** The price is for the whole quantity. */
  isTotal?: boolean;
  /** Instalments, a range or a ceiling: worth keeping, but no price. */
  note?: string;
  unread?: string;
};

function withoutLead(text: string) {
  let rest = text;
  while (LEAD.test(rest.slice(-12))) rest = rest.slice(0, -12) + rest.slice(-12).replace(LEAD, '');
  return rest;
}

/** Splits a line around its amounts. Of an old and a new price, or Pix and card, it takes the lower. */
export function readPrice(text: string, language: Language): Priced | undefined {
  const amounts = [...text.matchAll(AMOUNT)].map((match) => {
    const start = match.index + (/^[ (]/.test(match[0]) ? 1 : 0);
    const end = match.index + match[0].length;
    const [lead, tail] = [text.slice(Math.max(0, start - 40), start), text.slice(end)];
    const isRange = RANGE.test(tail) && !/^ [-–] (?!R)/.test(tail);
    const aside = INSTALMENT.exec(lead) ?? NOT_THE_PRICE.exec(lead) ?? BOUND.exec(lead);
    const read = parseMoney(match[1] ?? match[3] ?? match[5] ?? '', language);
    return {
      written: text.slice(start, end),
      start: start - (aside?.[0].length ?? 0),
      end,
      isRange,
      isPrice: !aside && !NOT_THE_PRICE_AFTER.test(tail),
      isTotal: TOTAL.test(lead) || /^ no total/i.test(tail),
      centavos:
        read.ok && read.value !== null
          ? read.value * ((match[2] ?? match[4]) ? 1000 : 1)
          : undefined,
    };
  });
  const [first, last] = [amounts[0], amounts.at(-1)];
  if (!first || !last) return undefined;

  const before = withoutLead(text.slice(0, first.start));
  const prices = amounts.filter(({ isPrice }) => isPrice);
  if (prices.length === 0 || amounts.some(({ isRange }) => isRange)) {
    const note = text.slice(first.start);
    return { before, after: '', note: note.includes('(') ? note : note.replace(')', '') };
  }
  const [lowest] = prices.sort((a, b) => (a.centavos ?? -1) - (b.centavos ?? -1));
  const after = text.slice(last.end).replace(TERMS, '');
  return lowest?.centavos === undefined
    ? { before, after, unread: lowest?.written }
    : { before, after, price: lowest.centavos, isTotal: lowest.isTotal };
}
