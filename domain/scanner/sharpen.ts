import { toGrey, type Pixels } from './pixels';

type Line = { start: number; step: number; count: number };

const STRENGTH = 2;

/** Replaces each of `count` values, `step` apart, with the mean of those within `radius`. */
function blurLine(from: Float32Array, to: Float32Array, line: Line, radius: number) {
  const { start, step, count } = line;
  const at = (index: number) => from[start + Math.min(Math.max(index, 0), count - 1) * step] ?? 0;
  let sum = 0;
  for (let index = -radius; index <= radius; index++) sum += at(index);
  for (let index = 0; index < count; index++) {
    to[start + index * step] = sum / (2 * radius + 1);
    sum += at(index + radius + 1) - at(index - radius);
  }
}

/** An unsharp mask over RGBA pixels, in place and in grey. It restores bars that blur merged. */
export function sharpen(pixels: Pixels, radius: number) {
  const { data, width, height } = pixels;
  const grey = toGrey(pixels).levels;
  const across = new Float32Array(grey.length);
  const blurred = new Float32Array(grey.length);
  for (let y = 0; y < height; y++)
    blurLine(grey, across, { start: y * width, step: 1, count: width }, radius);
  for (let x = 0; x < width; x++)
    blurLine(across, blurred, { start: x, step: width, count: height }, radius);
  for (let i = 0; i < grey.length; i++) {
    const value = (1 + STRENGTH) * (grey[i] ?? 0) - STRENGTH * (blurred[i] ?? 0);
    data[4 * i] = data[4 * i + 1] = data[4 * i + 2] = value;
  }
}
