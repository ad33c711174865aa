import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/colors';

type Props = { percent: number; label: string; tone?: Tone };

export function Meter({ percent, label, tone = 'brand' }: Props) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  const width = useAnimatedStyle(() => ({ width: withSpring(`${percent}%` as const) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor }, width]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: 4 },
}));
