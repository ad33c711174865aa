import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

const DURATION = 280;
const RISE = 12;
/** Never blank, so that a launch shows its content on the first frame. */
const FIRST_OPACITY = 0.2;

/** Fades its content into place when it first shows. Reanimated would slow the launch. */
export function Entrance({ style, ...view }: ViewProps) {
  const [opacity] = useState(() => new Animated.Value(FIRST_OPACITY));
  const [translateY] = useState(() =>
    opacity.interpolate({ inputRange: [FIRST_OPACITY, 1], outputRange: [RISE, 0] }),
  );
  useEffect(() => {
    const enter = (isInstant: boolean) =>
      Animated.timing(opacity, {
        toValue: 1,
        duration: isInstant ? 0 : DURATION,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    AccessibilityInfo.isReduceMotionEnabled().then(enter, () => enter(true));
  }, [opacity]);
  return <Animated.View {...view} style={[style, { opacity, transform: [{ translateY }] }]} />;
}
