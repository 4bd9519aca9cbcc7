import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 10_000;

/** The current time, refreshed often enough for ages that are shown in minutes. */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
