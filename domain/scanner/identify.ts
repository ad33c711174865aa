import { MAX_LENGTH } from '../../types/fields';
import { readLink } from '../share';
import { parseStoreLink } from '../storeLink';
import type { ProductKind } from '../barcode/gtin';
import { codeText, parseBarcode, printedDigits } from '../barcode/parse';

/** One report from a decoder. `type` is expo-camera's name for the symbol, or `typed`. */
export type Read = {
  type: string;
  text: string;
  /** What `crossCheck` made of it. Absent where it could not be run, or was not needed. */
  check?: 'confirmed' | 'doubtful';
};

/** What a read turned out to be. `text` is what to show or keep, and is equal for equal codes. */
export type Code =
  | { kind: 'product'; text: string; productKind: ProductKind }
  | { kind: 'share' | 'link' | 'shopCode'; text: string }
  | { kind: 'boleto' | 'receipt' | 'pix' | 'badDigit' | 'unknown'; text: string };

/** These symbols correct their own errors, so one read of them is as good as many. */
export const isSelfCorrecting = (read: Read) => read.type === 'qr' || read.type === 'datamatrix';

const holdsAnyText = (read: Read) =>
  isSelfCorrecting(read) || ['code128', 'code39', 'typed'].includes(read.type);

/** One short printable line, and no `WIFI:`, `tel:` or other instruction for a phone. */
const isPlainLabel = (text: string) =>
  text.length <= MAX_LENGTH.label &&
  /\S/.test(text) &&
  !/[\u0000-\u001f\u007f]/.test(text) &&
  !/^[a-z]+:/i.test(text);

/** Absent for a partial or garbled read of bars, which is not worth a message. */
export function identify(read: Read): Code | undefined {
  const text = codeText(read.text);
  const parsed = parseBarcode(read.text, read.type);
  if (parsed.ok) {
    const { gtin14, kind } = parsed.value;
    // The left half of a tilted EAN-13 looks like a UPC-E that starts with 1, which GS1 never issues.
    if (read.type === 'upc_e' && gtin14.startsWith('001')) return undefined;
    return { kind: 'product', text: printedDigits(gtin14), productKind: kind };
  }

  const { reason } = parsed;
  if (reason === 'boleto' || reason === 'receipt' || reason === 'pix')
    return { kind: reason, text };
  if (reason === 'empty' || !holdsAnyText(read)) return undefined;
  if (reason === 'checkDigit' || reason === 'allZeros') return { kind: 'badDigit', text };

  // A damaged link of ours still goes to the import, which says what is wrong with it.
  const ours = readLink(text);
  if (ours.ok || ours.reason !== 'notALink') return { kind: 'share', text };

  const link = /^(https?:\/\/|www\.)/i.test(text) ? parseStoreLink(text) : undefined;
  if (link?.ok) return { kind: 'link', text: link.value };
  return { kind: isPlainLabel(text) ? 'shopCode' : 'unknown', text };
}

/** Whether typed text that is no product may be kept as a shop's own code, should the user ask. */
export function canBeShopCode(typed: string) {
  const kind = identify({ type: 'typed', text: typed })?.kind;
  return (kind === 'shopCode' || kind === 'badDigit') && isPlainLabel(typed);
}
