import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsLocked } from '../lock/useLock';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False under another screen, in the background and behind the lock. */
export function useIsInFront() {
  const isAway = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === 'background',
  );
  const isLocked = useIsLocked();
  return useIsFocused() && !isAway && !isLocked;
}
