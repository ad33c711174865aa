import { watchLinks } from './linkSource';

// Links wait here from launch, so that one that arrives behind the lock is not lost.
const waiting: string[] = [];
let deliver: (() => void) | undefined;

watchLinks((url) => {
  // Development launches carry an address too, but only ours have a fragment.
  if (!/#./.test(url) || waiting.includes(url)) return;
  waiting.push(url);
  deliver?.();
});

/** Hands each link to `open` once, those that waited first. Returns how to stop. */
export function onIncomingLink(open: (url: string) => void): () => void {
  deliver = () => waiting.splice(0).forEach((url) => open(url));
  deliver();
  return () => {
    deliver = undefined;
  };
}
