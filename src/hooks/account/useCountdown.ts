import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

/** Counts against the clock, because timers stop while the driver is in the mail app. */
export function useCountdown(durationS: number): { remainingS: number; restart(): void } {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedS = Math.floor(Math.max(nowMs - startedAtMs, 0) / MS_PER_SECOND);
  const remainingS = Math.max(durationS - elapsedS, 0);
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(Date.now()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingS, restart: () => setStartedAtMs(Date.now()) };
}
