import { parseMoney } from '../money';
import type { Line } from '../pasted';
import { tidy, trimEnd } from '../text';
import { ASIDE, DECLINED, PAID, PLACE, UNPAID } from './words';

export type Person = { name: string; paid?: boolean; amount?: number };

/** Far past any name with its amount and remarks. It bounds the work of every pattern here. */
const MAX_ENTRY_LENGTH = 240;

const CONTACT =
  /000201\S{20}.*|<?[\w.+-]+@[\w-]+\.[\w.-]+>?|https?:\/\/\S+|[0-9a-f]{8}-[0-9a-f-]{27}|[+(]{0,2}\d(?:[-. ()]{0,2}\d){7,}\)?/gi;
const DAY = /(?:\b(?:em|dia) )?\b\d\d?\/\d\d?(?:\/\d{2,4})?\b/gi;
const NUMBER = String.raw`\d(?:[\d.,]*\d)?`;
const MONEY = new RegExp(
  String.raw`(?:R ?\$|\$|BRL) ?(${NUMBER})|(${NUMBER}) ?(?:reais|real|R?\$)|\b(\d[\d.,]*[.,]\d\d)\b`,
  'i',
);
/** "Falta 20" is the rest of a share, and no amount of the person's own. */
const LACKING = new RegExp(String.raw`\b(falta(?:m|ndo)?) (?:R ?\$ ?)?${NUMBER}(?: reais)?`, 'gi');
const LAST_NUMBER = new RegExp(String.raw`(?:([-–—:=(\t>])\s*|\s)(${NUMBER})\)?\s*$`);
const PAID_SIGN = /[💰💵💸💲🆗]|\(x\)/iu;
const PICTURES = /[\u2190-\u2bff\u{1f000}-\u{1faff}\ufe0f\u200d]/gu;
const EMPTY_BRACKETS = /[([][^\p{L}\p{N}()[\]]*(?:[)\]]|$)|\(x\)/giu;

export const hasContact = (text: string) => text.slice(0, MAX_ENTRY_LENGTH).search(CONTACT) >= 0;

export function amountOf(text: string): number | undefined {
  const read = parseMoney(text, /,\d{3}\b/.test(text) ? 'en' : 'pt-BR');
  return (read.ok && read.value) || undefined;
}

/** An amount that says that it is one. */
export function moneyIn(text: string): { amount?: number; rest: string } {
  const [found, ...numbers] = MONEY.exec(text.slice(0, MAX_ENTRY_LENGTH)) ?? [];
  if (!found) return { rest: text };
  return { amount: amountOf(numbers.find(Boolean) ?? ''), rest: text.replace(found, ' ') };
}

/** "Ana - 35" and "Ana 50" give amounts. "Ana 2", "Ana 302" and "Ana apto 305" are names. */
function lastNumberIn(text: string): { amount?: number; rest: string } {
  const found = LAST_NUMBER.exec(text);
  const amount = amountOf(found?.[2] ?? '');
  const rest = text.slice(0, found?.index);
  if (!amount || PLACE.test(rest)) return { rest: text };
  const least = found?.[1] ? 5_00 : 10_00;
  const isLikely = amount >= least && (amount < 100_00 || amount % 5_00 === 0);
  return isLikely ? { amount, rest } : { rest: text };
}

/** Cuts a remark off, from the first word that belongs to one. It may also come before the name. */
function splitRemark(text: string): [name: string, remark: string] {
  const found = [DECLINED, UNPAID, PAID, ASIDE].flatMap((words) => {
    const match = words.exec(text);
    return match ? { start: match.index, end: match.index + match[0].length } : [];
  });
  const [first] = found.sort((a, b) => a.start - b.start || b.end - a.end);
  if (!first) return [text, ''];
  const before = text.slice(0, first.start);
  if (/\p{L}/u.test(before)) return [before, text.slice(first.start)];
  // "Pago - Ana" has a name after the remark, and "Pagar até sexta" has none.
  const after = text.slice(first.end);
  return [/^(?: ?[-–—:)\]]| \p{Lu})/u.test(after) ? after : '', text.slice(0, first.end)];
}

function cleanName(text: string): string {
  const words = tidy(text.replace(PICTURES, ' ').replace(EMPTY_BRACKETS, ' '))
    .replace(/^[^\p{L}\p{N}]*(?:\d{1,3}(?:[.)]| -)? (?=\p{L}))?/u, '')
    .replace(/^[ao] (?=\p{Lu})/u, '')
    .replace(/[*_~"“”]+(?= |$)/g, '')
    // What follows a colon is something that the person said.
    .replace(/:.*/, '');
  const name = trimEnd(words, /[^\p{L}\p{M}\p{N})\]]/u);
  const isOpen = name.lastIndexOf('(') > name.lastIndexOf(')');
  const isShortened = /(?: \p{Lu}| Jr)$/u.test(name) && words.charAt(name.length) === '.';
  return `${name}${isOpen ? ')' : isShortened ? '.' : ''}`;
}

/** One person's line: the name, and what the rest says of their money. Undefined if it names nobody. */
export function readPerson(line: Line): Person | undefined {
  if (line.text.length > MAX_ENTRY_LENGTH) return { name: line.text };
  const plain = (text = '') => text.replace(DAY, ' ').replace(CONTACT, ' ').replace(LACKING, '$1');
  const stated = moneyIn(plain(line.text));
  const [words, said] = splitRemark(stated.rest);
  const remark = `${said} ${plain(line.remark?.slice(0, MAX_ENTRY_LENGTH))}`.trim();
  const last = lastNumberIn(trimEnd(words, /[\s,;:(–—-]/));
  const name = cleanName(stated.amount ? words : last.rest);
  if (!/\p{L}/u.test(name) || line.struck || DECLINED.test(remark)) return undefined;

  const amount =
    stated.amount ??
    last.amount ??
    moneyIn(remark).amount ??
    lastNumberIn(` ${remark.replace(/dia \d+/i, '')}`).amount;
  const isMarked = line.ticked || PAID.test(remark) || PAID_SIGN.test(line.raw);
  const paid = isMarked && !UNPAID.test(remark);
  return { name, ...(paid && { paid }), ...(amount && { amount }) };
}
