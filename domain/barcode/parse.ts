import { MAX_LENGTH } from '../../types/fields';
import { fail, type Result } from '../../types/result';
import { stripInvisible } from '../text';
import { isBoleto, isPixCode, isReceipt } from './documents';
import { gtinInElements, gtinInLink } from './gs1';
import { fromGtin, fromIsbn10, fromUpcE, type Product } from './gtin';

type BarcodeRefusal =
  | 'empty'
  | 'length'
  | 'checkDigit'
  | 'digitMissing'
  | 'allZeros'
  | 'notAProduct'
  | 'otherLink'
  | 'boleto'
  | 'receipt'
  | 'pix';
type Parsed = Result<Product, BarcodeRefusal>;

/** Symbols that hold only a GTIN, with the digit counts that the platforms report for them. */
const GTIN_LENGTHS = new Map([
  ['ean13', [12, 13]],
  ['upc_a', [12, 13]],
  ['upc_e', [8, 12, 13]],
  ['ean8', [8]],
  ['itf14', [14]],
]);

/** Books and magazines may carry a price or an issue number beside the code. */
const withoutAddOn = (digits: string) => digits.replace(/^(97[7-9]\d{10})(\d{2}|\d{5})$/, '$1');

/** Drops the symbology identifier, such as `]C1`, that Android's decoder leaves in front. */
export const codeText = (text: string) =>
  stripInvisible(text)
    .trim()
    .replace(/^\][CdeEIQ]\d/, '');

function parseLink(link: string): Parsed {
  const digits = gtinInLink(link);
  if (!digits) return fail('otherLink');
  const product = fromGtin(digits);
  // Only the 14-digit form is standard: a shorter number that fails is just part of an address.
  return product.ok || digits.length === 14 ? product : fail('otherLink');
}

function parseRetailSymbol(text: string, type: string, lengths: number[]): Parsed {
  if (!/^\d+$/.test(text)) return fail('notAProduct');
  if (isBoleto(text)) return fail('boleto');
  const digits = withoutAddOn(text);
  if (!lengths.includes(digits.length)) return fail('length');
  if (type !== 'upc_e' || digits.length > 8) return fromGtin(digits);
  return /^[01]/.test(digits) ? fromUpcE(digits) : fail('notAProduct');
}

/** QR, DataMatrix and Code 128 hold any text, so digits that fail here are not an error. */
function parseFreeSymbol(text: string): Parsed {
  const digits = gtinInElements(text);
  if (digits) return fromGtin(digits);
  if (isBoleto(text)) return fail('boleto');
  const product = /^\d{12,14}$/.test(text) ? fromGtin(text) : undefined;
  return product?.ok ? product : fail('notAProduct');
}

function parseTyped(text: string): Parsed {
  const compact = text
    .normalize('NFKC')
    .replace(/^(ISBN|EAN|GTIN|UPC)(-?(1[0-4]|8|A|E)(?=[:\s]))?:?/i, '')
    .replace(/[\s.\u2010-\u2015\u2212-]/g, '');
  if (isReceipt(compact)) return fail('receipt');
  if (isBoleto(compact)) return fail('boleto');
  if (/^\d{9}[\dX]$/i.test(compact)) return fromIsbn10(compact);

  const inElements = gtinInElements(compact);
  if (inElements) return fromGtin(inElements);
  if (!/^\d+$/.test(compact)) return fail('notAProduct');

  const digits = withoutAddOn(compact);
  if (![8, 12, 13, 14].includes(digits.length)) return fail('length');
  // An EAN-8 that starts with 0 is a shop's own, so on a product these digits are a UPC-E.
  const upcE = /^0\d{7}$/.test(digits) ? fromUpcE(digits) : undefined;
  const product = upcE?.ok ? upcE : fromGtin(digits);
  // One time in ten, a Brazilian EAN-13 with a digit left out passes as a UPC-A.
  return product.ok && /^(789|790)\d{9}$/.test(digits) ? fail('digitMissing') : product;
}

/** The product in a scanned or typed code. `type` is expo-camera's name for the symbol, or `typed`. */
export function parseBarcode(text: string, type: string): Parsed {
  if (text.length > MAX_LENGTH.link) return fail('notAProduct');
  const code = codeText(text);
  if (code === '') return fail('empty');

  const lengths = GTIN_LENGTHS.get(type);
  if (lengths) return parseRetailSymbol(code, type, lengths);
  if (isPixCode(code)) return fail('pix');
  if (isReceipt(code)) return fail('receipt');
  if (/^https?:\/\//i.test(code)) return parseLink(code);
  return type === 'typed' ? parseTyped(code) : parseFreeSymbol(code);
}

/** The shortest of the 8, 12, 13 and 14-digit forms that, typed, names the same product. */
export function printedDigits(gtin14: string): string {
  const shortest = [8, 12, 13]
    .map((length) => gtin14.slice(-length))
    .find((digits) => {
      const again = parseTyped(digits);
      return again.ok && again.value.gtin14 === gtin14;
    });
  return shortest ?? gtin14;
}
