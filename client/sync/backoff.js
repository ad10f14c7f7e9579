const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that devices do not return all at once after an outage. */
export function getBackoffDelay(failureCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
