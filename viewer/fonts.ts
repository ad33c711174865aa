import { faces } from '../theme/type';

/** The app's typefaces. The build writes each beside the page, as `<file>.woff2`. */
export const FONTS = [
  { family: 'Fraunces', weight: '700', file: faces.heading },
  { family: 'DM Sans', weight: '400', file: faces.regular },
  { family: 'DM Sans', weight: '700', file: faces.bold },
];
