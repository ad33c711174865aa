import { useEffect, useRef, useState } from 'react';
import type { Read } from '@/domain/scanner/identify';
import { createReadStream, type Verdict } from '@/domain/scanner/stream';

const HINT_AFTER_MS = 5000;

/** Sifts a camera's reads into verdicts while `isListening`, and notices when none come. */
export function useReadStream(isListening: boolean, onVerdict: (verdict: Verdict) => void) {
  const [stream] = useState(createReadStream);
  const [isStuck, setIsStuck] = useState(false);
  const lastSight = useRef(0);

  useEffect(() => {
    if (!isListening) return;
    lastSight.current = Date.now();
    stream.resume(Date.now());
    const watch = setInterval(
      () => setIsStuck(Date.now() - lastSight.current > HINT_AFTER_MS),
      500,
    );
    return () => {
      clearInterval(watch);
      setIsStuck(false);
    };
  }, [isListening, stream]);

  return {
    isStuck,
    /** Keeps a code that was typed or tapped from being read again while it stays in view. */
    hold: (text: string) => stream.hold(text, Date.now()),
    /** A camera takes a while to start, and that is not time out of sight. */
    onReady: () => stream.resume(Date.now()),
    onRead(read: Read) {
      if (!isListening) return;
      const verdict = stream.see(read, Date.now());
      lastSight.current = Date.now();
      if (verdict) onVerdict(verdict);
    },
  };
}
