import { blankBmp, readPng } from '../imageFiles';
import { brightness, type Grey } from './pixels';

export function fromPng(file: Uint8Array): Grey {
  const png = readPng(file);
  if (!png) throw new Error('An unexpected kind of PNG.');
  const { width, channels, rows } = png;
  const levels = new Float32Array(width * rows.length);
  rows.forEach((row, y) => {
    for (let x = 0, i = 0; x < width; x++, i += channels) {
      levels[y * width + x] = brightness(row[i], row[i + 1], row[i + 2]);
    }
  });
  return { levels, width, height: rows.length };
}

export function toBmp({ levels, width, height }: Grey): Uint8Array {
  const { file, rowAt } = blankBmp(width, height, 1);
  for (let y = 0; y < height; y++) file.set(levels.subarray(y * width, (y + 1) * width), rowAt(y));
  return file;
}
