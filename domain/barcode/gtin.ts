import { fail, ok, type Result } from '../../types/result';

/** `case` is an outer box; `inStore` means something only inside one shop or chain. */
export type ProductKind = 'product' | 'book' | 'periodical' | 'case' | 'inStore';
export type Product = { gtin14: string; kind: ProductKind };
export type ProductResult = Result<Product, 'checkDigit' | 'allZeros'>;

/** GS1's modulo 10: weights 3 and 1 alternate from the right. */
function checkDigitOf(body: string): string {
  const sum = [...body]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}

function kindOf(gtin14: string): ProductKind {
  if (!gtin14.startsWith('0')) return 'case';
  if (gtin14.startsWith('000000')) return /^0{6}[02]/.test(gtin14) ? 'inStore' : 'product';
  if (/^097[89]/.test(gtin14)) return 'book';
  if (gtin14.startsWith('0977')) return 'periodical';
  // Restricted circulation (02, 04, 20-29), then refund slips and coupons (98, 99).
  return /^0(0[24]|2|9[89])/.test(gtin14) ? 'inStore' : 'product';
}

/** Takes up to 14 digits, the last of them the check digit. */
export function fromGtin(digits: string): ProductResult {
  if (/^0+$/.test(digits)) return fail('allZeros');
  if (!digits.endsWith(checkDigitOf(digits.slice(0, -1)))) return fail('checkDigit');
  const gtin14 = digits.padStart(14, '0');
  return ok({ gtin14, kind: kindOf(gtin14) });
}

/** A UPC-E is a UPC-A without a run of zeros; its seventh digit says where the run was. */
export function fromUpcE(digits: string): ProductResult {
  const rule = Number(digits[6]);
  const [head, item] =
    rule <= 2
      ? [digits.slice(0, 3) + rule, digits.slice(3, 6)]
      : rule <= 4
        ? [digits.slice(0, rule + 1), digits.slice(rule + 1, 6)]
        : [digits.slice(0, 6), String(rule)];
  return fromGtin(head + item.padStart(11 - head.length, '0') + digits.slice(7));
}

/** Takes nine digits and a check character, which is modulo 11 with X for ten. */
export function fromIsbn10(characters: string): ProductResult {
  if (/^0+$/.test(characters)) return fail('allZeros');
  const sum = [...characters].reduce(
    (total, character, index) => total + (10 - index) * (/\d/.test(character) ? +character : 10),
    0,
  );
  if (sum % 11 !== 0) return fail('checkDigit');
  const body = `978${characters.slice(0, 9)}`;
  return fromGtin(body + checkDigitOf(body));
}
