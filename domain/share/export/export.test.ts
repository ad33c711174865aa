import fc from 'fast-check';
import { wordsFor } from '../../../testing/listWords';
import { aClaim, aContribution, aGift, aList, PIX, times } from '../../../testing/records';
import { inWishOrder } from '../../order';
import { toSharedList } from '..';
import { imagePages } from './imagePages';
import { listAsText } from './listText';
import { listAsHtml } from './printCard';

function shared(listFields, ...giftFields) {
  const list = aList(listFields);
  return toSharedList({
    list,
    gifts: giftFields.map((fields) => aGift(list, fields)),
    contributions: [],
  });
}

test('the text reads as a chat message, most wanted first', () => {
  const stored = aList({ name: 'Chá 👶🏽', description: 'Venham!\n1. Sábado', ...PIX });
  const [nappies, cot, bucket, tv] = [
    { name: 'Fralda M', quantity: 20, price: 5990 },
    { name: 'Berço', groupGoal: 90_000, shareAmount: 3000, priority: 'low' },
    { name: 'Balde', quantity: 3 },
    {
      name: `TV 50" d'água`,
      priority: 'high',
      price: 4900,
      store: 'Loja',
      notes: '220 V\n2. preta',
      link: 'https://loja.example/tv?cor=azul&utm_source=x',
    },
  ].map((fields) => aGift(stored, fields));
  const list = toSharedList({
    list: stored,
    gifts: [nappies, cot, bucket, tv],
    claims: [aClaim(nappies, { quantity: 6 }), aClaim(bucket, { quantity: 3 })],
    contributions: [aContribution(cot, { status: 'paid' })],
    ownerName: 'Ana',
  });
  expect(listAsText(list, wordsFor(list)).replaceAll('\u00a0', ' ').split('\n')).toEqual([
    '🎁 Chá 👶🏽',
    'Lista de Ana · Aniversário',
    '💬 Venham! 1. Sábado',
    '',
    `1. TV 50" d'água – R$ 49,00`,
    '🛒 Loja · ⭐ Prioridade alta',
    '📝 220 V 2. preta',
    'https://loja.example/tv?cor=azul',
    '',
    '2. Balde',
    '✅ Já escolhido · 🔢 3 unidades',
    '',
    '3. Fralda M – R$ 59,90 cada',
    '🔢 Faltam 14 de 20',
    '',
    '4. Berço',
    '🤝 Vaquinha: R$ 100,00 de R$ 900,00 · 🧩 Cota de R$ 30,00 · 🔹 Prioridade baixa',
    '',
    'Pix: ana@example.com (Ana Lima)',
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
    { ...wordsFor(list), subtitle: hostile, pix: hostile },
    { thumbnails: new Map(), qr: { url: hostile, caption: hostile } },
  );
  expect(html).not.toContain('<img');
  expect(html.split('&#60;img src=x onerror=&#34;alert(1)&#34;&#62;&#38;')).toHaveLength(10);
});

test('the printed card says when a price is for one of several', () => {
  const list = shared({}, { name: 'A', price: 4990, quantity: 6 }, { name: 'B', price: 1000 });
  const html = listAsHtml(list, wordsFor(list), { thumbnails: new Map() });
  expect(html.replaceAll('\u00a0', ' ').match(/R\$[^<]*/g)).toEqual(['R$ 49,90 cada', 'R$ 10,00']);
});

const pagesOf = (list, hasPhoto, withQr = false) =>
  imagePages(list, wordsFor(list), { hasPhoto: () => hasPhoto, withQr });

test('pages hold every gift once, in order, and the QR code comes last', () => {
  const text = (maxLength) => fc.string({ minLength: 1, maxLength, size: 'max' });
  const gift = fc.record({ name: text(200), notes: text(400) }, { requiredKeys: ['name'] });
  const gifts = fc.array(gift, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(gifts, fc.boolean(), fc.boolean(), (fields, hasPhoto, withQr) => {
      const list = shared({}, ...fields);
      const pages = pagesOf(list, hasPhoto, withQr);
      expect(pages.flatMap((page) => page.gifts)).toEqual(inWishOrder(list.gifts));
      expect(pages.map((page) => page.hasQr)).toEqual(
        pages.map((page) => withQr && page === pages.at(-1)),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

test.each([
  ['photos', {}, {}, true, 10],
  ['no photos', {}, {}, false, 18],
  ['notes', {}, { notes: '220 V' }, false, 12],
  ['a long description', { description: 'a'.repeat(1000) }, {}, true, 4],
])('with %s, the first page takes what fits', (_, listFields, giftFields, hasPhoto, count) => {
  const list = shared(listFields, ...times(30, () => giftFields));
  expect(pagesOf(list, hasPhoto)[0].gifts).toHaveLength(count);
});
