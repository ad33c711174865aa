import { useEffect, useEffectEvent } from 'react';
import type * as Phone from './useTypedKeys';

export const useTypedKeys: typeof Phone.useTypedKeys = (onKey) => {
  const onKeyDown = useEffectEvent(({ key, target }: KeyboardEvent) => {
    // Enter on a focused button presses that button.
    if (key !== 'Enter' || target === document.body) onKey(key);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    addEventListener('keydown', listener);
    return () => removeEventListener('keydown', listener);
  }, []);
};
