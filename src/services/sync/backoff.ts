const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 25_000;

/** Doubles with `failureCount`, with jitter so that devices do not all return at once. */
export function getRetryDelayMs(failureCount: number): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
