const INITIAL_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Returns a random delay from half to all of a limit that doubles with each consecutive failure. */
export function computeRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return Math.round((limitMs * (1 + Math.random())) / 2);
}
