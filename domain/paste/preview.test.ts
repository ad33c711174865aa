import { parseGiftText } from '../giftText';
import { previewOf } from './preview';
import { isPaste, readPaste, withoutOldLink } from './product';

const rowsOf = (text, onList = []) =>
  previewOf(parseGiftText(text, 'pt-BR').value.gifts, onList).map(({ gift, doubt, isIncluded }) => [
    gift.name,
    gift.quantity,
    isIncluded || doubt,
  ]);

test('what the list or the text already has comes unticked', () => {
  const onList = [
    { name: 'Berço' },
    { name: 'Rede azul', link: 'https://www.amazon.com.br/dp/B0AAAA1111' },
  ];
  const text =
    '- berco\n- Rede https://www.amazon.com.br/R/dp/B0AAAA1111?tag=x\n- Manta\n- Balde ✅\n- manta';
  expect(rowsOf(text, onList)).toEqual([
    ['Berco', 1, 'onList'],
    ['Rede', 1, 'onList'],
    ['Manta', 1, true],
    ['Balde', 1, 'ticked'],
    ['Manta', 1, 'repeated'],
  ]);
});

test('gifts with different links are different, whatever their names', () => {
  const text =
    'https://a.co/d/1\nhttps://a.co/d/2\nVaso https://l.example/1\nVaso https://l.example/2';
  expect(rowsOf(text).map((row) => row[2])).toEqual([true, true, true, true]);
});

test('equal numbered slots become one gift', () => {
  expect(rowsOf('1. Fralda P\n2. Fralda P\n3. Fralda P\n4. Fralda M')).toEqual([
    ['Fralda P', 3, true],
    ['Fralda M', 1, true],
  ]);
});

test('a field tells a list from a product and from plain words', () => {
  expect(readPaste('Manta\nBalde', 'pt-BR')).toBe('list');
  expect(readPaste('https://a.co/d/1 https://a.co/d/2', 'pt-BR')).toBe('list');
  expect(readPaste('Manta\nR$ 50\nhttps://a.co/d/1', 'pt-BR')).toMatchObject({
    name: 'Manta',
    price: 5000,
  });
  expect(readPaste('3 Corações, moído, 500 g', 'pt-BR')).toBeUndefined();
});

test('typing is no paste', () => {
  expect(isPaste('Manta R$ 5', 'Manta R$ 50')).toBe(false);
  expect(isPaste('Vale R$ 50', 'Vale R$ 50 livraria ')).toBe(false);
  expect(isPaste('loja', 'loja.com.br')).toBe(false);
  expect(isPaste('Uma manta de lã bem comprida', 'https://a.co/d/1')).toBe(true);
  expect(isPaste('', 'Pá\nBaú')).toBe(true);
});

test('a link pasted beside another replaces it, and the rest of one does not', () => {
  const [old, link] = ['https://a.co/d/1', 'https://loja.example/manta'];
  expect(withoutOldLink(old, old + link)).toBe(link);
  expect(withoutOldLink(old, link + old)).toBe(link);
  expect(withoutOldLink(old, `${old}?cor=azul`)).toBe(`${old}?cor=azul`);
});
