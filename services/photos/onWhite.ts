import { Inflate } from 'pako';

// Reads only what the phones' own encoders write for a picture with an alpha channel: 8-bit RGBA,
// not interlaced. The PNG libraries on npm need Node's streams or a decoder that Hermes lacks.

const RGBA = 4;
const IDAT = 0x49444154;
const BMP_HEADER = 54;

function paeth(left: number, up: number, corner: number) {
  const fromLeft = Math.abs(up - corner);
  const fromUp = Math.abs(left - corner);
  const fromCorner = Math.abs(left + up - 2 * corner);
  if (fromLeft <= fromUp && fromLeft <= fromCorner) return left;
  return fromUp <= fromCorner ? up : corner;
}

function unfilter(filter: number | undefined, row: Uint8Array, above: Uint8Array) {
  for (let at = 0; filter && at < row.length; at++) {
    const left = row[at - RGBA] ?? 0;
    const up = above[at] ?? 0;
    const guess =
      filter === 1
        ? left
        : filter === 2
          ? up
          : filter === 3
            ? (left + up) >> 1
            : paeth(left, up, above[at - RGBA] ?? 0);
    row[at] = (row[at] ?? 0) + guess;
  }
}

/** The picture's rows of RGBA bytes, top first. None for another kind of PNG. */
function rowsOf(png: Uint8Array): Uint8Array[] {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  if (png[24] !== 8 || png[25] !== 6 || png[28] !== 0) return [];
  const inflater = new Inflate();
  for (let at = 8; at < png.length; at += view.getUint32(at) + 12) {
    if (view.getUint32(at + 4) !== IDAT) continue;
    inflater.push(png.subarray(at + 8, at + 8 + view.getUint32(at)));
  }
  const data = inflater.result;
  const stride = view.getUint32(16) * RGBA + 1;
  const rows: Uint8Array[] = [];
  for (let at = 0; at < data.length; at += stride) {
    const row = data.subarray(at + 1, at + stride);
    unfilter(data[at], row, rows.at(-1) ?? new Uint8Array(stride));
    rows.push(row);
  }
  return rows;
}

export const isTransparent = (png: Uint8Array) =>
  rowsOf(png).some((row) => row.some((byte, at) => at % RGBA === 3 && byte < 255));

/** The picture over white, as a 24-bit BMP, which needs no compressing. */
export function onWhite(png: Uint8Array): Uint8Array | undefined {
  const rows = rowsOf(png).reverse();
  if (!rows[0]) return undefined;
  const width = rows[0].length / RGBA;
  const stride = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER + stride * rows.length);
  const header = new DataView(bmp.buffer);
  bmp.set([0x42, 0x4d]);
  // The file's size, nothing, where the pixels start, the info's size, the sides, and 1 plane of 24 bits.
  [bmp.length, 0, BMP_HEADER, 40, width, rows.length, 0x180001].forEach((word, index) =>
    header.setUint32(2 + 4 * index, word, true),
  );
  rows.forEach((row, y) => {
    for (let from = 0, to = BMP_HEADER + y * stride; from < row.length; from += RGBA) {
      const opacity = (row[from + 3] ?? 0) / 255;
      for (let channel = 2; channel >= 0; channel--) {
        bmp[to++] = 255.5 - (255 - (row[from + channel] ?? 0)) * opacity;
      }
    }
  });
  return bmp;
}
