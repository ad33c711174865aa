import { suggest } from './suggestion';

const barcode = '7891000315507';
const UNNAMED = {
  barcode,
  name: `Item ${barcode}`,
  photoPath: 'a.jpg',
  store: 'Ri Feliz',
  listName: 'Natal',
};
const FRIENDS = { barcode, name: 'Boneca', price: 4990, store: 'Amazon', listName: 'Casamento' };

test('a blank form gets a real name, a photo, and a price with its own shop', () => {
  expect(suggest([UNNAMED, FRIENDS], {})).toEqual({
    name: 'Boneca',
    photoPath: 'a.jpg',
    price: 4990,
    store: 'Amazon',
    listNames: ['Casamento', 'Natal'],
  });
});

test('a placeholder is never passed on as a name', () => {
  expect(suggest([UNNAMED], {}).name).toBeUndefined();
});

test.each([
  [{ store: 'Ri Feliz' }, undefined],
  [{ store: 'amazon' }, 4990],
  [{ price: '30,00' }, undefined],
])('beside the user’s %j, the price is %s and no shop is given', (own, price) => {
  expect(suggest([FRIENDS], own)).toEqual({ name: 'Boneca', price, listNames: ['Casamento'] });
});

test('with nothing left to fill, no list is credited', () => {
  expect(suggest([FRIENDS], { name: 'Barbie', price: '1' })).toEqual({ listNames: [] });
});
