import type { Grey } from './pixels';

const [DARKEST, LIGHTEST] = [-1, 1];

/** Each pixel becomes the darkest or lightest of itself and its two neighbours `step` away. */
function extremeAlong(levels: Float32Array, step: number, sign: number): Float32Array {
  const result = levels.slice();
  for (let i = step; i < levels.length - step; i++) {
    const before = sign * (levels[i - step] ?? 0);
    const after = sign * (levels[i + step] ?? 0);
    result[i] = sign * Math.max(before, sign * (levels[i] ?? 0), after);
  }
  return result;
}

/**
 * Reprints a picture with more or less ink. At a spread of 1 every bar grows by a pixel on each
 * side, and at -1 it shrinks by one.
 */
export function reprinter({ levels, width, height }: Grey): (spread: number) => Grey {
  const around = (sign: number) => extremeAlong(extremeAlong(levels, 1, sign), width, sign);
  const [thick, thin] = [around(DARKEST), around(LIGHTEST)];
  return (spread) => {
    const [target, weight] = [spread > 0 ? thick : thin, Math.abs(spread)];
    const mixed = new Float32Array(levels.length);
    for (let i = 0; i < mixed.length; i++) {
      mixed[i] = (1 - weight) * (levels[i] ?? 0) + weight * (target[i] ?? 0);
    }
    return { levels: mixed, width, height };
  };
}
