import fc from 'fast-check';
import { cases } from '../../testing/cases/barcodes.json';
import { parseBarcode, printedDigits } from '.';

const OUR_NAMES = {
  'check-digit': 'checkDigit',
  'all-zeros': 'allZeros',
  'not-a-product-code': 'notAProduct',
  'other-link': 'otherLink',
  'in-store': 'inStore',
};
const ours = (name) => OUR_NAMES[name] ?? name;
const outcome = (text, type) => {
  const result = parseBarcode(text, type);
  return result.ok ? result.value.gtin14 : result.reason;
};

const digits = (length) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });
const withCheckDigit = (body) => {
  const sum = [...body.padStart(13, '0')].reduce((n, d, i) => n + d * (i % 2 ? 1 : 3), 0);
  return body + ((1000 - sum) % 10);
};
const gtin = (length) =>
  digits(length - 1)
    .filter((body) => /[1-9]/.test(body))
    .map(withCheckDigit);

test.each(cases)('$type "$input" gives $expect', ({ input, type, expect: want }) => {
  expect(parseBarcode(input, type)).toEqual(
    want.refuse
      ? { ok: false, reason: ours(want.refuse) }
      : { ok: true, value: { gtin14: want.gtin14, kind: ours(want.kind) } },
  );
});

const KEY = '41170410422724000187650010000005101000010235';

test.each([
  ['typed', 'ISBN-13: 978-85-359-0277-8', '09788535902778'],
  ['typed', 'isbn 0-8044-2957-x', '09780804429573'],
  ['typed', 'ISBN 1034567896', '09781034567899'],
  ['typed', 'EAN 7891000315507', '07891000315507'],
  ['typed', '\u202a７８９１０００３１５５０７\u202c', '07891000315507'],
  ['typed', '9 788535 902778 51299', '09788535902778'],
  ['typed', '1 789 1000 31550 4', '17891000315504'],
  ['typed', '0000000000', 'allZeros'],
  ['typed', '(17) 271231 (01) 07891000315507', '07891000315507'],
  ['typed', KEY.replace(/(.{4})/g, '$1 '), 'receipt'],
  ['typed', '83640000001-1 33120138000-2 81288462711-6 08013618155-1', 'boleto'],
  ['upc_e', '01234144', 'checkDigit'],
  ['upc_e', '01234543', '00012340000053'],
  ['upc_e', '425261', 'length'],
  ['ean13', '78912342', 'length'],
  ['code128', '7891000315507', '07891000315507'],
  ['code128', '7891000315508', 'notAProduct'],
  ['code128', '78912342', 'notAProduct'],
  ['code128', '(01)07891000315507(3103)001250', '07891000315507'],
  ['code128', ']C1172712310107891000315507', '07891000315507'],
  ['code128', '00378910003155000015', 'notAProduct'],
  ['code128', '10AB0107891000315507', 'notAProduct'],
  ['code128', '35270112ABC34501DE35550010000001231000001234', 'receipt'],
  ['datamatrix', '\u001d010789100031550721X', '07891000315507'],
  ['datamatrix', ']d210AB1\u001d0107891000315507', '07891000315507'],
  ['datamatrix', '010789100031550810AB1', 'checkDigit'],
  ['qr', 'HTTPS://ID.GS1.ORG/01/07891000315507/21/9', '07891000315507'],
  ['qr', 'https://loja.example/2027/01/78912342/oferta', 'otherLink'],
  ['qr', 'https://loja.example/2027/01/20270105', 'otherLink'],
  ['qr', 'https://loja.example/p?volta=/01/07891000315507', 'otherLink'],
  ['qr', `https://sefaz.example/q?p=${KEY}%7C2%7C1`, 'receipt'],
  ['qr', `CFe${KEY}|20270106101500|49.90||abc`, 'receipt'],
  ['qr', '00020101021226800014BR.GOV.BCB.PIX2558pix.example/qr/1', 'pix'],
  ['constructor', 'abc', 'notAProduct'],
])('%s "%s" gives %s', (type, input, want) => {
  expect(outcome(input, type)).toBe(want);
});

test('a UPC-A is one product in every shape that a platform reports', () => {
  fc.assert(
    fc.property(gtin(12), (upc) => {
      const shapes = [
        [upc, 'upc_a'],
        [upc, 'ean13'],
        [`0${upc}`, 'ean13'],
        [`00${upc}`, 'itf14'],
        [`]C10100${upc}10A`, 'code128'],
        [`https://id.gs1.org/01/00${upc}`, 'qr'],
        [upc, 'typed'],
      ];
      for (const [text, type] of shapes) expect(outcome(text, type)).toBe(`00${upc}`);
    }),
  );
});

test('any one wrong digit is refused', () => {
  fc.assert(
    fc.property(gtin(13), fc.nat(12), fc.integer({ min: 1, max: 9 }), (code, at, shift) => {
      const typo = code.slice(0, at) + ((+code[at] + shift) % 10) + code.slice(at + 1);
      expect(parseBarcode(typo, 'typed').ok).toBe(false);
    }),
  );
});

test.each([
  ['07891000315507', '7891000315507'],
  ['00036000291452', '036000291452'],
  ['00000078912342', '78912342'],
  ['17891000315504', '17891000315504'],
  // Its eight digits would read back as a UPC-E.
  ['00000001234565', '000001234565'],
])('%s is shown as %s', (gtin14, want) => {
  expect(printedDigits(gtin14)).toBe(want);
});

test('a Brazilian code typed with a later digit left out never passes', () => {
  fc.assert(
    fc.property(fc.constantFrom('789', '790'), digits(9), (prefix, rest) => {
      expect(outcome(prefix + rest, 'typed')).toMatch(/^(checkDigit|digitMissing)$/);
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(outcome('789100031557', 'typed')).toBe('digitMissing');
  // Bars have no digit to leave out, and a leading zero says that twelve were meant.
  expect(outcome('789100031557', 'upc_a')).toBe('00789100031557');
  expect(outcome('0789100031557', 'typed')).toBe('00789100031557');
});

test('the digits shown always read back as the same product', () => {
  fc.assert(
    fc.property(fc.oneof(gtin(8), gtin(12), gtin(13), gtin(14)), (code) => {
      const gtin14 = code.padStart(14, '0');
      expect(outcome(printedDigits(gtin14), 'typed')).toBe(gtin14);
    }),
    { numRuns: 1000 },
  );
});

test('any text gives a checked GTIN-14 or a refusal', () => {
  const piece = fc.oneof(
    fc.constantFrom('01', '(01)', '\u001d', ']C1', 'https://a.b', '/01/', '/10/', 'ISBN', 'X', ' '),
    fc.nat(16).chain(digits),
    gtin(14),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const type = fc.constantFrom('typed', 'qr', 'code128', 'ean13', 'ean8', 'upc_e', 'itf14', '');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), type, (pieces, symbol) => {
      const result = parseBarcode(pieces.join(''), symbol);
      if (!result.ok) return;
      expect(result.value.gtin14).toMatch(/^\d{14}$/);
      expect(result.value.gtin14).toBe(withCheckDigit(result.value.gtin14.slice(0, 13)));
    }),
    { numRuns: 5000 },
  );
});

test('a huge text is refused', () => {
  expect(outcome('1'.repeat(1_000_000), 'typed')).toBe('notAProduct');
});
