import { useCallback, useEffect, useRef, useState } from 'react';

const PATIENCE_MS = 20_000;

type Call<T> = { phase: 'idle' | 'waiting' | 'timedOut' } | { phase: 'done'; reply: T };

/** One call to the app store at a time. It times out after 20 s, but a late reply still shows. */
export function useBillingCall<T>() {
  const [call, setCall] = useState<Call<T>>({ phase: 'idle' });
  const latest = useRef<{ work(): Promise<T>; timer?: ReturnType<typeof setTimeout> }>(undefined);

  const start = useCallback(async (work: () => Promise<T>) => {
    if (latest.current?.timer !== undefined) return;
    const attempt: NonNullable<typeof latest.current> = { work };
    function finish(result: Call<T>) {
      clearTimeout(attempt.timer);
      attempt.timer = undefined;
      if (latest.current === attempt) setCall(result);
    }
    attempt.timer = setTimeout(() => finish({ phase: 'timedOut' }), PATIENCE_MS);
    latest.current = attempt;
    setCall({ phase: 'waiting' });
    finish({ phase: 'done', reply: await work() });
  }, []);

  useEffect(() => () => clearTimeout(latest.current?.timer), []);

  return { call, start, retry: () => void (latest.current && start(latest.current.work)) };
}

export type BillingCall<T> = ReturnType<typeof useBillingCall<T>>;
