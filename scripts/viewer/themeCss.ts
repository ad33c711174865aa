import { palettes, qrColors } from '../../theme/colors';
import { radius, size, space } from '../../theme/metrics';

const declare = (tokens: Record<string, string | number>, suffix = '') =>
  Object.entries(tokens)
    .map(([name, value]) => `--${name}${suffix}:${value}${typeof value === 'number' ? 'px' : ''};`)
    .join('');

/** The app's tokens as custom properties. Paper is always light. */
export const themeCss = `
  :root {
    ${declare({ ...palettes.light, qrInk: qrColors.ink, qrPaper: qrColors.paper })}
    ${declare({ ...space, touch: size.touch, field: size.field })}
    ${declare(radius, 'Radius')}
  }
  @media screen and (prefers-color-scheme: dark) {
    :root { color-scheme: dark; ${declare(palettes.dark)} }
  }`;
