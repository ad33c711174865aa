import { DefaultTheme as navigationBase, type Theme } from '@react-navigation/native';
// MD3LightTheme and MD3DarkTheme would bundle all of Paper: its Babel plugin does not know them.
import { configureFonts, DefaultTheme as base } from 'react-native-paper';
import { palettes, type Palette } from './colors';
import { faces } from './type';

export function paperTheme(colors: Palette) {
  return {
    ...base,
    dark: colors === palettes.dark,
    fonts: configureFonts({ config: { fontFamily: faces.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.brand,
      onPrimary: colors.onBrand,
      primaryContainer: colors.brandTint,
      onPrimaryContainer: colors.brand,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.tile,
      onSurface: colors.ink,
      onSurfaceVariant: colors.inkSoft,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
    },
  };
}

export const navigationTheme = (colors: Palette): Theme => ({
  ...navigationBase,
  dark: colors === palettes.dark,
  colors: {
    primary: colors.brand,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.divider,
    notification: colors.brand,
  },
});
