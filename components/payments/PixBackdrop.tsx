import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

/** Premium's decoration: a warm gradient under a lattice of diamonds. */
export function PixBackdrop() {
  const colors = usePalette();
  // In a browser, ids are shared by all the screens in the stack.
  const id = useId().replace(/\W/g, '');
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={`${id}glow`} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.brand} />
          <Stop offset="1" stopColor={colors.amber} />
        </LinearGradient>
        <Pattern id={`${id}lattice`} width={32} height={32} patternUnits="userSpaceOnUse">
          <Path
            d="M16 2 30 16 16 30 2 16Z"
            fill="none"
            stroke={colors.onBrand}
            strokeOpacity={0.14}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id}glow)`} />
      <Rect width="100%" height="100%" fill={`url(#${id}lattice)`} />
    </Svg>
  );
}
