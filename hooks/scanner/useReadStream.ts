import { useEffect, useRef, useState } from 'react';
import type { Code, Read } from '@/domain/scanner/identify';
import { createReadStream } from '@/domain/scanner/stream';

const HINT_AFTER_MS = 5000;
/** Long enough to lower the phone and tap. */
const CHOICES_STAY_MS = 5000;

const textsOf = (codes?: Code[]) => codes?.map(({ text }) => text).join();

/** Sifts a camera's reads into codes and choices while `isListening`, and notices when none come. */
export function useReadStream(isListening: boolean, onCode: (code: Code) => void) {
  const [stream] = useState(createReadStream);
  const [isStuck, setIsStuck] = useState(false);
  const [choices, setChoices] = useState<Code[]>();
  const last = useRef({ sight: 0, choice: 0 });

  useEffect(() => {
    if (!isListening) return;
    last.current.sight = Date.now();
    stream.resume(Date.now());
    const watch = setInterval(() => {
      setIsStuck(Date.now() - last.current.sight > HINT_AFTER_MS);
      if (Date.now() - last.current.choice > CHOICES_STAY_MS) setChoices(undefined);
    }, 500);
    return () => {
      clearInterval(watch);
      setIsStuck(false);
      setChoices(undefined);
    };
  }, [isListening, stream]);

  return {
    isStuck,
    choices,
    /** Keeps a code that was typed or tapped from being read again while it stays in view. */
    hold(text: string) {
      stream.hold(text, Date.now());
      setChoices(undefined);
    },
    /** A camera takes a while to start, and that is not time out of sight. */
    onReady: () => stream.resume(Date.now()),
    onRead(read: Read) {
      if (!isListening) return;
      const verdict = stream.see(read, Date.now());
      last.current.sight = Date.now();
      if (!verdict) return;
      if ('code' in verdict) {
        setChoices(undefined);
        return onCode(verdict.code);
      }
      last.current.choice = Date.now();
      setChoices((shown) =>
        textsOf(shown) === textsOf(verdict.choices) ? shown : verdict.choices,
      );
    },
  };
}
