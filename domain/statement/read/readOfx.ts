import { parseSync } from 'ofx-js';
import { fail, ok } from '../../../types/result';
import { isBalance } from '../wording';
import { readAmount } from './amounts';
import { calendarDate } from './dates';
import { badRow, describe, type Movement, type Reading } from './movement';

const WANTED = ['TRNTYPE', 'DTPOSTED', 'TRNAMT', 'NAME', 'MEMO'] as const;
type Fields = Partial<Record<(typeof WANTED)[number], unknown>>;

const MAX_TRANSACTION = 4000;

/**
 * ofx-js gets one transaction at a time, cut down to the filled fields that we use. It throws on an
 * empty open tag, takes exponential time over a long tag name, and recurses once for each open tag.
 */
function fieldsOf(transaction: string): Fields {
  const elements = transaction
    .slice(0, MAX_TRANSACTION)
    .replace(/<!\[CDATA\[|]]>/g, '')
    .replace(/<(?![/\w.]+>)/g, '&lt;')
    .replace(/\s+/g, ' ');
  const kept = WANTED.map((tag) => {
    const value = new RegExp(`<${tag}>([^<]*)`, 'i').exec(elements)?.[1]?.trim();
    return value ? `<${tag}>${value}</${tag}>` : '';
  });
  return parseSync(`<OFX>${kept.join('')}</OFX>`).OFX;
}

/** The entities that ofx-js leaves as they are. */
const textOf = (field: unknown) =>
  String(field ?? '')
    .replace(/&#(\d{2,4});/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/&apos;/g, "'")
    .replace(/&quot;/g, '"');

export function readOfx(text: string): Reading {
  // Each account's part starts with one of these two tags. A card's part is left out.
  const parts = text.split(/(?=<(?:CC)?STMTRS>)/i);
  const ofAccounts = parts.filter((part) => !/^<CC/i.test(part)).join('');
  const transactions = ofAccounts.split(/<STMTTRN>/i).slice(1);
  if (transactions.length === 0 && /<CCSTMTRS>/i.test(text)) return fail('cardBill');
  if (!/<\/(OFX|BANKTRANLIST)>/i.test(text)) return fail('cutShort');

  const rows = transactions.map((transaction) =>
    fieldsOf(transaction.split(/<\/STMTTRN>/i)[0] ?? ''),
  );
  const hasSigns = rows.some(({ TRNAMT }) => textOf(TRNAMT).startsWith('-'));
  const movements: Movement[] = [];
  for (const { TRNTYPE, DTPOSTED, TRNAMT, NAME, MEMO } of rows) {
    const description = describe([textOf(NAME), textOf(MEMO)]);
    if (isBalance(description)) continue;
    const [posted, written] = [textOf(DTPOSTED), textOf(TRNAMT)];
    const [, year, month, day] = /^(\d{4})-?(\d\d)-?(\d\d)/.exec(posted) ?? [];
    const date = calendarDate(Number(year), Number(month), Number(day));
    // OFX has no mark for thousands, so a lone mark is the decimal one.
    const amount = readAmount(written, /,\d*$/.test(written) ? ',' : '.');
    if (!date || amount === undefined) return badRow([posted, written, description]);
    const isDebit = !hasSigns && /^(DEBIT|PAYMENT|FEE|SRVCHG|ATM|POS)$/i.test(textOf(TRNTYPE));
    movements.push({ date, amount: isDebit ? -amount : amount, text: description });
  }
  return ok(movements);
}
