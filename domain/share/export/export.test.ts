import fc from 'fast-check';
import { wordsFor } from '../../../testing/listWords';
import { aClaim, aContribution, aGift, aList, PIX } from '../../../testing/records';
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
    { name: 'Fralda M', quantity: 20 },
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
    '3. Fralda M',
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
