import { Inflate } from 'pako';

// A phone hands pictures over only as files, and these two formats are the way to its pixels and
// back. The PNG libraries on npm need Node's streams or a text decoder that Hermes lacks.

const CHANNELS: Record<number, number> = { 2: 3, 6: 4 };
const IDAT = 0x49444154;

function paeth(left: number, up: number, corner: number) {
  const guess = left + up - corner;
  const toLeft = Math.abs(guess - left);
  const toUp = Math.abs(guess - up);
  const toCorner = Math.abs(guess - corner);
  if (toLeft <= toUp && toLeft <= toCorner) return left;
  return toUp <= toCorner ? up : corner;
}

/** By a row's filter number: what its bytes are differences from. */
const PREDICTORS: (typeof paeth)[] = [
  () => 0,
  (left) => left,
  (_left, up) => up,
  (left, up) => (left + up) >> 1,
  paeth,
];

function pixelData(file: Uint8Array, view: DataView): Uint8Array {
  const inflater = new Inflate();
  for (let at = 8; at + 8 <= file.length; at += view.getUint32(at) + 12) {
    if (view.getUint32(at + 4) !== IDAT) continue;
    inflater.push(file.subarray(at + 8, at + 8 + view.getUint32(at)));
  }
  return inflater.result;
}

/** Rows of RGB or RGBA bytes, top first. Absent unless it is 8-bit and not interlaced, as phones write. */
export function readPng(file: Uint8Array) {
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const channels = CHANNELS[file[25] ?? 0];
  if (!channels || file[24] !== 8 || file[28] !== 0) return undefined;
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  const bytes = pixelData(file, view);
  const stride = width * channels + 1;
  if (bytes.length !== stride * height) throw new Error('A damaged PNG.');

  const rows: Uint8Array[] = [];
  for (let at = 0; at < bytes.length; at += stride) {
    const predict = PREDICTORS[bytes[at] ?? 0];
    if (!predict) throw new Error('A damaged PNG.');
    const row = bytes.subarray(at + 1, at + stride);
    const above = rows.at(-1) ?? [];
    for (let i = 0; i < row.length; i++) {
      const before = i - channels;
      row[i] = (row[i] ?? 0) + predict(row[before] ?? 0, above[i] ?? 0, above[before] ?? 0);
    }
    rows.push(row);
  }
  return { width, channels, rows };
}

const BMP_HEADER = 54;

/**
 * A BMP, which needs no compression and no checksum, for the caller to paint. A pixel is one byte
 * of grey, or three of blue, green and red. `rowAt(y)` is where a row starts, counting from the top.
 */
export function blankBmp(width: number, height: number, channels: 1 | 3) {
  const greys = channels === 1 ? 256 : 0;
  const start = BMP_HEADER + 4 * greys;
  const stride = 4 * Math.ceil((width * channels) / 4);
  const file = new Uint8Array(start + stride * height);
  const view = new DataView(file.buffer);
  file.set([0x42, 0x4d]);
  // The file's size, a reserved zero, where the pixels start, the header's size, and the sides.
  [file.length, 0, start, 40, width, height].forEach((value, index) =>
    view.setUint32(2 + 4 * index, value, true),
  );
  // One plane, and the bits of a pixel.
  file.set([1, 0, 8 * channels, 0], 26);
  for (let grey = 0; grey < greys; grey++) file.set([grey, grey, grey], BMP_HEADER + 4 * grey);
  return { file, rowAt: (y: number) => start + (height - 1 - y) * stride };
}
