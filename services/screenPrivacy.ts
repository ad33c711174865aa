import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;
const holders = new Set<string>();

// Android's secure flag blanks the app switcher too; iOS needs a blur of its own, set only once.
const isOnlyHolderOnIos = () => Platform.OS === 'ios' && holders.size === 1;

/**
 * Hides the screen from the app switcher and from screenshots until the returned function is
 * called. Each holder has its own key, and the screen stays hidden while any of them holds it.
 */
export function keepScreenPrivate(key: string): () => void {
  holders.add(key);
  ScreenCapture.preventScreenCaptureAsync(key).catch(console.warn);
  if (isOnlyHolderOnIos()) {
    ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR).catch(console.warn);
  }

  return () => {
    if (!holders.has(key)) return;
    if (isOnlyHolderOnIos()) ScreenCapture.disableAppSwitcherProtectionAsync().catch(console.warn);
    holders.delete(key);
    ScreenCapture.allowScreenCaptureAsync(key).catch(console.warn);
  };
}
