/**
 * Runs `work` once the next frame is on screen, and returns how to call it off. An effect alone
 * is not enough: on a slow phone Preact stops waiting for the frame and runs it first.
 */
export function afterPaint(work: () => void) {
  let isWanted = true;
  requestAnimationFrame(() => setTimeout(() => isWanted && work()));
  return () => {
    isWanted = false;
  };
}
