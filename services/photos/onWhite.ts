import { blankBmp, readPng } from '@/domain/imageFiles';

const RGBA = 4;

export function isTransparent(file: Uint8Array) {
  const png = readPng(file);
  const hasGap = (row: Uint8Array) => row.some((byte, at) => at % RGBA === 3 && byte < 255);
  return png?.channels === RGBA && png.rows.some(hasGap);
}

/** The picture over white, as a BMP. */
export function onWhite(file: Uint8Array): Uint8Array | undefined {
  const png = readPng(file);
  if (png?.channels !== RGBA) return undefined;
  const bmp = blankBmp(png.width, png.rows.length, 3);
  png.rows.forEach((row, y) => {
    for (let from = 0, to = bmp.rowAt(y); from < row.length; from += RGBA) {
      const opacity = (row[from + 3] ?? 0) / 255;
      for (let channel = 2; channel >= 0; channel--) {
        bmp.file[to++] = 255.5 - (255 - (row[from + channel] ?? 0)) * opacity;
      }
    }
  });
  return bmp.file;
}
