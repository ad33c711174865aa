import type { Grey } from './pixels';

type Extreme = (a: number, b: number, c: number) => number;

function extremeAlong(levels: Float32Array, step: number, extreme: Extreme): Float32Array {
  const result = new Float32Array(levels.length);
  for (let i = 0; i < levels.length; i++) {
    const own = levels[i] ?? 0;
    result[i] = extreme(own, levels[i - step] ?? own, levels[i + step] ?? own);
  }
  return result;
}

/**
 * Reprints a picture with more or less ink. At a spread of 1 every bar grows by a pixel on each
 * side, and at -1 it shrinks by one.
 */
export function reprinter({ levels, width, height }: Grey): (spread: number) => Grey {
  const around = (extreme: Extreme) =>
    extremeAlong(extremeAlong(levels, 1, extreme), width, extreme);
  const [thick, thin] = [around(Math.min), around(Math.max)];
  return (spread) => {
    const [target, weight] = [spread > 0 ? thick : thin, Math.abs(spread)];
    const mixed = new Float32Array(levels.length);
    for (let i = 0; i < mixed.length; i++) {
      mixed[i] = (1 - weight) * (levels[i] ?? 0) + weight * (target[i] ?? 0);
    }
    return { levels: mixed, width, height };
  };
}
