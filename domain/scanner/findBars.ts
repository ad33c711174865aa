import { toGrey, type Pixels } from './pixels';

const TILE = 48;

/** The point, as shares of the width and height, and the clockwise turn that sets the bars upright. */
export type Bars = { centre: { x: number; y: number }; degrees: number };

/** Bars are where many strong edges run the same way: the tile with the most one-sided structure tensor. */
export function findBars(pixels: Pixels): Bars {
  const { width, height } = pixels;
  const grey = toGrey(pixels).levels;
  const at = (index: number) => grey[index] ?? 0;
  let best = { centre: { x: 0.5, y: 0.5 }, degrees: 0 };
  let bestStrength = 0;

  for (let top = 0; top + TILE < height; top += TILE / 2) {
    for (let left = 0; left + TILE < width; left += TILE / 2) {
      let [straight, diagonal] = [0, 0];
      for (let y = top; y < top + TILE; y++) {
        for (let i = y * width + left; i < y * width + left + TILE; i++) {
          const dx = at(i + 1) - at(i) + at(i + width + 1) - at(i + width);
          const dy = at(i + width) - at(i) + at(i + width + 1) - at(i + 1);
          straight += dx * dx - dy * dy;
          diagonal += 2 * dx * dy;
        }
      }
      const strength = Math.hypot(straight, diagonal);
      if (strength <= bestStrength) continue;
      bestStrength = strength;
      best = {
        centre: { x: (left + TILE / 2) / width, y: (top + TILE / 2) / height },
        degrees: (-Math.atan2(diagonal, straight) * 90) / Math.PI,
      };
    }
  }
  return best;
}
