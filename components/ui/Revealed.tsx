import { createContext, use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/metrics';

/** Scrolls until `part` shows, with `clearance` below it. */
export type Reveal = (
  part: Pick<View, 'measureLayout'> | null,
  how: { clearance: number; animated: boolean },
) => void;

export const RevealContext = createContext<Reveal | undefined>(undefined);

/** The library undoes any scrolling while a sheet slides to its new height. */
const SETTLE_MS = 450;

/** Part of a sheet that scrolls into view each time `cues` rises above 0. */
export function Revealed({ cues, children }: { cues: number; children: ReactNode }) {
  const part = useRef<View>(null);
  const reveal = use(RevealContext);
  const clearance = useSafeAreaInsets().bottom + space.gutter;
  const animated = !useReducedMotion();
  const show = useEffectEvent(() => reveal?.(part.current, { clearance, animated }));
  useEffect(() => {
    if (cues === 0) return;
    const timer = setTimeout(() => show(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [cues]);
  return (
    <View ref={part} collapsable={false}>
      {children}
    </View>
  );
}
