import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palettes, type Palette } from './colors';
import { faces } from './type';

export function paperTheme(colors: Palette): MD3Theme {
  const base = colors === palettes.dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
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
  ...DefaultTheme,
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
