import { useWindowDimensions } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import type { ToastSpot } from '@/hooks/useDialogs';
import { space } from '@/theme/metrics';
import { useKeyboardState } from '../ui/keyboard';

const MOTION = { enter: FadeIn.duration(200), exit: FadeOut.duration(150) };

/** Holds the toast at `spot`, and above the keyboard. */
export function ToastLayer({ spot, toastHeight }: { spot: ToastSpot; toastHeight: number }) {
  const { top } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const aboveKeyboard = useWindowDimensions().height - keyboard - space.tight;
  const { floor, right } =
    spot === 'top' ? { floor: top + space.hair + toastHeight, right: space.gutter } : spot;
  return (
    <Toaster
      position="bottom-center"
      positionerStyle={{
        top: 0,
        height: Math.min(floor, aboveKeyboard),
        left: space.gutter,
        right,
        width: 'auto',
      }}
      swipeToDismissDirection="left"
      animation={MOTION}
      // iOS's window overlay would show above the lock.
      fullWindowOverlay={false}
    />
  );
}
