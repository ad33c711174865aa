import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from '@/theme/colors';

export const PaletteContext = createContext<Palette>(palettes.light);

export const usePalette = () => use(PaletteContext);

/** Makes a hook that gives the style sheet of the current theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(make: (colors: Palette) => T) {
  const sheets = new Map<Palette, T>();
  return function useStyles(): T {
    const colors = usePalette();
    const sheet = sheets.get(colors) ?? StyleSheet.create(make(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
