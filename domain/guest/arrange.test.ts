import { arrangeGifts, priceCaps, UNFILTERED } from './arrange';
import { searchGifts } from './search';

const numbered = (gifts) =>
  gifts.map((gift, number) => ({ number, priority: 'medium', taken: false, name: 'x', ...gift }));
const priced = (...reais) => numbered(reais.map((price) => ({ price: price * 100 })));
const names = (gifts) => gifts.map(({ name }) => name);

const gifts = numbered([
  { name: 'Jogo de panelas', category: 'Cozinha', price: 38990 },
  { name: 'Panela de pressão', store: 'Camicado', price: 10000 },
  { name: 'Micro-ondas', notes: 'Branco, 220 V', category: 'Cozinha', price: 9000, taken: true },
  { name: 'Geladeira', group: { goal: 300000, paid: 0, pending: 0 }, shareAmount: 10000 },
  { name: 'Viagem', group: { goal: 600000, paid: 0, pending: 0 } },
  { name: 'Livro', barcode: '9788535902778', link: 'https://amzn.to/x' },
]);

test.each([
  ['cozinha', ['Jogo de panelas', 'Micro-ondas']],
  ['220V', ['Micro-ondas']],
  ['panelas jogo', ['Jogo de panelas']],
  ['PANELAS', ['Jogo de panelas', 'Panela de pressão']],
  ['camicado, pressao', ['Panela de pressão']],
  ['microondas', ['Micro-ondas']],
  ['978853', ['Livro']],
  ['amazon', ['Livro']],
  ['geladeira.', ['Geladeira']],
  ['panela livro', []],
])('searching for %s', (search, found) => {
  expect(names(searchGifts(gifts, search))).toEqual(found);
});

test.each([
  ['colheres', 'Colher de pau'],
  ['lençóis', 'Lençol'],
  ['fogões', 'Fogão'],
  ['edredons', 'Edredom'],
  ['potes', 'Pote'],
])('%s finds %s', (search, name) => {
  expect(names(searchGifts([{ name }, { name: 'Bola' }], search))).toEqual([name]);
});

test('a budget keeps what costs that much or less, and gifts with such a share; taken ones last', () => {
  const within = arrangeGifts(gifts, { ...UNFILTERED, cap: 10000, order: 'cheapest' });
  expect(names(within)).toEqual(['Panela de pressão', 'Geladeira', 'Micro-ondas']);
  const groups = arrangeGifts(gifts, { ...UNFILTERED, groupOnly: true, order: 'dearest' });
  expect(names(groups)).toEqual(['Viagem', 'Geladeira']);
});

test.each([
  [priced(30, 80, 150, 400, 900), [50, 100, 200]],
  [priced(300, 450, 800, 1500, 4000), [500, 1000, 2000]],
  [priced(8, 15, 25, 40), [10, 20, 30]],
  [priced(80, 90), []],
  [numbered([{}, {}]), []],
])('price chips suit the list (%#)', (list, reais) => {
  expect(priceCaps(list)).toEqual(reais.map((amount) => amount * 100));
});
