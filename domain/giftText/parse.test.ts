import fc from 'fast-check';
import { cases } from '../../testing/cases/gift-text.json';
import { cases as moreCases } from '../../testing/cases/gift-text-more.json';
import { wordsFor } from '../../testing/listWords';
import { aGift, aList } from '../../testing/records';
import { LANGUAGES, OCCASIONS, PRIORITIES } from '../../types/fields';
import { giftSchema } from '../../types/gift';
import { inWishOrder } from '../order';
import { textFlawIn } from '../records/sense';
import { listAsText } from '../share/export/listText';
import { fold, tidy } from '../text';
import { MAX_PASTED, parseGiftText } from '.';

const giftsIn = (text, language = 'pt-BR') => parseGiftText(text, language).value.gifts;

describe.each([...cases, ...moreCases])('$id', ({ input, expect: wanted }) => {
  const compared = ({ name, quantity, price, link, category, store }, index) => ({
    name: wanted[index]?.name && fold(name),
    store: wanted[index]?.store && store,
    ...{ quantity, price, link, category },
  });

  test('reads as typed, and as another device would save it', () => {
    const resaved = `\ufeff${input.normalize('NFD').replace(/\r?\n/g, '\r\n')}\r\n\r\n`;
    expect(giftsIn(input).map(compared)).toEqual(wanted.map(compared));
    expect(giftsIn(resaved)).toEqual(giftsIn(input));
  });
});

test('skipped lines are given, each with the gift that it would be', () => {
  const { skipped } = parseGiftText(
    '🎁 Chá da Lia 🎁\n1. Manta\n2. Balde\n\nBeijos!',
    'pt-BR',
  ).value;
  expect(skipped).toMatchObject([
    { text: '🎁 Chá da Lia 🎁', gift: { name: 'Chá da Lia' } },
    { text: 'Beijos!', gift: { name: 'Beijos!' } },
  ]);
});

test('what is no clear price is kept, and not guessed', () => {
  expect(giftsIn('Copo R$ 1,299\nSofá 12x de R$ 150\nRede R$ 100 a R$ 150')).toEqual([
    { name: 'Copo', quantity: 1, position: 0, unread: 'R$ 1,299' },
    { name: 'Sofá', quantity: 1, position: 1, notes: '12x de R$ 150' },
    { name: 'Rede', quantity: 1, position: 2, notes: 'R$ 100 a R$ 150' },
  ]);
});

test('our own text share reads back as the same gifts', () => {
  const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
  const words = fc.constantFrom(
    '2 em 1',
    '3 mamadeiras',
    'Balde (2)',
    'Cozinha:',
    'Vale R$ 50',
    '*a*',
    'Pix',
    'x · y',
    '✅ ok',
    'iPhone – 15',
  );
  const gift = fc.record({
    name: fc.array(words, { minLength: 1, maxLength: 2 }).map((parts) => parts.join(' ')),
    price: maybe(fc.nat(10_000_000)),
    quantity: fc.integer({ min: 1, max: 9999 }),
    store: maybe(fc.constantFrom('Amazon', 'Loja do Zé · centro')),
    link: maybe(fc.constantFrom('https://a.co/d/1', 'https://loja.example/a_(b)?c=1')),
    notes: maybe(words),
    priority: fc.constantFrom(...PRIORITIES),
  });
  const list = fc.record({
    name: words,
    occasion: fc.constantFrom(...OCCASIONS),
    ownerName: maybe(fc.constant('Ana')),
    eventDate: maybe(fc.constant('2027-02-20')),
    description: maybe(fc.constant('1. Venham\n2. Tragam')),
    pix: maybe(fc.constant({ key: 'ana@example.com', name: 'Ana', city: 'Recife' })),
    gifts: fc
      .array(gift, { minLength: 1, maxLength: 5 })
      .map((all) => all.map((each, number) => ({ ...each, number, taken: false }))),
  });
  const language = fc.constantFrom(...LANGUAGES);
  const told = ({ name, price, quantity, store, link, notes, priority = 'medium' }) => ({
    name,
    price,
    quantity,
    store,
    link,
    notes,
    priority,
  });
  fc.assert(
    fc.property(list, language, language, (shared, written, read) => {
      const text = listAsText(shared, wordsFor(shared, written));
      expect(giftsIn(text, read).map(told)).toEqual(inWishOrder(shared.gifts).map(told));
    }),
    { seed: 14, numRuns: 200 },
  );
});

test('any text gives gifts that can be stored', () => {
  const stored = aGift(aList());
  const part = fc.oneof(
    fc.constantFrom(
      '\n',
      '\n\n',
      '\t',
      ' ',
      ' - ',
      '1.',
      '2x ',
      '0',
      '99999999999',
      'R$ ',
      '1,299',
      ' mil',
      '(',
      ')',
      '*',
      '"',
      ':',
      ',',
      '✅',
      '🎁 a\nb\n\n1. ',
      '🔢 0',
      'Cozinha',
      'Presente\tQtd\tPreço\n',
      'https://a.co/',
      '%E0',
      'Loja: ',
      'manta',
      '😍'.repeat(150),
      '\u3164',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 25, size: 'max' }), (parts) => {
      const { gifts, skipped } = parseGiftText(parts.join(''), 'pt-BR').value;
      for (const gift of [...gifts, ...skipped.map((line) => line.gift)]) {
        const record = { ...stored, ...gift };
        expect(giftSchema.safeParse(record).error).toBeUndefined();
        expect(textFlawIn(giftSchema, record)).toBeUndefined();
        expect(tidy(gift.name)).not.toBe('');
      }
    }),
    { seed: 14, numRuns: 1500 },
  );
});

test('refuses a text past either limit', () => {
  expect(parseGiftText('a'.repeat(MAX_PASTED.characters + 1), 'en').reason).toBe('tooLong');
  expect(parseGiftText('a\n'.repeat(MAX_PASTED.lines), 'en').reason).toBe('tooLong');
});
