import fc from 'fast-check';
import { aGift, aList } from '../../../testing/records';
import { toSharedList } from '..';
import { imagePages } from './imagePages';
import { listAsText } from './listText';
import { listAsHtml } from './printCard';

const words = {
  subtitle: 'Lista de Ana',
  pix: 'Pix: ana@example.com',
  price: ({ price }) => price && `R$ ${price / 100}`,
  facts: ({ store = '' }) => store,
};
function shared(listFields, ...giftFields) {
  const list = aList(listFields);
  return toSharedList({
    list,
    gifts: giftFields.map((fields) => aGift(list, fields)),
    contributions: [],
  });
}

test('the text reads as a chat message, most wanted first', () => {
  const list = shared(
    { name: 'Chá 👶🏽' },
    { name: 'Água' },
    {
      name: `TV 50" d'água`,
      priority: 'high',
      price: 4900,
      store: 'Loja',
      notes: '220 V\n2. preta',
      link: 'https://loja.example/tv?cor=azul&utm_source=x',
    },
  );
  expect(listAsText(list, words).split('\n')).toEqual([
    '🎁 Chá 👶🏽',
    'Lista de Ana',
    '',
    `1. TV 50" d'água – R$ 49`,
    'Loja',
    '220 V 2. preta',
    'https://loja.example/tv?cor=azul',
    '',
    '2. Água',
    '',
    'Pix: ana@example.com',
  ]);
});

test('users’ text stays text in the printed card', () => {
  const hostile = '</title><img src=x onerror="alert(1)">&';
  const list = shared(
    { name: hostile, description: hostile },
    { name: hostile, store: hostile, notes: hostile },
  );
  const html = listAsHtml(
    list,
    { ...words, subtitle: hostile, pix: hostile },
    { thumbnails: new Map(), qr: { url: hostile, caption: hostile } },
  );
  expect(html).not.toContain('<img');
  expect(html.split('&#60;img src=x onerror=&#34;alert(1)&#34;&#62;&#38;')).toHaveLength(10);
});

test('pages hold every gift once, in order, and the QR code comes last', () => {
  const gift = fc.record({ name: fc.string({ minLength: 1, maxLength: 200, size: 'max' }) });
  fc.assert(
    fc.property(fc.array(gift, { maxLength: 60, size: 'max' }), fc.boolean(), (gifts, withQr) => {
      const pages = imagePages(gifts, withQr);
      expect(pages.flatMap((page) => page.gifts)).toEqual(gifts);
      expect(pages.map((page) => page.hasQr)).toEqual(
        pages.map((page) => withQr && page === pages.at(-1)),
      );
      expect(pages.every((page) => page.gifts.length <= (page.hasQr ? 4 : 10))).toBe(true);
    }),
  );
});
