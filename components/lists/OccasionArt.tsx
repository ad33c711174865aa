import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/colors';
import { ART_STYLE, OCCASION_ART } from '@/theme/occasionArt';
import type { Occasion } from '@/types/fields';

type Props = { occasion: Occasion; size: number; tone?: Tone };

/** An occasion's drawing. Decoration only. */
export function OccasionArt({ occasion, size, tone = 'onBrand' }: Props) {
  const color = usePalette()[tone];
  const { wash, line } = OCCASION_ART[occasion];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={ART_STYLE.viewBox}>
        <Path d={wash} fill={color} fillOpacity={ART_STYLE.washOpacity} />
        <Path
          d={line}
          fill="none"
          stroke={color}
          strokeWidth={ART_STYLE.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
