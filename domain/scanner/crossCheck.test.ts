import { crossCheck } from './crossCheck';
import { reprinter } from './ink';

const TEXTS = { R: '7891000315507', w: '7891000318607' };
const ACROSS = [
  { x: 5, y: 40 },
  { x: 95, y: 60 },
];

/** `inks` says what the decoder reads from the thinnest print to the thickest. */
async function check(first, inks, corners = ACROSS) {
  const answers = [...inks];
  const closeUp = jest.fn(async () => ({ levels: new Float32Array(1), width: 1, height: 1 }));
  const decode = async () => [{ type: 'ean13', text: TEXTS[answers.shift()] ?? '' }];
  const found = [{ type: 'ean13', text: TEXTS[first], corners }];
  const reads = await crossCheck(found, { width: 100, height: 100, closeUp, decode });
  const said = reads.map(({ text, check }) => `${text === TEXTS.R ? 'R' : 'w'} ${check}`);
  return { said, closeUp };
}

test.each([
  ['a good print', 'R', '..RRRRR..', ['R confirmed']],
  ['a misread of thin bars', 'w', '.....RRRR', ['R confirmed']],
  ['a misread of thick bars', 'w', 'RRRR.....', ['R confirmed']],
  ['a misread that repeats', 'w', '....w.RRR', ['w doubtful', 'R doubtful']],
  ['a stray at one ink', 'R', 'wRRRRR...', ['R doubtful']],
  ['a read that holds for two inks only', 'w', '...ww....', ['w doubtful']],
  ['a read that cannot be repeated', 'w', '.........', []],
])('%s', async (_, first, inks, want) => {
  expect((await check(first, inks)).said).toEqual(want);
});

test('the close-up stays inside the picture, and a read with no place is doubted', async () => {
  const { closeUp } = await check('R', '');
  expect(closeUp.mock.calls[0][0]).toEqual({ x: 0, y: 26, width: 100, height: 48 });
  expect((await check('R', 'RRRRRRRRR', [])).said).toEqual(['R doubtful']);
});

test('more ink widens a bar on both sides, and less narrows it', () => {
  const row = [200, 200, 0, 0, 0, 200, 200];
  const reprint = reprinter({ levels: Float32Array.from(row), width: 7, height: 1 });
  expect([...reprint(0).levels]).toEqual(row);
  expect([...reprint(0.5).levels]).toEqual([200, 100, 0, 0, 0, 100, 200]);
  expect([...reprint(-1).levels]).toEqual([200, 200, 200, 0, 200, 200, 200]);
});
