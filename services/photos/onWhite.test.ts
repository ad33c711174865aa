import { PNG } from 'pngjs';
import { isTransparent, onWhite } from './onWhite';

const png = (pixels, options) =>
  PNG.sync.write({ width: 3, height: 2, data: Buffer.from(pixels.flat()) }, options);
const [RED, CLEAR, HALF_BLUE] = [
  [200, 10, 20, 255],
  [0, 0, 0, 0],
  [0, 0, 255, 128],
];

test.each([0, 1, 2, 3, 4])('paints a picture with row filter %i over white', (filterType) => {
  const picture = png([RED, CLEAR, HALF_BLUE, CLEAR, RED, RED], { filterType });
  expect(isTransparent(picture)).toBe(true);
  const bmp = Buffer.from(onWhite(picture));
  expect([bmp.toString('latin1', 0, 2), bmp.readUInt32LE(2), bmp.readUInt32LE(10)]).toEqual([
    'BM',
    78,
    54,
  ]);
  expect([bmp.readInt32LE(18), bmp.readInt32LE(22), bmp.readUInt16LE(28)]).toEqual([3, 2, 24]);
  // Bottom row first, blue before red, each row padded to four bytes.
  expect(bmp.subarray(54).toString('hex')).toBe(
    'ffffff140ac8140ac8000000' + '140ac8ffffffff7f7f000000',
  );
});

test('an opaque picture needs nothing', () => {
  expect(isTransparent(png(Array(6).fill(RED)))).toBe(false);
  expect(isTransparent(png(Array(6).fill(RED), { colorType: 2 }))).toBe(false);
});
