import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Runs all promise callbacks that wait for neither a timer nor I/O. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

/** Polls `condition` on the real clock. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  await flushPromises();
  for (let waitedMs = 0; !(await condition()); waitedMs += POLL_INTERVAL_MS) {
    if (waitedMs >= timeoutMs) {
      throw new Error(`condition was still false after ${timeoutMs} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Like `jest.advanceTimersByTimeAsync`, without its real delay of 1 ms per timer. */
export async function advanceTime(durationMs: number): Promise<void> {
  let hasElapsed = false;
  await flushPromises();
  setTimeout(() => {
    hasElapsed = true;
  }, durationMs);
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

export function createDeferred(): {
  promise: Promise<void>;
  resolve: () => void;
} {
  let resolve = () => {};
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
