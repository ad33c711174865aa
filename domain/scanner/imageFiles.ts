import { inflate } from 'pako';
import { brightness, type Grey } from './pixels';

// A phone hands pictures over only as files. These two formats are the way to its pixels and back.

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
  const packed = new Uint8Array(file.length);
  let size = 0;
  for (let at = 8; at + 8 <= file.length; at += view.getUint32(at) + 12) {
    if (view.getUint32(at + 4) !== IDAT) continue;
    const chunk = file.subarray(at + 8, at + 8 + view.getUint32(at));
    packed.set(chunk, size);
    size += chunk.length;
  }
  return inflate(packed.subarray(0, size));
}

/** Reads the PNG that Android writes: 8-bit RGB or RGBA, not interlaced. Throws on any other. */
export function fromPng(file: Uint8Array): Grey {
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  const channels = CHANNELS[view.getUint8(25)];
  if (!channels || file[24] !== 8 || file[28] !== 0) throw new Error('An unexpected kind of PNG.');
  const bytes = pixelData(file, view);
  const stride = width * channels + 1;
  if (bytes.length !== stride * height) throw new Error('A damaged PNG.');

  const levels = new Float32Array(width * height);
  let above: Uint8Array = new Uint8Array(0);
  for (let y = 0; y < height; y++) {
    const predict = PREDICTORS[bytes[y * stride] ?? 0];
    if (!predict) throw new Error('A damaged PNG.');
    const row = bytes.subarray(y * stride + 1, (y + 1) * stride);
    for (let i = 0; i < row.length; i++) {
      const before = i - channels;
      row[i] = (row[i] ?? 0) + predict(row[before] ?? 0, above[i] ?? 0, above[before] ?? 0);
    }
    for (let x = 0, i = 0; x < width; x++, i += channels) {
      const opacity = channels === 4 ? (row[i + 3] ?? 0) / 255 : 1;
      levels[y * width + x] = 255 - opacity * (255 - brightness(row[i], row[i + 1], row[i + 2]));
    }
    above = row;
  }
  return { levels, width, height };
}

const PALETTE_AT = 54;
const PIXELS_AT = PALETTE_AT + 4 * 256;

/** An 8-bit BMP, which needs no compression and no checksum. */
export function toBmp({ levels, width, height }: Grey): Uint8Array {
  const stride = 4 * Math.ceil(width / 4);
  const file = new Uint8Array(PIXELS_AT + stride * height);
  const view = new DataView(file.buffer);
  file.set([0x42, 0x4d]);
  // The file's size, a reserved zero, where the pixels start, the header's size, and the sides.
  [file.length, 0, PIXELS_AT, 40, width, height].forEach((value, index) =>
    view.setUint32(2 + 4 * index, value, true),
  );
  // One plane of 8 bits.
  file.set([1, 0, 8, 0], 26);
  for (let grey = 0; grey < 256; grey++) file.set([grey, grey, grey], PALETTE_AT + 4 * grey);
  for (let y = 0; y < height; y++) {
    file.set(levels.subarray(y * width, (y + 1) * width), PIXELS_AT + (height - 1 - y) * stride);
  }
  return file;
}
