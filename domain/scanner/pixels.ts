export type Size = { width: number; height: number };
/** RGBA, as a canvas gives it. */
export type Pixels = Size & { data: Uint8ClampedArray<ArrayBuffer> };
/** One brightness a pixel, from 0 to 255. */
export type Grey = Size & { levels: Float32Array };

export const brightness = (red = 0, green = 0, blue = 0) => 0.3 * red + 0.59 * green + 0.11 * blue;

export function toGrey({ data, width, height }: Pixels): Grey {
  const levels = new Float32Array(width * height);
  for (let i = 0; i < levels.length; i++) {
    levels[i] = brightness(data[4 * i], data[4 * i + 1], data[4 * i + 2]);
  }
  return { levels, width, height };
}

export function toPixels({ levels, width, height }: Grey): Pixels {
  const data = new Uint8ClampedArray(4 * levels.length).fill(255);
  for (let i = 0; i < levels.length; i++) {
    data[4 * i] = data[4 * i + 1] = data[4 * i + 2] = levels[i] ?? 0;
  }
  return { data, width, height };
}
