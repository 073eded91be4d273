import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, vi } from 'vitest';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function installFakeClock() {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }));
  afterEach(() => void vi.useRealTimers());
}

/** Advances the fake clock, timer by timer, until `promise` settles. */
export async function advanceUntil<Value>(promise: Promise<Value>) {
  const progress = { isSettled: false };
  const markSettled = () => (progress.isSettled = true);
  promise.then(markSettled, markSettled);
  await setImmediate();
  while (!progress.isSettled) {
    vi.advanceTimersToNextTimer();
    await setImmediate();
  }
  return promise;
}

/** Unlike `vi.advanceTimersByTimeAsync`, does not wait a real millisecond after each timer. */
export async function advanceClock(durationMs: number) {
  await advanceUntil(new Promise((resolve) => setTimeout(resolve, durationMs)));
}
