const INITIAL_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that phones do not retry simultaneously after an outage. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}
