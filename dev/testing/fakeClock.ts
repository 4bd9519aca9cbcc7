import { act } from '@testing-library/react-native';

export interface FakeClock {
  /** Moves the time forward by `durationMs`, and runs the intervals that elapse. */
  advanceTime(durationMs: number): Promise<void>;
}

afterEach(() => jest.useRealTimers());

/**
 * Fakes `Date` and `setInterval` for one test, from `startTime`. Both also follow the real time,
 * and timeouts stay real, because the test still waits for loopback HTTP.
 */
export function installFakeClock(startTime: Date = new Date()): FakeClock {
  jest.useFakeTimers({
    now: startTime,
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'cancelIdleCallback',
      'clearImmediate',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'requestIdleCallback',
      'setImmediate',
      'setTimeout',
    ],
  });
  return { advanceTime: (durationMs) => act(async () => jest.advanceTimersByTime(durationMs)) };
}
