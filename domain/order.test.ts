import { categoriesOf, inCategory } from './lists/categories';
import { byName, inWishOrder } from './order';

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
