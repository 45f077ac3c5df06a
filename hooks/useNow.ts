import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time in epoch milliseconds, and renders again every `REFRESH_INTERVAL_MS`. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
