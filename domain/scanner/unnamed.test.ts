import { placeholderName } from './finding';
import { isUnnamed } from './unnamed';

test.each([
  [{ barcode: '7896027550016' }, 'Item 7896027550016'],
  [{ barcode: 'ABC-123' }, 'Item ABC-123'],
  [{ link: 'https://loja.example/boneca' }, 'Item loja.example'],
])('%j gives a placeholder that counts as unnamed', (finding, name) => {
  expect(placeholderName(finding)).toBe(name);
  expect(isUnnamed({ ...finding, name })).toBe(true);
});

test('a placeholder stays one when the code is changed or removed', () => {
  expect(isUnnamed({ name: 'Item 7896027550016', barcode: '78912342' })).toBe(true);
  expect(isUnnamed({ name: 'Item 7896027550016' })).toBe(true);
});

test.each(['Item 3', 'Item de cozinha', 'Item surpresa', 'Boneca 7896027550016'])(
  '"%s" is a name',
  (name) => expect(isUnnamed({ name, barcode: '7896027550016' })).toBe(false),
);
