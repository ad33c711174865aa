import fc from 'fast-check';
import { PNG } from 'pngjs';
import { fromPng, toBmp } from './greyFiles';
import { toGrey } from './pixels';

const side = fc.integer({ min: 1, max: 12 });
const picture = fc.tuple(side, side).chain(([width, height]) => {
  const length = 4 * width * height;
  return fc.uint8Array({ minLength: length, maxLength: length }).map((bytes) => ({
    width,
    height,
    data: Buffer.from(bytes.map((byte, at) => (at % 4 === 3 ? 255 : byte))),
  }));
});

test('a PNG reads as its pixels, with or without alpha and under every filter', () => {
  fc.assert(
    fc.property(picture, fc.constantFrom(2, 6), fc.nat(4), (pixels, colorType, filterType) => {
      const { levels } = fromPng(PNG.sync.write({ ...pixels }, { colorType, filterType }));
      expect([...levels]).toEqual([...toGrey(pixels).levels].map((level) => expect.closeTo(level)));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a damaged PNG throws, or gives a whole picture', () => {
  fc.assert(
    fc.property(picture, fc.nat(), fc.nat(255), (pixels, at, byte) => {
      const file = PNG.sync.write({ ...pixels });
      file[at % file.length] = byte;
      let grey;
      try {
        grey = fromPng(file);
      } catch {
        return;
      }
      expect(grey.levels).toHaveLength(pixels.width * pixels.height);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a BMP holds its rows from the bottom up, padded to four bytes', () => {
  const file = Buffer.from(
    toBmp({ levels: Float32Array.of(1, 2, 3, 4, 5, 6), width: 3, height: 2 }),
  );
  expect(file.toString('latin1', 0, 2)).toBe('BM');
  expect([2, 18, 22].map((at) => file.readUInt32LE(at))).toEqual([file.length, 3, 2]);
  expect([...file.subarray(file.readUInt32LE(10))]).toEqual([4, 5, 6, 0, 1, 2, 3, 0]);
});
