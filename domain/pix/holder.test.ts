import { namesTwoPeople, withPastedCode } from '.';

const key = 'ana@example.com';

test.each([
  ['Ana & Léo', key, true],
  ['Ana e Léo Lima', key, true],
  ['Ana Lima + Léo Reis', '12345678909', true],
  ['Ana Costa e Silva', key, false],
  ['Lima & Reis Ltda', key, false],
  ['Lima & Reis', '11222333000181', false],
])('%s, with the key %s, is a couple: %s', (name, key, isCouple) => {
  expect(namesTwoPeople({ key, name })).toBe(isCouple);
});

const typed = { name: 'José Antônio da Silva Pereira', city: 'São José dos Campos' };

test.each([
  ['N', 'C', typed],
  ['N/A', '***', typed],
  ['PIX', 'Cidade', typed],
  ['JOSE ANTONIO DA SILVA PER', 'SAO JOSE DOS CA', typed],
  ['Bia Souza', 'Itu', { name: 'Bia Souza', city: 'Itu' }],
])('a pasted code with %s and %s', (name, city, wanted) => {
  expect(withPastedCode(typed, { key, name, city })).toEqual({ key, ...wanted });
});

test('a placeholder leaves a blank field blank', () => {
  const blank = { name: '', city: '' };
  expect(withPastedCode(blank, { key, name: 'N', city: 'C' })).toEqual({ key, ...blank });
});
