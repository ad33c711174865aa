import { useEffect, useState } from 'react';
import { secondsBlocked, triesLeft } from '@/domain/pin';
import { useLock } from '@/hooks/lock/useLock';
import { useTexts } from '@/hooks/useTexts';
import { appLock } from '@/services/appLock';
import { PinPad } from './PinPad';

function useSecondsBlocked() {
  const { throttle } = useLock();
  const [seconds, setSeconds] = useState(() => secondsBlocked(throttle, new Date()));
  useEffect(() => {
    function tick() {
      void appLock.correctClock();
      const left = secondsBlocked(throttle, new Date());
      setSeconds(left);
      if (left === 0) clearInterval(timer);
    }
    const timer = setInterval(tick, 250);
    tick();
    return () => clearInterval(timer);
  }, [throttle]);
  return seconds;
}

/** Asks for the current PIN, showing the tries left and the block after the last one. */
export function PinCheck({ prompt, onSubmit }: { prompt: string; onSubmit(pin: string): unknown }) {
  const { t } = useTexts();
  const { throttle } = useLock();
  const seconds = useSecondsBlocked();
  const wrong = throttle.failedTries > 0 ? t('lock.wrong', { count: triesLeft(throttle) }) : '';
  const error = seconds > 0 ? t('lock.blocked', { seconds }) : wrong;
  return <PinPad prompt={prompt} error={error} disabled={seconds > 0} onSubmit={onSubmit} />;
}
