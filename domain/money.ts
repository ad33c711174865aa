import { MAX_CENTAVOS, type Language } from '../types/fields';
import { fail, ok, type Result } from '../types/result';
import { stripInvisible } from './text';

export type MoneyRefusal = 'notAnAmount' | 'negative' | 'ambiguous' | 'tooLarge';

const MARKS = { 'pt-BR': { group: '.', decimal: ',' }, en: { group: ',', decimal: '.' } };

/** Whole digits, plain or in groups of three with one kind of mark, then up to two decimals. */
const AMOUNT = /^(\d*|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** What shops write around a price without changing it. Instalments are not among these. */
const LEAD = /^(?:(?:preço|valor|price|por|apenas|somente|só|only):? )+/i;
const TERMS =
  /(?:,? ?[(/]?(?:[àa] vista|(?:no|via|com|pelo) (?:pix|boleto|cartão|débito)|pix|cada|each|un(?:idade)?)\)?)*[.!;*]?$/i;

const MAX_TYPED_LENGTH = 100;

/** Reads an amount as people type or paste it, into centavos. Blank means no amount. */
export function parseMoney(text: string, language: Language): Result<number | null, MoneyRefusal> {
  const typed = stripInvisible(text).replace(/\s+/g, ' ').trim();
  if (!typed) return ok(null);
  if (typed.length > MAX_TYPED_LENGTH) return fail('notAnAmount');
  const bare = typed
    .replace(LEAD, '')
    .replace(TERMS, '')
    .replace(/^(R ?\$|BRL) ?| ?(reais|real|R\$|BRL)$/gi, '');
  if (/^[-−–]/.test(bare) && /\d/.test(bare)) return fail('negative');

  const [matched, whole = '', group, decimal, cents = ''] = AMOUNT.exec(bare) ?? [];
  if (!matched || !(whole || cents) || (group && group === decimal)) return fail('notAnAmount');
  // "1,200" in Portuguese is either R$ 1,20 with a slip or R$ 1.200 typed the English way.
  if (group === MARKS[language].decimal && !decimal && whole.length <= 7) return fail('ambiguous');

  const centavos = Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0'));
  return centavos > MAX_CENTAVOS ? fail('tooLarge') : ok(centavos);
}

/** `1.249,90`: what an amount field shows, and what `parseMoney` reads back unchanged. */
export function formatAmount(centavos: number, language: Language): string {
  const { group, decimal } = MARKS[language];
  const digits = String(Math.abs(centavos)).padStart(3, '0');
  const whole = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group);
  return `${centavos < 0 ? '−' : ''}${whole}${decimal}${digits.slice(-2)}`;
}

/** `R$ 1.249,90`, with a space that does not break. */
export const formatMoney = (centavos: number, language: Language) =>
  `R$\u00a0${formatAmount(centavos, language)}`;
