import fc from 'fast-check';
import { categoriesOf, inCategory } from './categories';
import { byName, inWishOrder, reordered } from './order';

test('names sort as a Portuguese collator sorts them', () => {
  const names = ['Óculos', 'bola', 'Água', 'Zebra', 'Livro 10', 'Livro 2', 'Édipo', 'chá', 'Çapa'];
  const sorted = names.map((name) => ({ name })).sort(byName);
  expect(sorted.map(({ name }) => name)).toEqual(
    [...names].sort(new Intl.Collator('pt-BR', { numeric: true }).compare),
  );
});

test('priority comes before the name, and a leading emoji or quote is passed over', () => {
  const gifts = [
    { name: 'Água', priority: 'low' },
    { name: 'Dado', priority: 'high' },
    { name: '🎁 Caixa', priority: 'high' },
    { name: 'Bola', priority: 'high' },
  ];
  expect(inWishOrder(gifts).map(({ name }) => name)).toEqual(['Bola', '🎁 Caixa', 'Dado', 'Água']);
});

test('categories that differ in case or accent are one', () => {
  const gifts = [{ category: 'Música' }, {}, { category: 'musica' }, { category: 'Casa' }];
  expect(categoriesOf(gifts)).toEqual(['Casa', 'Música']);
  expect(inCategory(gifts, 'Música')).toHaveLength(2);
});

test('reordering after any edit equals sorting afresh', () => {
  const fields = fc.record({
    name: fc.constantFrom('Água', 'Bola', 'bola', 'Livro 2'),
    priority: fc.constantFrom('high', 'low'),
  });
  const edit = fc.array(fc.tuple(fields, fc.constantFrom('kept', 'kept', 'removed', 'added')), {
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(edit, fc.boolean(), (rows, appends) => {
      const all = rows.map(([gift, fate], number) => ({ ...gift, fate, number }));
      const having = (...fates) => all.filter(({ fate }) => fates.includes(fate));
      const before = having('kept', 'removed');
      const after = appends ? [...having('kept'), ...having('added')] : having('kept', 'added');
      expect(reordered(after, { gifts: before, order: inWishOrder(before) })).toEqual(
        inWishOrder(after),
      );
    }),
    { numRuns: 500 },
  );
});
