import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to `onBack`, in place of leaving the screen. */
export function useBackButton(onBack: () => void, isWanted = true) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isWanted) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => back.remove();
  }, [isWanted]);
}
