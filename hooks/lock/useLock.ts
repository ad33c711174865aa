import { useSyncExternalStore } from 'react';
import { appLock } from '@/services/appLock';

export const useLock = () => useSyncExternalStore(appLock.subscribe, appLock.getState);

/** True while the lock covers the app: stop cameras and hold incoming links until it is false. */
export const useIsLocked = () =>
  useSyncExternalStore(appLock.subscribe, () =>
    ['locked', 'away'].includes(appLock.getState().status),
  );
