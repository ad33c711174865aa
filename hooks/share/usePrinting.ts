import { useEffect, useRef, useState } from 'react';
import { thumbnailsOf } from '@/services/photos/thumbnails';
import { printHtml } from '@/services/print';
import type { Gift } from '@/types/gift';
import { useHandOff } from '../useHandOff';

/** Prepares the gifts' photos and opens the print dialog. Leaving cancels the preparation. */
export function usePrinting(gifts: readonly Gift[]) {
  const { attempt } = useHandOff();
  /** Undefined while no photos are being prepared. */
  const [percent, setPercent] = useState<number>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function print(pageWith: (thumbnails: Map<number, string>) => string) {
    const { signal } = (running.current = new AbortController());
    // In steps of 5, so that drawing the bar costs little beside the work.
    const onProgress = (done: number, total: number) =>
      signal.aborted || setPercent(5 * Math.floor((20 * done) / total));
    return attempt(async () => {
      const thumbnails = await thumbnailsOf(gifts, { signal, onProgress }).finally(() =>
        setPercent(undefined),
      );
      return !signal.aborted && printHtml(pageWith(thumbnails));
    });
  }

  function cancel() {
    running.current?.abort();
    setPercent(undefined);
  }

  return { print, cancel, percent };
}
