import { readCopies } from './picture';

const bars = (text) => ({ type: 'ean13', text });
const DOLL = bars('7891000315507');
const BOOK = bars('9788535902778');
const PROMO = { type: 'qr', text: 'https://marca.example/promo' };

async function read(...copies) {
  const decode = jest.fn(async (reads) => reads);
  const codes = await readCopies(copies, decode);
  return { texts: codes.map(({ text }) => text), decoded: decode.mock.calls.length };
}

test('stops at three agreeing copies', async () => {
  expect(await read([DOLL], [], [DOLL], [DOLL], [BOOK])).toEqual({
    texts: [DOLL.text],
    decoded: 4,
  });
});

test('two copies are not enough, however often each holds the code', async () => {
  expect((await read([DOLL, DOLL, DOLL], [DOLL], [])).texts).toEqual([]);
});

test('a misread in the first copies is outvoted', async () => {
  expect((await read([BOOK], [BOOK], [DOLL], [DOLL], [DOLL], [DOLL])).texts).toEqual([DOLL.text]);
});

test('two products are both returned', async () => {
  const both = [DOLL, BOOK];
  expect((await read(both, both, both, [DOLL])).texts).toEqual([DOLL.text, BOOK.text]);
});

test('a product is preferred to the advertising code beside it', async () => {
  expect((await read([PROMO], [PROMO, DOLL], [DOLL], [DOLL])).texts).toEqual([DOLL.text]);
  expect((await read([PROMO], [DOLL], [])).texts).toEqual([PROMO.text]);
});

test('one read of an error-correcting symbol is enough', async () => {
  const digitalLink = { type: 'qr', text: `https://id.gs1.org/01/0${DOLL.text}` };
  expect(await read([digitalLink], [])).toEqual({ texts: [DOLL.text], decoded: 1 });
});
