import fc from 'fast-check';
import { cases } from '../../testing/cases/barcodes.json';
import list from '../../testing/cases/list-30.json';
import { giftSchema } from '../../types/gift';
import { encodeShareLink } from '../share';
import { canBeShopCode, identify } from './identify';

const { url } = encodeShareLink(list, 'https://listas.example/');

test.each([
  ['a share link', 'qr', url, 'share'],
  ['a share link that was cut short', 'qr', url.slice(0, 300), 'share'],
  ['a shop link', 'qr', 'https://loja.example/boneca?cor=azul#avaliacoes', 'link'],
  ['a link without its scheme', 'qr', 'www.loja.example/boneca', 'link'],
  ["a shop's code", 'code128', ']C0ABC-123', 'shopCode'],
  ["a shop's code with a dot", 'code39', 'REF.AZUL', 'shopCode'],
  ['a Wi-Fi code', 'qr', 'WIFI:S:casa;P:segredo;;', 'unknown'],
  ['a script', 'qr', 'javascript:alert(1)', 'unknown'],
  ['a long text', 'qr', 'a'.repeat(81), 'unknown'],
  ['a Digital Link with a wrong digit', 'qr', 'https://id.gs1.org/01/07891000315508', 'badDigit'],
  ['half of a tilted EAN-13', 'upc_e', '0189350000097', undefined],
  ['part of a boleto', 'itf14', '2379975520', undefined],
  ['bars with a wrong digit', 'ean13', '7891000315508', undefined],
  ['an empty read', 'qr', '', undefined],
])('identifies %s', (_, type, text, kind) => {
  expect(identify({ type, text })?.kind).toBe(kind);
});

test.each(cases.filter(({ expect: want }) => ['boleto', 'receipt', 'pix'].includes(want.refuse)))(
  'names a $expect.refuse in $type',
  ({ type, input, expect: want }) => {
    expect(identify({ type, text: input }).kind).toBe(want.refuse);
  },
);

test.each([
  ['ABC-123', true],
  ['12345678', true],
  ['23799755200003700003381260007827139500006330', false],
  ['https://loja.example/p', false],
  [' ', false],
])('"%s" may be kept as a shop’s code: %s', (typed, want) => {
  expect(canBeShopCode(typed)).toBe(want);
});

test('whatever is offered for keeping fits a gift', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.webUrl({ withFragments: true }),
    fc.string({ size: 'medium' }),
  );
  fc.assert(
    fc.property(fc.constantFrom('qr', 'code128', 'ean13', 'typed'), text, (type, text) => {
      const code = identify({ type, text });
      const field = { product: 'barcode', shopCode: 'barcode', link: 'link' }[code?.kind];
      if (field) expect(giftSchema.shape[field].safeParse(code.text).success).toBe(true);
    }),
    { numRuns: 3000 },
  );
});
