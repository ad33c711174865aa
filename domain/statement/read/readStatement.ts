import { fail, ok } from '../../../types/result';
import {
  MAX_STATEMENT_BYTES,
  type Credit,
  type StatementFailure,
  type StatementRefusal,
} from '../credit';
import { payerIn } from '../match/payer';
import { isRefund } from '../wording';
import { decode } from './decode';
import type { Movement } from './movement';
import { readCsv } from './readCsv';
import { readOfx } from './readOfx';

/** How other files start, read as Latin-1. Some banks' `.xls` is a web page. */
const SIGNATURES: [RegExp, StatementRefusal][] = [
  [/%PDF-\d/, 'pdf'],
  [/^(PK\x03\x04|\xd0\xcf\x11\xe0)|<(html|table|workbook)\b/i, 'spreadsheet'],
  [/^(\xff\xd8\xff|\x89PNG|GIF8|RIFF|[^]{4}ftyp)/, 'picture'],
];
const SIGNATURE_BYTES = 1024;

/** The credits. One that a refund of the same amount follows, to the same person, is marked. */
function creditsAmong(movements: Movement[]): Credit[] {
  const keyOf = (amount: number, name = '') => `${amount} ${name}`;
  const firstNameIn = (text: string) => payerIn(text)?.words[0];
  const lastRefunds = new Map<string, string>();
  const refunded = new Set<number>();
  for (const { amount, text, date } of movements) {
    if (amount >= 0 || !isRefund(text)) continue;
    const key = keyOf(-amount, firstNameIn(text));
    if (date > (lastRefunds.get(key) ?? '')) lastRefunds.set(key, date);
    refunded.add(-amount);
  }
  const isReturned = ({ amount, text, date }: Movement) =>
    refunded.has(amount) &&
    [firstNameIn(text), ''].some((name) => (lastRefunds.get(keyOf(amount, name)) ?? '') >= date);
  return movements
    .filter(({ amount }) => amount > 0)
    .map((credit) => (isReturned(credit) ? { ...credit, isReturned: true } : credit));
}

/** The credits in a bank's OFX or CSV export, in the file's order. */
export function readStatement(bytes: Uint8Array): { ok: true; value: Credit[] } | StatementFailure {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  const other = SIGNATURES.find(([signature]) => signature.test(start));
  if (other) return fail(other[1]);
  if (bytes.length > MAX_STATEMENT_BYTES) return fail('tooLarge');

  const text = decode(bytes);
  if (!text.trim()) return fail('empty');
  const reading = /<OFX[\s>]|^\s*OFXHEADER/i.test(text) ? readOfx(text) : readCsv(text);
  if (!reading.ok) return reading;
  const credits = creditsAmong(reading.value);
  return credits.length > 0 ? ok(credits) : fail('noCredits');
}
