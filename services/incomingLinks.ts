import { watchArrivals, type Arrival } from './linkSource';

// Links and shares wait here from launch, so that one that arrives behind the lock is not lost.
const waiting = new Map<string | null, Arrival>();
let deliver: (() => void) | undefined;

const checkLaunch = watchArrivals((arrival) => {
  // Development launches carry an address too, but only ours have a fragment.
  if (arrival.kind === 'link' && !/#./.test(arrival.text)) return;
  waiting.set(arrival.kind === 'file' ? arrival.uri : arrival.text, arrival);
  deliver?.();
});

/** Hands each arrival to `open` once, those that waited first. Returns how to stop. */
export function onArrival(open: (arrival: Arrival) => void): () => void {
  function deliverHere() {
    const arrivals = [...waiting.values()];
    waiting.clear();
    arrivals.forEach((arrival) => open(arrival));
  }
  deliver = deliverHere;
  deliverHere();
  checkLaunch().catch(console.warn);
  // Android may mount a new activity's screens before the old one's are gone.
  return () => {
    if (deliver === deliverHere) deliver = undefined;
  };
}
