import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = {
  duration: 280,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};
const RISE = 12;
/** Never blank, so that a launch shows its content on the first frame. */
const FIRST_OPACITY = 0.2;

/**
 * Fades its content into place when it first shows. Reanimated's own `entering` would keep it
 * visible in a browser once its screen is hidden.
 */
export function Entrance({ style, ...view }: ViewProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);
  const motion = useAnimatedStyle(() => ({
    opacity: FIRST_OPACITY + (1 - FIRST_OPACITY) * progress.get(),
    transform: [{ translateY: RISE * (1 - progress.get()) }],
  }));
  return <Animated.View {...view} style={[style, motion]} />;
}
