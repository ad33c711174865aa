import { sharpen } from './sharpen';

function sharpened(row) {
  const data = Uint8ClampedArray.from([...row, ...row].flatMap((grey) => [grey, grey, grey, 255]));
  sharpen({ data, width: row.length, height: 2 }, 1);
  return row.map((_, x) => data[4 * x]);
}

test('a faint bar gains contrast', () => {
  expect(sharpened([150, 150, 120, 150, 150])).toEqual([150, 170, 80, 170, 150]);
});

test('an even grey is unchanged up to the edges', () => {
  expect(sharpened([90, 90, 90])).toEqual([90, 90, 90]);
});
