import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/metrics';

const FAB_CLEARANCE = 88;

/** What stays in sight below a focused field: room for its hint or error. */
export const KEYBOARD_CLEARANCE = 64;

/** The home bar's height, except on a tab, where the tab bar already clears it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The padding of scrolling content, whose end clears the floating button. */
export const useContentPadding = () => ({
  paddingHorizontal: space.gutter,
  paddingBottom: useBottomInset() + FAB_CLEARANCE,
});

/** Whether this is one of the smallest phones, where a header gives up some of its size. */
export const useIsNarrow = () => useWindowDimensions().width < 360;
