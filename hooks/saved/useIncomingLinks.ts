import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { readLinks } from '@/domain/share';
import { onArrival } from '@/services/incomingLinks';
import type { Arrival } from '@/services/linkSource';
import { useIsLocked } from '../lock/useLock';
import { useStack } from '../useStack';

function holdsOurLinks(text: string) {
  const links = readLinks(text);
  return links.ok || links.reason !== 'notALink';
}

function screenFor(arrival: Arrival) {
  if (arrival.kind === 'file') return StackActions.push('Statement', { sharedUri: arrival.uri });
  const { kind, text } = arrival;
  const isOurs = kind === 'link' || holdsOurLinks(text);
  return StackActions.push(isOurs ? 'OpenLink' : 'AddShared', { text });
}

/** Opens deep links, and what other apps share with this one, once the app is unlocked. */
export function useIncomingLinks() {
  const stack = useStack();
  const isLocked = useIsLocked();
  useEffect(() => {
    if (isLocked) return;
    return onArrival((arrival) => stack.dispatch(screenFor(arrival)));
  }, [isLocked, stack]);
}
