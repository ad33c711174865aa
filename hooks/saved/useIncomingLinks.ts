import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { onIncomingLink } from '@/services/incomingLinks';
import { useIsLocked } from '../lock/useLock';
import { useStack } from '../useStack';

/** Opens deep links, once the app is unlocked. */
export function useIncomingLinks() {
  const stack = useStack();
  const isLocked = useIsLocked();
  useEffect(() => {
    if (isLocked) return;
    return onIncomingLink((text) => stack.dispatch(StackActions.push('OpenLink', { text })));
  }, [isLocked, stack]);
}
