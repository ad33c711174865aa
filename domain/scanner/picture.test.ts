import { readCopies } from './picture';

const bars = (text) => ({ type: 'ean13', text });
const DOLL = bars('7891000315507');
const BOOK = bars('9788535902778');
const PROMO = { type: 'qr', text: 'https://marca.example/promo' };

async function read(...copies) {
  const decode = jest.fn(async (reads) => reads);
  const verdict = await readCopies(copies, decode);
  return {
    taken: verdict?.code?.text,
    asked: verdict?.choices?.map(({ text }) => text),
    decoded: decode.mock.calls.length,
  };
}

const confirmed = (read) => ({ ...read, check: 'confirmed' });
const doubtful = (read) => ({ ...read, check: 'doubtful' });

test('stops at two confirmed copies, or three where there is no cross-check', async () => {
  const sure = confirmed(DOLL);
  expect(await read([sure], [], [sure], [BOOK])).toEqual({ taken: DOLL.text, decoded: 3 });
  expect(await read([DOLL], [], [DOLL], [DOLL], [BOOK])).toEqual({ taken: DOLL.text, decoded: 4 });
});

test.each([
  ['one confirmed copy', [[confirmed(DOLL), confirmed(DOLL)], []]],
  ['two unchecked copies', [[DOLL, DOLL, DOLL], [DOLL], []]],
  ['any number of doubtful copies', Array(20).fill([doubtful(DOLL)])],
])('%s is asked about', async (_, copies) => {
  expect(await read(...copies)).toMatchObject({ taken: undefined, asked: [DOLL.text] });
});

test('copies that disagree are asked about, the likelier code first', async () => {
  const copies = [[doubtful(BOOK)], ...Array(20).fill([confirmed(DOLL)])];
  expect(await read(...copies)).toEqual({ asked: [DOLL.text, BOOK.text], decoded: 4 });
});

test('a product is preferred to the advertising code beside it', async () => {
  expect((await read([PROMO], [PROMO, DOLL], [DOLL], [DOLL])).taken).toBe(DOLL.text);
  expect((await read([PROMO], [DOLL], [])).taken).toBe(PROMO.text);
});

test('one read of an error-correcting symbol is enough', async () => {
  const digitalLink = { type: 'qr', text: `https://id.gs1.org/01/0${DOLL.text}` };
  expect(await read([digitalLink], [])).toEqual({ taken: DOLL.text, decoded: 1 });
});
