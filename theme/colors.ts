const light = {
  page: '#FDFAF6',
  card: '#FFFFFF',
  tile: '#F5F0EA',
  brand: '#C0392B',
  onBrand: '#FFFFFF',
  brandTint: '#FDECEA',
  ink: '#1A1A2E',
  inkSoft: '#424751',
  inkHint: '#696E76',
  divider: '#E8E0D5',
  outline: '#A5865B',
  amber: '#964F11',
  success: '#19703E',
  error: '#BA2617',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  page: '#0F0E11',
  card: '#1A1820',
  tile: '#242130',
  brand: '#E2685F',
  onBrand: '#0F0E11',
  brandTint: '#3D1F1D',
  ink: '#F1EEE9',
  inkSoft: '#DBE1EA',
  inkHint: '#828A97',
  divider: '#2D2B38',
  outline: '#6D6988',
  amber: '#F59E0B',
  success: '#34D399',
  error: '#F87171',
};

export const palettes = { light, dark };

/** Scanners want dark on light, whatever the theme. */
export const qrColors = { ink: '#000000', paper: '#FFFFFF' };

/** Drawn over the camera's picture, whatever the theme. */
export const cameraColors = { blank: '#0F0E11', mark: '#FFFFFF', veil: 'rgba(0, 0, 0, 0.35)' };
