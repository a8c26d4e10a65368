const MIN_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;
const JITTER_FACTOR = 1.25;

/** Doubles from 1 s up to 30 s. Jitter keeps clients from reconnecting at the same instant. */
export function getRetryDelayMs(retryCount: number, random = Math.random()): number {
  const baseDelayMs = Math.min(MIN_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS / JITTER_FACTOR);
  return baseDelayMs * (1 + random * (JITTER_FACTOR - 1));
}
